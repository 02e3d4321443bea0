import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, RowCard } from '../../components';
import { momentText } from '../../utils/dateText';
import { SUBJECT_ICONS } from './subjectIcons';

const TONES = {
  open: 'caution',
  answered: 'good',
  closed: 'neutral',
  unread: 'news',
};

export function TicketSummary({ ticket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ticketId, subject, status, unread, lastMessageAt } = ticket;
  const standing = unread ? 'unread' : status;
  return (
    <RowCard
      icon={SUBJECT_ICONS[subject]}
      tone={status === 'closed' ? 'neutral' : 'brand'}
      title={t(`support.subjects.${subject}`)}
      detail={t('support.lastMessage', { when: momentText(lastMessageAt) })}
      trailing={
        <Badge tone={TONES[standing]} label={t(`support.status.${standing}`)} />
      }
      onPress={() => navigation.navigate('TicketThread', { ticketId })}
    />
  );
}
