import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { markRead, useGetThreadQuery } from '../../../api/tickets';
import {
  Button,
  IconButton,
  LoadFailure,
  OutdatedBanner,
  Page,
  RowsSkeleton,
  TitleBar,
  useContractName,
  useCopy,
} from '../../../components';
import { useContract } from '../../../store/ActiveContract';
import { useChecking } from '../../../hooks/useChecking';
import { useInView } from '../../../hooks/useInView';
import { ClosedNotice } from './ClosedNotice';
import { Messages } from './Messages';
import { ReplyBox } from './ReplyBox';

const isOnItsWay = ({ delivery, attachments }) =>
  delivery === 'pending' ||
  attachments.some(({ state }) => state === 'fetching');

function ThreadBar({ ticket }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const contractName = useContractName();
  if (!ticket) {
    return <TitleBar title={t('support.thread.title')} />;
  }
  const { subject, protocol, status } = ticket;
  return (
    <TitleBar
      title={t(`support.subjects.${subject}`)}
      subtitle={[
        `${t('support.thread.protocol', { protocol })} · ${t(`support.status.${status}`)}`,
        contractName,
      ]}
      action={
        <IconButton
          variant="glass"
          icon="content-copy"
          label={t('support.thread.copyProtocol')}
          onPress={() =>
            copy(protocol, { title: t('support.thread.protocolCopied') })
          }
        />
      }
    />
  );
}

export function TicketThread({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const contract = useContract();
  const { ticketId } = route.params;
  const query = useGetThreadQuery({ ...contract, ticketId });
  const ticket = query.currentData;
  const messageId = ticket?.messages.at(-1).messageId;
  const reading = useInView() && ticket?.unread;
  useChecking('getThread', ticket?.messages.some(isOnItsWay) && messageId, {
    ticketId,
  });

  useEffect(() => {
    if (reading) {
      dispatch(markRead(contract, { ticketId, messageId }));
    }
  }, [reading, contract, ticketId, messageId, dispatch]);

  const scroller = useRef();
  const followed = useRef();
  const showLatest = () => scroller.current?.scrollToEnd({ animated: false });
  function followNewMessage() {
    if (followed.current !== messageId) {
      followed.current = messageId;
      showLatest();
    }
  }

  const Footer = ticket?.status === 'closed' ? ClosedNotice : ReplyBox;
  return (
    <Page
      ref={scroller}
      bar={<ThreadBar ticket={ticket} />}
      footer={ticket && <Footer key={ticketId} ticket={ticket} />}
      onContentSizeChange={followNewMessage}
      onLayout={showLatest}
    >
      {ticket?.invoiceId && (
        <Button
          variant="link"
          label={t('support.thread.aboutInvoice')}
          onPress={() =>
            navigation.navigate(
              'InvoiceDetail',
              { invoiceId: ticket.invoiceId },
              { pop: true },
            )
          }
        />
      )}
      {ticket && <Messages messages={ticket.messages} />}
      {!ticket &&
        (query.error ? (
          <LoadFailure query={query} />
        ) : (
          <RowsSkeleton count={2} />
        ))}
      <OutdatedBanner query={query} />
    </Page>
  );
}
