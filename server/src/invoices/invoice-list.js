import { billingDay } from '@lampejo/domain/dates';
import { isUnpaid, statusOn } from '@lampejo/domain/invoices';
import { listInvoices } from '../provider/calls/invoices.js';
import { extraFaults, readList } from '../provider/pages.js';
import { checkedBoleto, checkedPix } from './checked-codes.js';
import { traceList } from './fingerprint.js';
import { announceInvoiceChanges } from './invoice-notices.js';

function toInvoice(context, link, row, today) {
  const unreadable = extraFaults(listInvoices, row);
  const extra = name => (unreadable[name] ? null : (row[name] ?? null));
  const payable = isUnpaid(row);
  // A code whose expiry cannot be read may have expired.
  const pixCode =
    payable && !unreadable.pixExpiresAt
      ? checkedPix(context, link, row, extra('pixCode'))
      : null;

  return {
    invoiceId: row.invoiceId,
    contractId: link.contractId,
    referenceMonth: row.referenceMonth,
    amountCents: row.amountCents,
    amountDueCents: row.amountDueCents ?? null,
    dueDate: row.dueDate,
    status: statusOn(today, row),
    paidAt: extra('paidAt'),
    paidCents: row.paidCents ?? null,
    items:
      extra('items')?.map(({ description, amountCents }) => ({
        description,
        amountCents,
      })) ?? null,
    pixCode,
    pixExpiresAt: pixCode && extra('pixExpiresAt'),
    boletoLine: payable
      ? checkedBoleto(context, link, row, extra('boletoLine'))
      : null,
    pdfUrl: `/invoices/${encodeURIComponent(row.invoiceId)}/slip`,
  };
}

export const invoicesCopy = {
  name: 'invoices',
  find: ({ invoices }, invoiceId) =>
    invoices.find(invoice => invoice.invoiceId === invoiceId),
  onChange: announceInvoiceChanges,

  async fetch(context, link, knownFingerprint) {
    const today = billingDay(context.clock.now());
    const { isKnown, fingerprintOf } = traceList(
      today,
      await knownFingerprint(),
    );
    const { platform } = context.directory.get(link.providerId);
    const list = await readList(platform, listInvoices, link, isKnown);
    if (!list) {
      return null;
    }
    // A list that shifts between two pages repeats a row.
    const distinct = new Map(list.rows.map(row => [row.invoiceId, row]));
    const invoices = [...distinct.values()].map(row =>
      toInvoice(context, link, row, today),
    );
    return {
      value: { invoices, incomplete: list.incomplete },
      fingerprint: fingerprintOf(invoices),
    };
  },
};
