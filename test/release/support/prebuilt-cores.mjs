/**
 * Libraries whose Android core comes compiled, with its manifest inside. Each
 * list is that of the manifest in `source`, read for this `version` of the package.
 */
export const prebuiltCores = [
  {
    name: '@notifee/react-native',
    version: '9.1.8',
    source: 'github.com/invertase/notifee, android/src/main',
    permissions: [
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ],
  },
  {
    name: 'react-native-background-fetch',
    version: '4.4.2',
    source:
      'github.com/transistorsoft/transistor-background-fetch, at the version in android/build.gradle',
    permissions: [
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'WAKE_LOCK',
    ],
  },
];
