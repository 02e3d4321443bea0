// The pretend phone's circumstances, which the control panel and the journeys set.

const KEY = 'preview/conditions';
const USUAL = { network: 'wifi', foreground: true };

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
    if (value !== last) {
      last = value;
      listener(value);
    }
  }
  window.addEventListener('storage', compare);
  return () => window.removeEventListener('storage', compare);
}
