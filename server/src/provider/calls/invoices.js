import { INVOICE_STATUSES } from '@lampejo/domain/invoices';
import {
  count,
  day,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  optional,
  record,
  text,
} from '../../schema.js';
import { listCall } from '../pages.js';

/** Without these, a row cannot be shown. */
export const invoiceEssentials = {
  invoiceId: id,
  referenceMonth: { type: 'string', pattern: '^\\d{4}-(0[1-9]|1[0-2])$' },
  amountCents: count,
  dueDate: day,
  status: oneOf(INVOICE_STATUSES),
  amountDueCents: optional(count),
  paidCents: optional(count),
};

export const pixCharge = {
  pixCode: optional(text),
  pixExpiresAt: optional(instant),
};

/** An unreadable one of these is dropped, and the bill stays payable. */
export const invoiceExtras = {
  paidAt: optional(instant),
  items: optional(listOf(record({ description: text, amountCents: integer }))),
  boletoLine: optional(text),
  ...pixCharge,
};

export const listInvoices = listCall({
  summary: "A contract's invoices, past and future, in any order",
  path: '/contracts/{contractId}/invoices',
  list: 'invoices',
  row: record(invoiceEssentials),
  rowExtras: invoiceExtras,
});

export const requestPix = {
  summary: 'A PIX code for one invoice',
  method: 'POST',
  path: '/contracts/{contractId}/invoices/{invoiceId}/pix',
  answer: record(pixCharge),
  refusals: { 404: 'pix_unavailable', 409: 'not_payable' },
};

export const getSlip = {
  summary: "An invoice's payment slip",
  method: 'GET',
  path: '/contracts/{contractId}/invoices/{invoiceId}/slip',
  answer: 'pdf',
  refusals: { 404: 'not_found' },
};
