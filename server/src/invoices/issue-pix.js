import { isUnpaid } from '@lampejo/domain/invoices';
import { judgePix } from '@lampejo/domain/payment-codes';
import { ownItem } from '../copies/own-item.js';
import { requestPix } from '../provider/calls/invoices.js';
import { Refusal } from '../refusal.js';
import { checkedPix } from './checked-codes.js';
import { invoicesCopy } from './invoice-list.js';

function payable(invoice) {
  if (!invoice || !isUnpaid(invoice)) {
    throw new Refusal('not_payable');
  }
  return invoice;
}

/** Asks the provider for a code, and passes it on only if it pays this invoice now. */
export async function issuePix(context, link, invoiceId) {
  let invoice = payable(await ownItem(context, invoicesCopy, link, invoiceId));
  const { pixCode: issued, pixExpiresAt = null } = await context.directory
    .get(link.providerId)
    .platform.call(requestPix, { params: { ...link, invoiceId } });

  // Interest may have grown since the stored list was fetched.
  if (issued && judgePix(issued, invoice).withheld === 'wrong_amount') {
    const { value } = await context.copies.read(invoicesCopy, link);
    invoice = payable(invoicesCopy.find(value, invoiceId));
  }
  const pixCode = checkedPix(context, link, invoice, issued);
  if (
    !pixCode ||
    (pixExpiresAt && new Date(pixExpiresAt) <= context.clock.now())
  ) {
    throw new Refusal('pix_unavailable');
  }
  return { pixCode, pixExpiresAt };
}
