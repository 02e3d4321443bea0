import { createHttp } from './api/http';
import './i18n';
import { createArchive } from './store/archive';
import { createStore } from './store/createStore';
import { effects } from './store/effects';
import { restore } from './store/restore';
import { createTokens } from './store/tokens';

/**
 * The app without its screens, built outside React because background handlers
 * mount nothing. `ready` resolves once what the phone saved has been read.
 */
export function createRuntime(services) {
  const { store, listen, watch, stopListening } = createStore({
    services,
    send: createHttp(services),
    archive: createArchive(services.storage),
    tokens: createTokens(services.keychain),
  });

  const runtime = {
    services,
    store,
    listen,
    watch,
    ready: store.dispatch(restore()),
  };
  const stops = [stopListening, ...effects.map(start => start(runtime))];
  return { ...runtime, stop: () => stops.forEach(stop => stop?.()) };
}
