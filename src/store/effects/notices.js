import { refresh } from '../../api/api';
import { senderName } from '../../utils/names';
import { noticeText } from '../../utils/noticeText';
import { contractIds } from '../contractKey';
import { selectLink, selectLinks, selectSignIns } from '../links';
import { addNotice, openNotice, selectNotices } from '../notices';
import { categoriesRecord } from '../pushRegistration';

const OUTDATED_BY = {
  invoice: ['getInvoices', 'getContract'],
  ticket: ['getTickets'],
  connection: ['getConnection', 'getContract'],
};

function refreshWhatChanged(dispatch, { category, ticketId, ...message }) {
  const contract = contractIds(message);
  OUTDATED_BY[category]?.forEach(endpointName =>
    dispatch(refresh(endpointName, contract)),
  );
  if (ticketId) {
    dispatch(refresh('getThread', { ...contract, ticketId }));
  }
}

const receive =
  message =>
  async (dispatch, getState, { services }) => {
    const { category, kind, sequence, sentAt, silent, ticketId, invoiceId } =
      message;
    const link = selectLink(getState(), message);
    const noticeId = `${sequence}@${sentAt}`;
    if (
      !link ||
      selectNotices(getState()).some(notice => notice.noticeId === noticeId)
    ) {
      return;
    }

    refreshWhatChanged(dispatch, message);
    const muted = silent || !categoriesRecord.select(getState())[category];
    await dispatch(addNotice({ ...message, noticeId, seen: muted }));
    if (!muted && selectLink(getState(), link)) {
      await services.notifications
        .show({
          ...noticeText(message),
          id: noticeId,
          category,
          sender: senderName(link, selectLinks(getState())),
          offersPix: kind === 'invoice_issued',
          data: { ...contractIds(link), noticeId, ticketId, invoiceId },
        })
        // The bell still lists it.
        .catch(() => {});
    }
  };

/** Turns push messages into fresh screens, entries under the bell and notifications, and follows their taps. */
export function followNotices({ store, watch, push, ready, services }) {
  push.onMessage(message => store.dispatch(receive(message)));
  push.onOpen(notice => ready.then(() => store.dispatch(openNotice(notice))));
  watch(selectSignIns, () =>
    services.notifications.dismiss(data => !selectLink(store.getState(), data)),
  );
}
