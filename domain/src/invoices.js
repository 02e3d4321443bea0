export const INVOICE_STATUSES = ['open', 'overdue', 'paid', 'cancelled'];

export const isUnpaid = ({ status }) =>
  status === 'open' || status === 'overdue';

/** Only the provider says paid or cancelled; overdue follows from the date. */
export function statusOn(today, invoice) {
  if (!isUnpaid(invoice)) {
    return invoice.status;
  }
  return invoice.dueDate < today ? 'overdue' : 'open';
}

/** The figure to show: what was paid, or what the provider asks for now. */
export const shownCents = invoice =>
  (isUnpaid(invoice) ? invoice.amountDueCents : invoice.paidCents) ??
  invoice.amountCents;

export const totalCents = invoices =>
  invoices.reduce((total, invoice) => total + shownCents(invoice), 0);

const earliestFirst = (a, b) =>
  (a.dueDate > b.dueDate) - (a.dueDate < b.dueDate);

/**
 * Invoices by their status today: unpaid ones in the order to pay them, settled
 * ones newest first.
 */
export function sortInvoices(today, invoices) {
  const groups = { overdue: [], open: [], paid: [], cancelled: [] };
  for (const invoice of [...invoices].sort(earliestFirst)) {
    const status = statusOn(today, invoice);
    groups[status].push(
      status === invoice.status ? invoice : { ...invoice, status },
    );
  }
  groups.paid.reverse();
  groups.cancelled.reverse();
  return { ...groups, unpaid: [...groups.overdue, ...groups.open] };
}
