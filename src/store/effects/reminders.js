import { isAnyOf } from '@reduxjs/toolkit';
import { invoicesApi } from '../../api/invoices';
import { oneAtATime } from '../../utils/queue';
import { foregroundChanged, savedDataChanged } from '../device';
import { recordsSet } from '../records';
import { scheduleReminders, selectReminders } from '../reminders';

// Of all records, only these bear on reminders. A draft changes at every keystroke.
const RELEVANT_RECORD = /\/(links|noticeCategories|paidMarks)$/;

const isRelevantRecord = action =>
  recordsSet.match(action) &&
  Object.keys(action.payload).some(key => RELEVANT_RECORD.test(key));

/** Keeps the system's due reminders in step with the bills, and with the phone's time zone. */
export function keepRemindersCurrent({ store, listen }) {
  let scheduled;
  listen({
    matcher: isAnyOf(
      invoicesApi.endpoints.getInvoices.matchFulfilled,
      isRelevantRecord,
      savedDataChanged,
      foregroundChanged,
    ),
    effect: oneAtATime(async () => {
      const plan = JSON.stringify(selectReminders(store.getState()));
      if (plan !== scheduled) {
        scheduled = (await store.dispatch(scheduleReminders()))
          ? plan
          : undefined;
      }
    }),
  });
}
