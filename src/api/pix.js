import { isUnpaid, shownCents } from '@lampejo/domain/invoices';
import { usablePix } from '@lampejo/domain/payment-codes';
import { issuedPixRecord, selectBill, selectListDay } from '../store/bills';
import { selectToday } from '../store/device';
import { api } from './api';
import { request } from './request';

/** Fees grow by the day, so an earlier day's list gives way to the one on its way. */
const todaysBill = (contract, invoiceId) => async (dispatch, getState) => {
  if (selectListDay(getState(), contract)) {
    await dispatch(api.util.getRunningQueryThunk('getInvoices', contract));
  }
  return selectBill(getState(), contract, invoiceId);
};

/** Has a code made, and keeps it with the amount that it was made for. */
const issuePix = (contract, invoiceId) => async (dispatch, getState) => {
  const url = `/invoices/${encodeURIComponent(invoiceId)}/pix`;
  const [{ data, error }, madeFor] = await Promise.all([
    dispatch(request({ contract, method: 'POST', url })),
    dispatch(todaysBill(contract, invoiceId)),
  ]);
  const bill = selectBill(getState(), contract, invoiceId);
  if (error || !madeFor || !bill || !isUnpaid(bill)) {
    return { error: error ?? { code: 'not_payable' } };
  }
  const cents = shownCents(madeFor);
  if (cents !== shownCents(bill)) {
    return dispatch(issuePix(contract, invoiceId));
  }

  const issued = { ...data, cents, issuedOn: selectToday(getState()) };
  if (!usablePix(bill, issued, Date.now())) {
    return { error: { code: 'pix_unavailable' } };
  }
  await dispatch(
    issuedPixRecord.update(contract, codes => ({
      ...codes,
      [invoiceId]: issued,
    })),
  );
  return { data: issued };
};

export const pixApi = api.injectEndpoints({
  endpoints: build => ({
    // A query, so that a tap joins the request made ahead of it and screens share its outcome.
    issuePix: build.query({
      keepUnusedDataFor: Infinity,
      queryFn: ({ invoiceId, ...contract }, { dispatch }) =>
        dispatch(issuePix(contract, invoiceId)),
    }),
  }),
});
