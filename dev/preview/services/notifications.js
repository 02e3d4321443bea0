import { conditions, setConditions } from '../conditions';

const LAUNCHING_PRESS = 'preview/launching-press';
let reportPress;

const without = (list, { id }) => list.filter(other => other.id !== id);

/** Moves a notification into the tray, out of the pending reminders if it was one. */
export function ring(notification) {
  const { tray, reminders } = conditions();
  setConditions({
    tray: [
      { ...notification, shownAt: Date.now() },
      ...without(tray, notification),
    ],
    reminders: without(reminders, notification),
  });
}

export const swipeAway = notification =>
  setConditions({ tray: without(conditions().tray, notification) });

export function press(notification, action) {
  const pressed = { ...notification.data, action };
  swipeAway(notification);
  if (conditions().closedMeanwhile) {
    sessionStorage.setItem(LAUNCHING_PRESS, JSON.stringify(pressed));
    window.location.reload();
  } else {
    reportPress(pressed);
  }
  setConditions({ foreground: true });
}

export function ringDueReminders() {
  conditions()
    .reminders.filter(({ at }) => at <= Date.now())
    .forEach(ring);
}

export const notifications = {
  requestPermission: async () => setConditions({ askedForNotifications: true }),
  isAllowed: async () => conditions().notificationsAllowed,
  // As if the subscriber had gone there and switched them on.
  openSettings: () =>
    setConditions({ notificationsAllowed: true, foreground: false }),
  show: async notification =>
    conditions().notificationsAllowed && ring(notification),
  schedule: async planned =>
    setConditions({ reminders: planned.filter(({ at }) => at > Date.now()) }),
  dismiss: async isUnwanted =>
    setConditions({
      tray: conditions().tray.filter(({ data }) => !isUnwanted(data)),
    }),

  onPress(listener) {
    reportPress = listener;
    const launching = sessionStorage.getItem(LAUNCHING_PRESS);
    sessionStorage.removeItem(LAUNCHING_PRESS);
    if (launching) {
      listener(JSON.parse(launching));
    }
  },
};
