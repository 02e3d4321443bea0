import { NOTICE_LIFE_DAYS } from '@lampejo/domain/notices';
import { contractRecord } from './contractRecord';
import { openScreen } from './destination';
import { selectLinks } from './links';

const MAX_NOTICES = 50;
const LIFE_MS = NOTICE_LIFE_DAYS * 24 * 3_600_000;

const noticesRecord = contractRecord('notices', []);

const isRecent = ({ sentAt }) => Date.now() - Date.parse(sentAt) < LIFE_MS;

/** Every contract's recent notices, newest first. Compare the result shallowly. */
export const selectNotices = state =>
  selectLinks(state)
    .flatMap(link => noticesRecord.select(state, link))
    .filter(isRecent)
    .sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt));

export const selectUnseenCount = state =>
  selectNotices(state).filter(notice => !notice.seen).length;

export const addNotice = notice =>
  noticesRecord.update(notice, notices =>
    [notice, ...notices.filter(isRecent)].slice(0, MAX_NOTICES),
  );

const markSeen = (contract, isMeant) =>
  noticesRecord.update(contract, notices =>
    notices.some(notice => !notice.seen && isMeant(notice))
      ? notices.map(notice =>
          isMeant(notice) ? { ...notice, seen: true } : notice,
        )
      : notices,
  );

export const markAllSeen = () => (dispatch, getState) =>
  selectLinks(getState()).forEach(link => dispatch(markSeen(link, () => true)));

function screenFor({ ticketId, invoiceId, action }) {
  if (ticketId) {
    return ['TicketThread', { ticketId }];
  }
  return invoiceId
    ? ['InvoiceDetail', { invoiceId, copyPix: action === 'copyPix' }]
    : ['Tabs', { screen: 'Connection' }];
}

/** Opens what a notice or a reminder is about, under its own contract. */
export const openNotice = notice => dispatch => {
  dispatch(markSeen(notice, ({ noticeId }) => noticeId === notice.noticeId));
  dispatch(openScreen(notice, ...screenFor(notice)));
};
