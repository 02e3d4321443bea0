import { shownCents } from '@lampejo/domain/invoices';
import { usablePix } from '@lampejo/domain/payment-codes';
import { contractRecord } from '../store/contractRecord';
import { selectToday } from '../store/device';
import { api, refreshedOnReturn } from './api';
import { savedQuery } from './savedQuery';

/** Codes that the provider made on request, by invoice id, each with the amount it was made for. */
export const issuedPixRecord = contractRecord('issuedPix', {});

export const invoicesApi = api.injectEndpoints({
  endpoints: build => ({
    getInvoices: build.query(savedQuery(() => '/invoices')),

    // A query, so that a tap joins the request made ahead of it and screens share its outcome.
    issuePix: build.query({
      keepUnusedDataFor: Infinity,
      async queryFn(
        { invoice, ...contract },
        { dispatch, getState },
        options,
        baseQuery,
      ) {
        const url = `/invoices/${encodeURIComponent(invoice.invoiceId)}/pix`;
        const { data, error } = await baseQuery({
          contract,
          method: 'POST',
          url,
        });
        const issued = {
          ...data,
          cents: shownCents(invoice),
          issuedOn: selectToday(getState()),
        };
        if (!usablePix(invoice, issued, Date.now())) {
          return { error: error ?? { code: 'pix_unavailable' } };
        }
        await dispatch(
          issuedPixRecord.update(contract, codes => ({
            ...codes,
            [invoice.invoiceId]: issued,
          })),
        );
        return { data: issued };
      },
    }),
  }),
});

export const useGetInvoicesQuery = refreshedOnReturn(
  invoicesApi.useGetInvoicesQuery,
);
