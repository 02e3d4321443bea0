import { billingDay } from '@lampejo/domain/dates';
import { isUnpaid, sortInvoices } from '@lampejo/domain/invoices';
import { publish } from '../push/publish.js';

/** One message for the new bills and one for the paid ones, however many. */
export async function announceInvoiceChanges(context, tx, link, before, after) {
  const known = new Map(
    before.invoices.map(invoice => [invoice.invoiceId, invoice]),
  );
  const { unpaid, paid } = sortInvoices(
    billingDay(context.clock.now()),
    after.invoices,
  );
  // Bills that were merely unreadable last time are not new.
  const mended = before.incomplete && !after.incomplete;
  const changes = {
    invoice_issued: unpaid.filter(
      ({ invoiceId }) => !mended && !known.has(invoiceId),
    ),
    invoice_paid: paid.filter(
      ({ invoiceId }) => known.has(invoiceId) && isUnpaid(known.get(invoiceId)),
    ),
  };

  for (const [kind, invoices] of Object.entries(changes)) {
    if (invoices.length > 0) {
      const [{ invoiceId, referenceMonth }] = invoices;
      await publish(context, tx, link, {
        category: 'invoice',
        kind,
        invoiceId,
        referenceMonth,
        count: invoices.length,
      });
    }
  }
}
