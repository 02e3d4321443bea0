import { nearCount, paidByYear } from '@lampejo/domain/invoice-history';
import { t } from 'i18next';

const invoiceLines = (invoices, bills) =>
  invoices.map(invoice => ({
    kind: 'invoice',
    key: `invoice:${invoice.invoiceId}`,
    invoice,
    payFirst: invoice === bills.next,
  }));

const onlyIf = (condition, line) => (condition ? [line] : []);

/** What each tab lists, flattened into lines for InvoiceListLine. */
export const linesOfTab = {
  open(bills, { today, unfolded }) {
    const near = nearCount(today, bills.open);
    const later = bills.open.length - near;
    return [
      ...invoiceLines(unfolded ? bills.open : bills.open.slice(0, near), bills),
      ...onlyIf(later > 0, { kind: 'fold', key: 'fold', later, unfolded }),
    ];
  },

  overdue: bills => [
    ...invoiceLines(bills.overdue, bills),
    ...onlyIf(
      bills.overdue.some(
        invoice => invoice.amountDueCents > invoice.amountCents,
      ),
      { kind: 'feesNote', key: 'feesNote' },
    ),
  ],

  paid: bills => [
    ...paidByYear(bills.paid).flatMap(({ year, cents, invoices }) => [
      { kind: 'group', key: year, title: year, cents },
      ...invoiceLines(invoices, bills),
    ]),
    ...onlyIf(bills.cancelled.length > 0, {
      kind: 'group',
      key: 'cancelled',
      title: t('invoices.cancelledGroup'),
    }),
    ...invoiceLines(bills.cancelled, bills),
  ],
};
