import { planReminders } from '@lampejo/domain/reminders';
import { t } from 'i18next';
import { monthName } from '../utils/dateText';
import { senderName } from '../utils/names';
import { isOwed, selectBills } from './bills';
import { contractIds, contractKey } from './contractKey';
import { selectSavedData } from './device';
import { selectLinks } from './links';
import { categoriesRecord } from './pushRegistration';

function toNotification({ day, at, due }, links) {
  const [{ link, invoiceId, referenceMonth, daysAhead }] = due;
  const when = t('invoices.when.ahead', { count: daysAhead });
  return {
    // A reminder about other bills is another reminder.
    id: `due:${day}:${due.length}:${contractKey(link)}:${invoiceId}`,
    at,
    category: 'due',
    title: t('notices.due.title', { count: due.length, when }),
    body: t('notices.due.body', {
      count: due.length,
      when,
      month: monthName(referenceMonth),
    }),
    sender: senderName(link, links),
    offersPix: true,
    data: { ...contractIds(link), invoiceId },
  };
}

export function selectReminders(state) {
  const links = categoriesRecord.select(state).due ? selectLinks(state) : [];
  const bills = links.flatMap(link =>
    (selectBills(state, link)?.unpaid ?? [])
      .filter(isOwed)
      .map(bill => ({ ...bill, link })),
  );
  return planReminders(bills, Date.now()).map(reminder =>
    toNotification(reminder, links),
  );
}

/** Hands the system the whole plan, which withdraws whatever is no longer in it. Resolves to whether it took. */
export const scheduleReminders =
  () =>
  async (dispatch, getState, { services }) =>
    selectSavedData(getState()) === 'ready' &&
    services.notifications.schedule(selectReminders(getState())).then(
      () => true,
      () => false,
    );
