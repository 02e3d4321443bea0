import { needsPix, usablePix } from '@lampejo/domain/payment-codes';
import { fetchNow, refresh } from '../api/api';
import { invoicesApi, issuedPixRecord } from '../api/invoices';
import { selectBills } from './bills';
import { contractIds } from './contractKey';

const RETRY_MS = 60_000;

export const selectIssuedPix = (state, contract, { invoiceId }) =>
  issuedPixRecord.select(state, contract)[invoiceId];

export const pixRequestFor = (
  contract,
  { invoiceId, status, amountCents, amountDueCents },
) => ({
  ...contractIds(contract),
  invoice: { invoiceId, status, amountCents, amountDueCents },
});

export const requestPix = (contract, invoice) =>
  fetchNow('issuePix', pixRequestFor(contract, invoice));

/** The saved code with no wait, else a new one. Resolves to `{offer}` or `{error}`. */
export const obtainPix = (contract, invoice) => async (dispatch, getState) => {
  const saved = () =>
    usablePix(
      invoice,
      selectIssuedPix(getState(), contract, invoice),
      Date.now(),
    );
  const { error } = saved()
    ? {}
    : await dispatch(requestPix(contract, invoice));
  if (error?.code === 'not_payable') {
    dispatch(refresh('getInvoices', contract));
  }
  const offer = saved();
  return offer ? { offer } : { error: error ?? { code: 'pix_unavailable' } };
};

function isWorthAsking(state, contract, invoice) {
  const now = Date.now();
  const last = invoicesApi.endpoints.issuePix.select(
    pixRequestFor(contract, invoice),
  )(state);
  // A provider that has just refused is not asked again at every check. A tap still asks.
  const justRefused =
    last.error?.status === 502 && now - last.startedTimeStamp < RETRY_MS;
  return (
    !justRefused &&
    needsPix(invoice, selectIssuedPix(state, contract, invoice), now)
  );
}

/** Fetches the missing codes of the overdue bills and the next open one. */
export const preparePixCodes = contract => (dispatch, getState) => {
  const { overdue = [], open = [] } = selectBills(getState(), contract) ?? {};
  return Promise.all(
    [...overdue, ...open.slice(0, 1)]
      .filter(invoice => isWorthAsking(getState(), contract, invoice))
      .map(invoice => dispatch(requestPix(contract, invoice))),
  );
};
