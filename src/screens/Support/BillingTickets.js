import { shownCents } from '@lampejo/domain/invoices';
import { formatMoney } from '@lampejo/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, GroupTitle } from '../../components';
import { fullDay } from '../../utils/dateText';
import { TicketSummary } from './TicketSummary';
import { useTickets } from './useTickets';

/** Opens a Billing ticket already filled in. `about` is 'question' or 'unconfirmed'. */
export function BillingTicketButton({ invoice, about }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const body = t(`support.billing.${about}Body`, {
    month: fullDay(invoice.referenceMonth),
    amount: formatMoney(shownCents(invoice)),
    date: fullDay(invoice.dueDate),
  });
  return (
    <Button
      variant="link"
      label={t(`support.billing.${about}`)}
      onPress={() =>
        navigation.navigate('NewTicket', {
          subject: 'billing',
          invoiceId: invoice.invoiceId,
          about,
          body,
        })
      }
    />
  );
}

/** A bill's way to support, and the tickets that it already has. */
export function InvoiceTickets({ invoice }) {
  const { t } = useTranslation();
  const tickets =
    useTickets().data?.tickets.filter(
      ({ invoiceId }) => invoiceId === invoice.invoiceId,
    ) ?? [];
  return (
    <>
      {tickets.length > 0 && (
        <GroupTitle>{t('support.billing.tickets')}</GroupTitle>
      )}
      {tickets.map(ticket => (
        <TicketSummary key={ticket.ticketId} ticket={ticket} />
      ))}
      <BillingTicketButton invoice={invoice} about="question" />
    </>
  );
}
