import BackgroundFetch from 'react-native-background-fetch';

const SETTINGS = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  // A suspended line reaches our server, but would not pass for a network.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
};

export const backgroundRefresh = {
  /** Runs `work` whenever the system wakes the app. Call it once, from the entry point. */
  start(work) {
    const finish = taskId => BackgroundFetch.finish(taskId);
    const run = taskId => work().finally(() => finish(taskId));

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : run(taskId),
    );
    // It rejects when the user has turned background refresh off, which is their choice.
    BackgroundFetch.configure(SETTINGS, run, finish).catch(() => {});
  },
};
