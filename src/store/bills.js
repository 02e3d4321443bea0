import { billingDay } from '@lampejo/domain/dates';
import { shownCents, sortInvoices } from '@lampejo/domain/invoices';
import { createSelector } from '@reduxjs/toolkit';
import { invoicesApi } from '../api/invoices';
import { contractIds } from './contractKey';
import { contractRecord } from './contractRecord';
import { selectToday } from './device';

/** When the subscriber said "Já paguei", by invoice id. Only the provider says paid. */
const paidMarksRecord = contractRecord('paidMarks', {});

/** Codes that the provider made on request, by invoice id, each with the amount it was made for. */
export const issuedPixRecord = contractRecord('issuedPix', {});

export const selectInvoiceAnswer = (state, contract) =>
  invoicesApi.endpoints.getInvoices.select(contractIds(contract))(state).data;

/** The day that the list, and so its fees, came from the provider, when that is not today. */
export const selectListDay = createSelector(
  [
    (state, contract) => selectInvoiceAnswer(state, contract)?.fetchedAt,
    selectToday,
  ],
  (fetchedAt, today) => {
    const day = fetchedAt && billingDay(fetchedAt);
    return day === today ? undefined : day;
  },
);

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
    arrears: bills.overdue.filter(shownCents),
    next: bills.overdue.find(isOwed) ?? bills.unpaid.find(shownCents),
  };
}

/**
 * A contract's invoices grouped by today's status (see `sortInvoices`) with the
 * `next` to pay, or undefined before the first list. `arrears` leaves out of the
 * overdue those of R$ 0,00. A bill marked as paid has `markedPaidAt`.
 */
export const selectBills = createSelector(
  [
    (state, contract) => selectInvoiceAnswer(state, contract)?.invoices,
    paidMarksRecord.select,
    selectToday,
  ],
  (invoices, marks, today) => invoices && toBills(invoices, marks, today),
);

export const findBill = (bills, invoiceId) =>
  bills &&
  [...bills.unpaid, ...bills.paid, ...bills.cancelled].find(
    invoice => invoice.invoiceId === invoiceId,
  );

export const selectBill = (state, contract, invoiceId) =>
  findBill(selectBills(state, contract), invoiceId);

export const markAsPaid = (contract, { invoiceId }, marked) =>
  paidMarksRecord.update(contract, marks => ({
    ...marks,
    [invoiceId]: marked ? new Date().toISOString() : undefined,
  }));

/** Drops the marks and PIX codes of bills that are now paid or cancelled. */
export const forgetSettled = contract => (dispatch, getState) => {
  const { paid = [], cancelled = [] } = selectBills(getState(), contract) ?? {};
  const withoutSettled = byInvoice =>
    [...paid, ...cancelled]
      .filter(({ invoiceId }) => byInvoice[invoiceId])
      .reduce(
        (rest, { invoiceId }) => ({ ...rest, [invoiceId]: undefined }),
        byInvoice,
      );

  dispatch(paidMarksRecord.update(contract, withoutSettled));
  dispatch(issuedPixRecord.update(contract, withoutSettled));
};
