import { billingDay, endOfBillingDay } from '@lampejo/domain/dates';
import { dayChanged, selectForeground } from '../device';

/** Turns the day at midnight in São Paulo, which is what makes a bill overdue. */
export function followBillingDay({ store, watch }) {
  let timer;

  function update() {
    const today = billingDay(Date.now());
    store.dispatch(dayChanged(today));
    clearTimeout(timer);
    timer = setTimeout(update, endOfBillingDay(today) - Date.now());
  }

  update();
  // Timers stand still while the app is suspended.
  watch(selectForeground, update);
  return () => clearTimeout(timer);
}
