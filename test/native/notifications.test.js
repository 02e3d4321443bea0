import { describe, expect, it, jest } from '@jest/globals';
import {
  createNotifee,
  EVENT_TYPES,
  NOTIFEE_EVENT,
  tapOn,
} from './support/notifee';
import { settle, startPhone } from './support/phone';

const HOUR_MS = 3_600_000;
const NOTICE = {
  id: '7@2027-01-07T12:00:00.000Z',
  category: 'invoice',
  title: 'Nova fatura',
  body: 'A fatura de janeiro chegou.',
  sender: 'Vale <Net> & Cia',
  offersPix: true,
  data: { invoiceId: '9', ticketId: undefined },
};

function start(os, answers) {
  const native = { ...createNotifee(), ...answers };
  const phone = startPhone({ os, modules: { NotifeeApiModule: native } });
  require('../../src/i18n');
  const { notifications } = require('../../src/services/native/notifications');
  return { native, phone, notifications };
}

it("on Android, shows on a declared channel with the provider's name escaped", async () => {
  const { native, notifications } = start('android');
  await notifications.show(NOTICE);

  expect(native.createChannels.mock.lastCall[0]).toContainEqual(
    expect.objectContaining({ id: 'invoice' }),
  );
  expect(native.tray.get(NOTICE.id)).toMatchObject({
    subtitle: 'Vale &#60;Net> &#38; Cia',
    android: {
      channelId: 'invoice',
      style: { text: NOTICE.body },
      pressAction: { launchActivity: 'default' },
      actions: [{ pressAction: { id: 'copyPix', launchActivity: 'default' } }],
    },
  });
});

it('on iOS, shows under a category whose action opens the app', async () => {
  const { native, notifications } = start('ios');
  await notifications.show(NOTICE);
  const { subtitle, ios } = native.tray.get(NOTICE.id);

  expect(subtitle).toBe(NOTICE.sender);
  expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
    { id: ios.categoryId, actions: [{ id: 'copyPix', foreground: true }] },
  ]);
});

describe.each(['android', 'ios'])('on %s', os => {
  it('offers no PIX on a notice that has none', async () => {
    const { native, notifications } = start(os);
    await notifications.show({ ...NOTICE, offersPix: false });

    expect(JSON.stringify(native.tray.get(NOTICE.id))).not.toContain('copyPix');
  });

  it('makes the plan all that is pending, and spares an alarm that is late', async () => {
    const { native, notifications } = start(os);
    const at = Date.now() + HOUR_MS;
    native.triggers.set('paid', 'as it was').set('late', 'as it was');

    await notifications.schedule([
      { ...NOTICE, id: 'late', at: Date.now() - HOUR_MS },
      { ...NOTICE, id: 'next', at },
    ]);

    const { AlarmType } = require('@notifee/react-native');
    expect(Object.fromEntries(native.triggers)).toEqual({
      late: 'as it was',
      next: expect.objectContaining({
        timestamp: at,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }),
    });
  });

  it("takes back the unwanted, and leaves the system's own group summary", async () => {
    const { native, notifications } = start(os);
    native.tray.set('summary', {});
    await notifications.show(NOTICE);
    await notifications.show({ ...NOTICE, id: 'other', data: {} });

    await notifications.dismiss(data => !data.invoiceId);

    expect([...native.tray.keys()]).toEqual(['summary', NOTICE.id]);
  });

  it('prompts once when asked again before the answer', async () => {
    const { native, notifications } = start(os);
    notifications.requestPermission();
    await notifications.requestPermission();
    expect(native.requestPermission).toHaveBeenCalledTimes(1);

    await notifications.requestPermission();
    expect(native.requestPermission).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['not yet asked', -1, true],
    ['refused', 0, false],
    ['granted', 1, true],
  ])(
    'reads a permission that was %s',
    async (_, authorizationStatus, allowed) => {
      const { notifications } = start(os, {
        getNotificationSettings: async () => ({ authorizationStatus }),
      });

      expect(await notifications.isAllowed()).toBe(allowed);
    },
  );
});

describe('a tap', () => {
  const detail = tapOn(NOTICE.id, NOTICE.data, 'copyPix');
  const event = { type: EVENT_TYPES.actionPress, detail };
  const reported = [[{ invoiceId: '9', action: 'copyPix' }]];

  async function listen(os, initial = null) {
    const started = start(os, { getInitialNotification: async () => initial });
    const listener = jest.fn();
    await started.notifications.show(NOTICE);
    started.notifications.onPress(listener);
    await settle();
    return { ...started, taps: listener.mock.calls };
  }

  it("is reported from Android's background, and clears its notification", async () => {
    const { native, phone, taps } = await listen('android');
    await phone.runHeadless(NOTIFEE_EVENT, event);

    expect(taps).toEqual(reported);
    expect(native.tray.size).toBe(0);
  });

  it('is reported in the foreground, unlike a swipe', async () => {
    const { phone, taps } = await listen('ios');
    await phone.emit(NOTIFEE_EVENT, { type: EVENT_TYPES.dismissed, detail });
    expect(taps).toEqual([]);

    await phone.emit(NOTIFEE_EVENT, event);
    expect(taps).toEqual(reported);
  });

  it('is reported once when it launched the app', async () => {
    const { phone, taps } = await listen('ios', detail);
    expect(taps).toEqual(reported);

    await phone.emit(NOTIFEE_EVENT, event);
    expect(taps).toEqual(reported);
  });

  it('is not repeated when Android reopens the app from Recents', async () => {
    const { taps } = await listen('android', {
      notification: detail.notification,
    });

    expect(taps).toEqual([]);
  });
});
