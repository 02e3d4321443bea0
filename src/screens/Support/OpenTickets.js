import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, GroupTitle, RowsSkeleton, Text } from '../../components';
import { palette } from '../../constants';
import { TicketSummary } from './TicketSummary';
import { useTickets } from './useTickets';

const SHOWN = 3;

/** Home's glance at support. */
export function OpenTickets() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error } = useTickets();
  const open = data?.tickets.filter(
    ticket => ticket.status !== 'closed' || ticket.unread,
  );
  const remark = open
    ? open.length === 0 && t('support.home.none')
    : error && `${t('support.loadFailed')}.`;
  const seeAll = data?.tickets.length > 0 && (
    <Button
      variant="link"
      label={t('support.home.all')}
      onPress={() => navigation.navigate('Support')}
    />
  );

  return (
    <>
      <GroupTitle action={seeAll}>{t('support.home.title')}</GroupTitle>
      {open?.slice(0, SHOWN).map(ticket => (
        <TicketSummary key={ticket.ticketId} ticket={ticket} />
      ))}
      {remark && (
        <Text variant="note" color={palette.quiet}>
          {remark}
        </Text>
      )}
      {!open && !error && <RowsSkeleton count={1} />}
    </>
  );
}
