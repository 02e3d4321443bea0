import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { lifecycle } from './lifecycle';

const SETTINGS = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  // A suspended line reaches our server, but would not pass for a network.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
};

function onceInForeground(action) {
  const stop = lifecycle.onChange(foreground => {
    if (foreground) {
      stop();
      action();
    }
  });
}

export const backgroundRefresh = {
  /** Runs `work` whenever the system wakes the app. Call it once, from the entry point. */
  start(work) {
    const finish = taskId => BackgroundFetch.finish(taskId);
    const run = taskId => work().finally(() => finish(taskId));
    // It rejects when the user has turned background refresh off, which is their choice.
    const configure = () =>
      BackgroundFetch.configure(SETTINGS, run, finish).catch(() => {});

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : run(taskId),
    );
    // On Android, configuring ends the running job, which may be the one that woke the app.
    if (Platform.OS === 'android' && !lifecycle.isForeground()) {
      onceInForeground(configure);
    } else {
      configure();
    }
  },
};
