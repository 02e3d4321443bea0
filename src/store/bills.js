import { shownCents, sortInvoices } from '@lampejo/domain/invoices';
import { needsPix, usablePix } from '@lampejo/domain/payment-codes';
import { createSelector } from '@reduxjs/toolkit';
import { fetchNow, refresh } from '../api/api';
import { invoicesApi, issuedPixRecord } from '../api/invoices';
import { contractIds } from './contractKey';
import { contractRecord } from './contractRecord';
import { selectOffline, selectToday } from './device';
import { selectLinks } from './links';

/** When the subscriber said "Já paguei", by invoice id. Only the provider says paid. */
const paidMarksRecord = contractRecord('paidMarks', {});

export const selectInvoiceAnswer = (state, contract) =>
  invoicesApi.endpoints.getInvoices.select(contractIds(contract))(state).data;

/** Whether an unpaid bill still calls for money, as far as this phone knows. */
export const isOwed = invoice =>
  !invoice.markedPaidAt && shownCents(invoice) > 0;

function toBills(invoices, marks, today) {
  const withMark = invoice =>
    marks[invoice.invoiceId]
      ? { ...invoice, markedPaidAt: marks[invoice.invoiceId] }
      : invoice;
  const bills = sortInvoices(today, invoices.map(withMark));
  return {
    ...bills,
    next: bills.overdue.find(isOwed) ?? bills.unpaid.find(shownCents),
  };
}

/**
 * A contract's invoices grouped by today's status (see `sortInvoices`) with the
 * `next` to pay, or undefined before the first list. A bill marked as paid has `markedPaidAt`.
 */
export const selectBills = createSelector(
  [
    (state, contract) => selectInvoiceAnswer(state, contract)?.invoices,
    paidMarksRecord.select,
    selectToday,
  ],
  (invoices, marks, today) => invoices && toBills(invoices, marks, today),
);

export const markAsPaid = (contract, { invoiceId }, marked) =>
  paidMarksRecord.update(contract, marks => ({
    ...marks,
    [invoiceId]: marked ? new Date().toISOString() : undefined,
  }));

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
  const { error = { code: 'pix_unavailable' } } = saved()
    ? {}
    : await dispatch(requestPix(contract, invoice));
  if (error.code === 'not_payable') {
    dispatch(refresh('getInvoices', contract));
  }
  const offer = saved();
  return offer ? { offer } : { error };
};

const PIX_RETRY_MS = 60_000;

/** A provider that has just refused a code is not asked again at every check. A tap still asks. */
function wasJustRefused(state, contract, invoice) {
  const { error, startedTimeStamp } = invoicesApi.endpoints.issuePix.select(
    pixRequestFor(contract, invoice),
  )(state);
  return error?.status === 502 && Date.now() - startedTimeStamp < PIX_RETRY_MS;
}

/** Fetches the missing codes of the overdue bills and the next open one, and drops those of settled bills. */
export const preparePixCodes = contract => async (dispatch, getState) => {
  const bills = selectBills(getState(), contract);
  if (!bills) {
    return;
  }
  const wanting = [...bills.overdue, ...bills.open.slice(0, 1)].filter(
    invoice =>
      needsPix(
        invoice,
        selectIssuedPix(getState(), contract, invoice),
        Date.now(),
      ) && !wasJustRefused(getState(), contract, invoice),
  );
  const withoutSettled = byInvoice => {
    const settled = [...bills.paid, ...bills.cancelled].filter(
      ({ invoiceId }) => byInvoice[invoiceId],
    );
    return settled.reduce(
      (rest, { invoiceId }) => ({ ...rest, [invoiceId]: undefined }),
      byInvoice,
    );
  };
  await Promise.all([
    ...wanting.map(invoice => dispatch(requestPix(contract, invoice))),
    ...[issuedPixRecord, paidMarksRecord].map(record =>
      dispatch(record.update(contract, withoutSettled)),
    ),
  ]);
};

/** Saves the bills and PIX codes of each contract whose list is older than `freshForSeconds`. */
export const refreshAllBills =
  (freshForSeconds = 0) =>
  async (dispatch, getState) => {
    for (const contract of selectLinks(getState()).map(contractIds)) {
      const { fetchedAt = 0 } = selectInvoiceAnswer(getState(), contract) ?? {};
      if (
        Math.abs(Date.now() - new Date(fetchedAt)) >=
        freshForSeconds * 1000
      ) {
        await dispatch(fetchNow('getInvoices', contract));
        if (selectOffline(getState())) {
          return;
        }
        await dispatch(preparePixCodes(contract));
      }
    }
  };
