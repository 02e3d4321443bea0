import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { NOTICE_CATEGORIES } from '@lampejo/domain/notices';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { palette } from '../../constants';
import { createQueue } from '../../utils/queue';

const COPY_PIX = 'copyPix';
const inTurn = createQueue();
let permissionRequest;

const opensApp = id => ({ id, launchActivity: 'default' });

// Each call does nothing on the other platform, and nothing when repeated.
const declareKinds = () =>
  Promise.all([
    notifee.createChannels(
      NOTICE_CATEGORIES.map(id => ({
        id,
        name: t(`notices.categories.${id}`),
        importance: AndroidImportance.HIGH,
      })),
    ),
    notifee.setNotificationCategories([
      {
        id: COPY_PIX,
        actions: [
          { id: COPY_PIX, title: t('notices.copyPix'), foreground: true },
        ],
      },
    ]),
  ]);

const toNative = ({ id, category, title, body, sender, offersPix, data }) => ({
  id,
  title,
  body,
  // Android reads it as HTML, and it holds a provider's text.
  subtitle:
    Platform.OS === 'android'
      ? sender.replace(/[<&]/g, sign => `&#${sign.charCodeAt(0)};`)
      : sender,
  data: { about: JSON.stringify(data) },
  android: {
    channelId: category,
    smallIcon: 'ic_notification',
    color: palette.bronze,
    showTimestamp: true,
    // Without a style, a long body is cut short and cannot be expanded.
    style: { type: AndroidStyle.BIGTEXT, text: body },
    pressAction: opensApp('default'),
    actions: offersPix
      ? [{ title: t('notices.copyPix'), pressAction: opensApp(COPY_PIX) }]
      : [],
  },
  ios: { sound: 'default', ...(offersPix && { categoryId: COPY_PIX }) },
});

const dataOf = notification => JSON.parse(notification.data?.about ?? '{}');

/** Local notifications: `{id, category, title, body, sender, offersPix, data}`. */
export const notifications = {
  // Android resumes the app before it delivers the answer, and asking then would prompt again.
  requestPermission: () =>
    (permissionRequest ??= notifee.requestPermission().finally(() => {
      permissionRequest = undefined;
    })),

  isAllowed: async () =>
    (await notifee.getNotificationSettings()).authorizationStatus !==
    AuthorizationStatus.DENIED,

  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  async show(notification) {
    await declareKinds();
    await notifee.displayNotification(toNative(notification));
  },

  /** Makes these, each with its time `at`, the only ones pending. One whose time has passed is left as it is. */
  schedule: planned =>
    inTurn(async () => {
      await declareKinds();
      const plannedIds = planned.map(({ id }) => id);
      for (const id of await notifee.getTriggerNotificationIds()) {
        if (!plannedIds.includes(id)) {
          await notifee.cancelTriggerNotification(id);
        }
      }
      for (const notification of planned.filter(({ at }) => at > Date.now())) {
        await notifee.createTriggerNotification(toNative(notification), {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.at,
          // An exact alarm needs a permission, and is silently dropped without it.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    }),

  /** Takes back the notifications on show whose `data` passes the test. */
  async dismiss(isUnwanted) {
    const displayed = await notifee.getDisplayedNotifications();
    for (const { id, notification } of displayed) {
      if (notification.data?.about && isUnwanted(dataOf(notification))) {
        await notifee.cancelDisplayedNotification(id);
      }
    }
  },

  /** Reports each tap once, as `{...data, action}`, including the one that launched the app. */
  onPress(listener) {
    let lastId;
    async function report({ notification, pressAction }) {
      // A launching tap arrives both as an event and as the initial notification.
      if (lastId !== notification.id) {
        lastId = notification.id;
        await listener({ ...dataOf(notification), action: pressAction?.id });
        await notifee.cancelDisplayedNotification(notification.id);
      }
    }
    const onEvent = async ({ type, detail }) =>
      [EventType.PRESS, EventType.ACTION_PRESS].includes(type) &&
      report(detail);

    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    // Reopened from Recents, Android repeats an old launch's notification, without its action.
    notifee
      .getInitialNotification()
      .then(initial => initial?.pressAction && report(initial));
  },
};
