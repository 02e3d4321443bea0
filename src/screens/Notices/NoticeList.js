import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Badge, EmptyState, Page, RowCard, TitleBar } from '../../components';
import { selectLink, selectLinks } from '../../store/links';
import { markAllSeen, openNotice, selectNotices } from '../../store/notices';
import { momentText } from '../../utils/dateText';
import { capitalized, contractName } from '../../utils/names';
import { noticeText } from '../../utils/noticeText';

const LOOKS = {
  invoice_issued: { icon: 'receipt-text-outline', tone: 'brand' },
  invoice_paid: { icon: 'check', tone: 'good' },
  ticket_replied: { icon: 'chat-outline', tone: 'news' },
  ticket_closed: { icon: 'chat-remove-outline', tone: 'neutral' },
  connection_lost: { icon: 'wifi-off', tone: 'bad' },
  connection_restored: { icon: 'wifi', tone: 'good' },
};

function Notice({ notice }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const from = useSelector(state =>
    contractName(selectLink(state, notice), selectLinks(state)),
  );
  const { title, body } = noticeText(notice);
  return (
    <RowCard
      {...LOOKS[notice.kind]}
      title={title}
      detail={[body, from, capitalized(momentText(notice.sentAt))]}
      trailing={
        notice.seen ? undefined : (
          <Badge tone="news" label={t('notices.unseen')} />
        )
      }
      onPress={() => dispatch(openNotice(notice))}
    />
  );
}

export function NoticeList() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notices = useSelector(selectNotices, shallowEqual);
  useEffect(() => () => dispatch(markAllSeen()), [dispatch]);

  return (
    <Page
      bar={<TitleBar title={t('notices.title')} />}
      list={{
        data: notices,
        keyExtractor: notice => notice.noticeId,
        renderItem: ({ item }) => <Notice notice={item} />,
      }}
    >
      {notices.length === 0 && (
        <EmptyState
          icon="bell-check-outline"
          title={t('notices.empty.title')}
          message={t('notices.empty.message')}
        />
      )}
    </Page>
  );
}
