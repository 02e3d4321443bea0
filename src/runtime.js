import './api/endpoints';
import { createHttp } from './api/http';
import './i18n';
import { createPushService } from './services/pushService';
import { createArchive } from './store/archive';
import { createStore } from './store/createStore';
import { effects } from './store/effects';
import { registerContracts } from './store/pushRegistration';
import { refreshAllBills } from './store/refreshAllBills';
import { scheduleReminders } from './store/reminders';
import { restore } from './store/restore';
import { createTokens } from './store/tokens';
import { oneAtATime } from './utils/queue';

/**
 * The app without its screens, built outside React because background handlers
 * mount nothing. `ready` resolves once what the phone saved has been read.
 */
export function createRuntime(services) {
  const tools = {
    services,
    send: createHttp(services),
    archive: createArchive(services.storage),
    tokens: createTokens(services.keychain),
    registerForPush: oneAtATime(() => store.dispatch(registerContracts(push))),
  };
  const { store, listen, watch, stop: stopStore } = createStore(tools);
  const push = services.push ?? createPushService({ ...tools, store });
  const ready = store.dispatch(restore());

  const runtime = { ...tools, store, listen, watch, push, ready };
  const stops = [
    stopStore,
    () => push.stop(),
    ...effects.map(start => start(runtime)),
  ];

  return {
    ...runtime,

    /** For the few seconds that the system grants a closed app. */
    async refreshInBackground() {
      await ready;
      await Promise.all([push.catchUp(), store.dispatch(refreshAllBills())]);
      await store.dispatch(scheduleReminders());
    },

    stop: () => stops.forEach(stop => stop?.()),
  };
}
