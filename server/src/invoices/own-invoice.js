import { Refusal } from '../refusal.js';
import { invoicesCopy } from './invoice-list.js';

export const invoiceIn = (copy, invoiceId) =>
  copy?.value.invoices.find(invoice => invoice.invoiceId === invoiceId);

/** The provider's token sees every customer, so an id must be in this contract's own list. */
export async function ownInvoice({ copies }, link, invoiceId) {
  const invoice =
    invoiceIn(await copies.stored(invoicesCopy, link), invoiceId) ??
    invoiceIn(await copies.read(invoicesCopy, link), invoiceId);
  if (!invoice) {
    throw new Refusal('not_found');
  }
  return invoice;
}
