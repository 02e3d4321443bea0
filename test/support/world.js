import { afterEach, beforeEach, jest } from '@jest/globals';
import { cleanup, render } from '@testing-library/react-native';
import { hashDocument, readDocument } from '@lampejo/domain/documents';
import App from '../../App';
import { PASSWORDS } from '../../dev/fixtures/logins';
import { signIn } from '../../src/api/access';
import { createRuntime } from '../../src/runtime';
import { createFakePhone } from './fakePhone';

export { LOGINS, PASSWORDS } from '../../dev/fixtures/logins';

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Gives each test of a file the real server (`stack`, `provider`) and a fake `phone` to run the app on. */
export function setUpWorld() {
  const world = {
    /** A cold start with no screens, as for a background handler. */
    async start() {
      world.quit();
      world.runtime = createRuntime(world.phone.services);
      await world.runtime.ready;
    },

    /** A cold start with screens. */
    async launch() {
      await world.start();
      render(<App runtime={world.runtime} metrics={metrics} />);
    },

    quit() {
      cleanup();
      world.runtime?.stop();
      world.runtime = undefined;
    },

    replacePhone() {
      world.quit();
      world.phone = createFakePhone(world.stack.url);
    },

    /** Puts `answer(config, send)` in the way of every call, from the next start. */
    intercept(answer) {
      const { services } = world.phone;
      const send = services.httpAdapter;
      services.httpAdapter = config => answer(config, send);
    },

    dispatch: action => world.runtime.store.dispatch(action),
    select: (selector, ...args) =>
      selector(world.runtime.store.getState(), ...args),

    /** Signs in without the screens, and resolves to the contract's ids. */
    async signIn(login, contract = login.contracts[0]) {
      const { providerId } = contract;
      const { kind, number } = readDocument(login.document);
      const document = { kind, lastFour: number.slice(-4) };
      await world.dispatch(
        signIn({
          providerId,
          document,
          docHash: hashDocument(number),
          password: PASSWORDS[providerId],
        }),
      );
      return contract;
    },
  };

  beforeEach(async () => {
    // The real server answers when it does, which no act() can enclose.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    world.stack = await global.startThrowawayStack();
    world.provider = world.stack.provider;
    world.replacePhone();
  });

  afterEach(async () => {
    world.quit();
    jest.useRealTimers();
    await world.stack.stop();
  });

  return world;
}
