// The pretend phone's circumstances, which the control panel and the journeys set.
import { useEffect, useState } from 'react';

const KEY = 'preview/conditions';
const USUAL = {
  network: 'wifi',
  foreground: true,
  notificationsAllowed: true,
  closedMeanwhile: false,
  tray: [],
  reminders: [],
};

export const conditions = () => ({
  ...USUAL,
  ...JSON.parse(localStorage.getItem(KEY)),
});

export function setConditions(changes) {
  localStorage.setItem(KEY, JSON.stringify({ ...conditions(), ...changes }));
  // The browser tells only the other frames.
  window.dispatchEvent(new StorageEvent('storage', { key: KEY }));
}

/** Calls `listener` with each new value of one condition, until the result is called. */
export function onCondition(name, listener) {
  let last = conditions()[name];
  function compare() {
    const value = conditions()[name];
    if (JSON.stringify(value) !== JSON.stringify(last)) {
      last = value;
      listener(value);
    }
  }
  window.addEventListener('storage', compare);
  return () => window.removeEventListener('storage', compare);
}

export function useCondition(name) {
  const [value, setValue] = useState(conditions()[name]);
  useEffect(() => {
    setValue(conditions()[name]);
    return onCondition(name, setValue);
  }, [name]);
  return value;
}
