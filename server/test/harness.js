import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';
import { hashDocument, readDocument } from '@lampejo/domain/documents';
import { PASSWORDS } from '../../dev/fixtures/logins.js';
import { startThrowawayStack } from '../../dev/stack.js';
import { MINUTE } from '../../dev/time.js';

export {
  LOGINS,
  PASSWORDS,
  UNKNOWN_DOCUMENT,
} from '../../dev/fixtures/logins.js';

export { DAY, HOUR, MINUTE } from '../../dev/time.js';

export const docHashOf = document =>
  hashDocument(readDocument(document).number);

/** The sign-in body for a test login, at its first provider unless `providerId` says otherwise. */
export function credentialsOf(login, overrides = {}) {
  const { providerId = login.contracts[0].providerId } = overrides;
  return {
    providerId,
    docHash: docHashOf(login.document),
    password: PASSWORDS[providerId],
    deviceId: 'test-phone',
    ...overrides,
  };
}

/** Clients that make their requests with `send`, which works like Fastify's `inject`. */
export function clientsOver(send) {
  /** `get(url)`, `post(url, payload, headers)` and `put`, with a bearer token if given. */
  function clientWith(token) {
    const call = method => (url, payload, headers) =>
      send({
        method,
        url,
        payload,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
    return { get: call('GET'), post: call('POST'), put: call('PUT') };
  }
  const anonymous = clientWith();
  const trySignIn = (login, overrides) =>
    anonymous.post('/auth/sign-in', credentialsOf(login, overrides));

  /** A client for each contract that the sign-in opens, with its `ids` and `token`. */
  async function signInToAll(login, overrides) {
    const response = await trySignIn(login, overrides);
    assert.equal(response.statusCode, 200, response.body);
    return response
      .json()
      .contracts.map(({ providerId, contractId, sessionToken }) => ({
        ...clientWith(sessionToken),
        ids: { providerId, contractId },
        token: sessionToken,
      }));
  }
  const signIn = async (login, overrides) =>
    (await signInToAll(login, overrides))[0];

  return { anonymous, clientWith, trySignIn, signIn, signInToAll };
}

/** The real server, PostgreSQL and stand-in provider, for the length of one test. */
export async function startFor(t, settings) {
  const stack = await startThrowawayStack(settings);
  t.after(stack.stop);
  return {
    ...stack,
    db: stack.context.db,
    ...clientsOver(request => stack.app.inject(request)),
  };
}

/** Resolves to the first truthy result of `probe`. */
export async function eventually(probe) {
  const deadline = Date.now() + MINUTE;
  while (Date.now() < deadline) {
    const result = await probe();
    if (result) {
      return result;
    }
    await delay(25);
  }
  assert.fail(`It never came true: ${probe}`);
}

export const times = (count, start) =>
  Promise.all(Array.from({ length: count }, (item, index) => start(index)));

/** Checks a response's status and error code, and returns its body. */
export function assertRefused(response, statusCode, code) {
  const body = response.json();
  assert.deepEqual([response.statusCode, body.code], [statusCode, code]);
  return body;
}

/** Every row of every table, job tables included, as one text. */
export async function dumpDatabase(db) {
  const tables = await db.rows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'pgboss') ORDER BY 1`,
  );
  const lines = [];
  for (const { name } of tables) {
    const rows = await db.rows(
      `SELECT whole::text AS line FROM ONLY ${name} whole`,
    );
    lines.push(...rows.map(({ line }) => `${name} ${line}`));
  }
  return lines.join('\n');
}
