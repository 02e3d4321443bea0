import { billingDay, daysBetween } from '@lampejo/domain/dates';
import { isUnpaid } from '@lampejo/domain/invoices';
import { formatMoney } from '@lampejo/domain/money';
import { t } from 'i18next';
import { monthAndYear, monthText, shortDay } from '../../utils/dateText';
import { capitalized } from '../../utils/names';

const LOOKS = {
  open: { icon: 'calendar-clock-outline', tone: 'caution' },
  overdue: { icon: 'alert-circle-outline', tone: 'bad' },
  awaiting: { icon: 'timer-sand', tone: 'news' },
  paid: { icon: 'check', tone: 'good' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

/** `{standing, icon, tone}`. The standing is the status, or 'awaiting' after "Já paguei". */
export function lookOf(invoice) {
  const standing =
    isUnpaid(invoice) && invoice.markedPaidAt ? 'awaiting' : invoice.status;
  return { standing, ...LOOKS[standing] };
}

/** "Fatura de janeiro" */
export const invoiceTitle = invoice =>
  t('invoices.invoiceOf', { month: monthText(invoice.referenceMonth) });

/** "Janeiro de 2027" */
export const monthOfYear = month => capitalized(monthAndYear(month));

/** "amanhã", "em 3 dias", "há 28 dias" */
export function dueInWords(today, { dueDate }) {
  const days = daysBetween(today, dueDate);
  return t(days < 0 ? 'invoices.when.ago' : 'invoices.when.ahead', {
    count: Math.abs(days),
  });
}

export function rowDetail(today, invoice) {
  const date = shortDay(invoice.dueDate);
  if (isUnpaid(invoice)) {
    return t(`invoices.row.${invoice.status}`, {
      date,
      when: dueInWords(today, invoice),
    });
  }
  return invoice.status === 'paid' && invoice.paidAt
    ? t('invoices.row.paid', {
        date,
        paidOn: shortDay(billingDay(invoice.paidAt)),
      })
    : t('invoices.row.settled', { date });
}

/** "R$ 20,00 a mais que no mês anterior" */
export function changeInWords(cents) {
  const direction = ['less', 'same', 'more'][Math.sign(cents) + 1];
  return t(`invoices.change.${direction}`, {
    amount: formatMoney(Math.abs(cents)),
  });
}
