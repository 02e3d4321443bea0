import { request } from '../api/request';
import { selectLinks } from '../store/links';
import { deviceRecord } from '../store/records';
import { backoffMs } from '../utils/backoff';
import { createQueue } from '../utils/queue';

// Under the minute after which proxies and carriers drop a quiet connection.
const WAIT_SECONDS = 45;
const ANSWER_SECONDS = 15;

export const feedRecord = deviceRecord('pushFeed', { token: null, cursor: 0 });

/**
 * The PushService that ships: it long-polls the server's feed for this install.
 * Its interface is `register`, `onMessage`, `onOpen`, `catchUp`, `unregister` and `stop`.
 */
export function createPushService({ store, send, services }) {
  const feed = () => feedRecord.select(store.getState());
  const saveFeed = (token, cursor) =>
    store.dispatch(feedRecord.update(() => ({ token, cursor })));
  const inTurn = createQueue();
  let handleMessage;
  let listening;
  let retry;
  let stopped = false;

  // Two calls can bring the same messages, so the saved cursor decides what is new.
  const deliver = (asked, { messages, cursor }) =>
    inTurn(async () => {
      const known = feed();
      // With no other call in between, the server's cursor stands, even one that a restore moved back.
      const undisturbed = known.cursor === asked.cursor;
      if (
        known.token === asked.token &&
        (undisturbed || cursor > known.cursor)
      ) {
        await Promise.all(
          messages
            .filter(({ sequence }) => undisturbed || sequence > known.cursor)
            .map(message => handleMessage(message)),
        );
        await store.dispatch(
          feedRecord.update(now =>
            now.token === asked.token ? { ...now, cursor } : now,
          ),
        );
      }
    });

  // Sent past `request`: a long poll that a sleeping phone dropped does not mean offline.
  async function pull(wait, signal) {
    const asked = feed();
    const { data, error } = await send({
      url: '/push/messages',
      params: { after: asked.cursor, wait },
      token: asked.token,
      timeout: (wait + ANSWER_SECONDS) * 1000,
      signal,
    });
    if (data) {
      await deliver(asked, data);
    } else if (
      error.code === 'session_revoked' &&
      feed().token === asked.token
    ) {
      await unregister();
    }
    return Boolean(data);
  }

  async function listen(failures = 0) {
    hangUp();
    if (stopped) {
      return;
    }
    listening = new AbortController();
    const { signal } = listening;
    const answered = await pull(WAIT_SECONDS, signal);
    if (answered && !signal.aborted) {
      listen();
    } else if (!signal.aborted) {
      retry = setTimeout(listen, backoffMs(failures), failures + 1);
    }
  }

  function hangUp() {
    clearTimeout(retry);
    listening?.abort();
    listening = undefined;
  }

  async function unregister() {
    hangUp();
    if (feed().token) {
      await saveFeed(null, 0);
    }
  }

  return {
    /** Resolves to this install's token, and starts listening. Rejects with the API's error. */
    async register(deviceId) {
      if (!feed().token) {
        const contract = selectLinks(store.getState()).find(
          link => !link.expired,
        );
        const { data, error } = await store.dispatch(
          request({
            contract,
            method: 'POST',
            url: '/push/token',
            data: { deviceId },
          }),
        );
        if (error) {
          throw error;
        }
        await saveFeed(data.pushToken, 0);
      }
      if (!listening) {
        listen();
      }
      return feed().token;
    },

    onMessage(handler) {
      handleMessage = handler;
    },

    onOpen: handler => services.notifications.onPress(handler),

    /** Fetches what arrived while the app slept, and replaces a connection that may have died meanwhile. */
    async catchUp() {
      if (feed().token) {
        listen();
        await pull(0);
      }
    },

    unregister,

    stop() {
      stopped = true;
      hangUp();
    },
  };
}
