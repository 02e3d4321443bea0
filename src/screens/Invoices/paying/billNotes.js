import { shownCents } from '@lampejo/domain/invoices';
import { formatMoney } from '@lampejo/domain/money';
import { t } from 'i18next';
import { shortDay } from '../../../utils/dateText';
import { useListDay } from '../useBills';

const chargesOtherAmount = ({ amountCents }, invoice) =>
  amountCents !== null && amountCents !== shownCents(invoice);

/** What the bank will do with this PIX that the payer would not expect. Often ''. */
export const pixCaveats = (offer, invoice) =>
  [
    offer.payment === 'static' &&
      offer.amountCents === null &&
      t('paying.caveat.typeAmount', {
        amount: formatMoney(shownCents(invoice)),
      }),
    chargesOtherAmount(offer, invoice) &&
      t('paying.caveat.otherAmount', {
        amount: formatMoney(offer.amountCents),
      }),
    offer.recurring && t('paying.caveat.recurring'),
  ]
    .filter(Boolean)
    .join(' ');

export const boletoCaveats = (boleto, invoice) =>
  chargesOtherAmount(boleto, invoice)
    ? t('paying.caveat.boletoAmount', {
        amount: formatMoney(boleto.amountCents),
      })
    : '';

export const noPixText = ({ code }) =>
  `${t(code === 'offline' ? 'paying.noPix.offline' : 'paying.noPix.lead')} ${t('paying.noPix.advice')}`;

/** "Valor em 05/01", when the figure is one that changes by the day and is not today's. */
export function useAmountDateText(invoice) {
  const day = useListDay();
  const changesDaily =
    invoice.status === 'overdue' || shownCents(invoice) !== invoice.amountCents;
  return day && changesDaily && invoice.amountDueCents !== null
    ? t('invoices.amount.asOf', { date: shortDay(day) })
    : undefined;
}
