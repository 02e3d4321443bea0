import { jest } from '@jest/globals';
import { emitter } from './phone';

export const NOTIFEE_EVENT = 'app.notifee.notification-event';
export const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2 };
const DISPLAYED = 1;

/** notifee's native module on either platform, with its `tray` and `triggers` by id. */
export function createNotifee() {
  const tray = new Map();
  const triggers = new Map();
  return {
    ...emitter,
    tray,
    triggers,
    ANDROID_API_LEVEL: 36,
    createChannels: jest.fn(),
    setNotificationCategories: jest.fn(),
    requestPermission: jest.fn(async () => ({})),
    getInitialNotification: async () => null,
    displayNotification: async shown => tray.set(shown.id, shown),
    createTriggerNotification: async ({ id }, when) => triggers.set(id, when),
    getTriggerNotificationIds: async () => [...triggers.keys()],
    getDisplayedNotifications: async () =>
      Array.from(tray, ([id, notification]) => ({ id, notification })),
    cancelDisplayedNotification: async id => tray.delete(id),
    cancelTriggerNotification: async id => triggers.delete(id),
    cancelAllNotificationsWithIds: async ([id], kind) =>
      (kind === DISPLAYED ? tray : triggers).delete(id),
  };
}

/** What notifee says of a tap on a notification of ours. */
export const tapOn = (id, data, action = 'default') => ({
  notification: { id, data: { about: JSON.stringify(data) } },
  pressAction: { id: action },
});
