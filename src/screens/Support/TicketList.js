import { t } from 'i18next';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  GroupTitle,
  LoadFailure,
  Masthead,
  OutdatedBanner,
  Page,
  RefreshLine,
  RowsSkeleton,
  Text,
  useContractName,
} from '../../components';
import { palette } from '../../constants';
import { useLink } from '../../store/ActiveContract';
import { useReasonNotToWrite } from './draft/useReasonNotToWrite';
import { TicketSummary } from './TicketSummary';
import { useTickets } from './useTickets';

const groupOf = ticket => (ticket.status === 'closed' ? 'closed' : 'ongoing');

const linesOf = tickets =>
  ['ongoing', 'closed'].flatMap(group => {
    const members = tickets.filter(ticket => groupOf(ticket) === group);
    return members.length > 0
      ? [
          { key: group },
          ...members.map(ticket => ({ key: ticket.ticketId, ticket })),
        ]
      : [];
  });

const renderLine = ({ item: { key, ticket } }) =>
  ticket ? (
    <TicketSummary ticket={ticket} />
  ) : (
    <GroupTitle quiet>{t(`support.groups.${key}`)}</GroupTitle>
  );

export function TicketList({ navigation }) {
  const query = useTickets();
  const { provider } = useLink();
  const name = useContractName() ?? provider.name;
  const barred = useReasonNotToWrite();
  const tickets = query.data?.tickets;

  return (
    <Page
      onRefresh={query.refetch}
      list={{
        data: linesOf(tickets ?? []),
        renderItem: renderLine,
        ListFooterComponent: <RefreshLine query={query} />,
      }}
      masthead={
        <Masthead glowing>
          <View>
            <Text role="heading" variant="title" color={palette.paper}>
              {`${t('support.headline')}\n`}
              <Text variant="title" color={palette.spark}>
                {t('support.headlineEnd')}
              </Text>
            </Text>
            <Text variant="note" color={palette.quietOnDark}>
              {barred ?? t('support.lead', { name })}
            </Text>
          </View>
          <Button
            variant="gold"
            icon="plus"
            label={t('support.open')}
            disabled={Boolean(barred)}
            onPress={() => navigation.navigate('NewTicket')}
          />
        </Masthead>
      }
    >
      <OutdatedBanner query={query} />
      {!tickets &&
        (query.error ? (
          <LoadFailure query={query} title={t('support.loadFailed')} />
        ) : (
          <RowsSkeleton />
        ))}
      {tickets?.length === 0 && (
        <EmptyState
          icon="chat-question-outline"
          title={t('support.empty.title')}
          message={t('support.empty.message')}
        />
      )}
    </Page>
  );
}
