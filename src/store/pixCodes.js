import { shownCents } from '@lampejo/domain/invoices';
import { needsPix, usablePix } from '@lampejo/domain/payment-codes';
import { fetchNow, refresh } from '../api/api';
import { pixApi } from '../api/pix';
import {
  issuedPixRecord,
  selectBill,
  selectBills,
  selectListDay,
} from './bills';
import { contractIds } from './contractKey';

const RETRY_MS = 60_000;

export const selectIssuedPix = (state, contract, { invoiceId }) =>
  issuedPixRecord.select(state, contract)[invoiceId];

export const pixRequestFor = (contract, { invoiceId }) => ({
  ...contractIds(contract),
  invoiceId,
});

const fetchPix = (contract, invoice) =>
  fetchNow('issuePix', pixRequestFor(contract, invoice));

/** A new code charges today's amount, so today's list is asked for along with it. */
export const requestPix = (contract, invoice) => (dispatch, getState) => {
  if (selectListDay(getState(), contract)) {
    dispatch(fetchNow('getInvoices', contract));
  }
  return dispatch(fetchPix(contract, invoice));
};

function savedPix(state, contract, { invoiceId }) {
  const invoice = selectBill(state, contract, invoiceId);
  const offer =
    invoice &&
    usablePix(invoice, selectIssuedPix(state, contract, invoice), Date.now());
  return offer && { offer, invoice };
}

/**
 * The saved code with no wait, else a new one. Resolves to `{error}`, or to
 * `{offer, invoice}` with the bill as it stands by then.
 */
export const obtainPix = (contract, invoice) => async (dispatch, getState) => {
  const saved = savedPix(getState(), contract, invoice);
  if (saved) {
    return saved;
  }
  const { error = { code: 'pix_unavailable' } } = await dispatch(
    requestPix(contract, invoice),
  );
  if (error.code === 'not_payable') {
    dispatch(refresh('getInvoices', contract));
  }
  return savedPix(getState(), contract, invoice) ?? { error };
};

function isWorthAsking(state, contract, invoice) {
  const now = Date.now();
  const last = pixApi.endpoints.issuePix.select(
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
  const { arrears = [], open = [] } = selectBills(getState(), contract) ?? {};
  return Promise.all(
    [...arrears, ...open.filter(shownCents).slice(0, 1)]
      .filter(invoice => isWorthAsking(getState(), contract, invoice))
      .map(invoice => dispatch(fetchPix(contract, invoice))),
  );
};
