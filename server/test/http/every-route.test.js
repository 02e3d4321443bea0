// Generated from the route table: a new route fails here until REQUESTS says how to call it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { credentialOf, listRoutes } from '../../src/routes.js';
import { assertRefused, LOGINS, startFor } from '../harness.js';
import {
  formOf,
  listenAsPhone,
  openTicket,
  PDF_BYTES,
  TICKET,
} from '../support.js';

const WITHOUT_A_CONTRACT = [
  'GET /health',
  'POST /auth/sign-in',
  'POST /directory/lookup',
  'POST /providers/:providerId/events',
];

const noBody = () => undefined;
const categories = { invoice: true, due: true, ticket: true, connection: true };

// Each route's body, made from one contract's ids. The two that end a session come last.
const REQUESTS = {
  'GET /attachments/:attachmentId': noBody,
  'GET /connection': noBody,
  'GET /contract': noBody,
  'GET /declarations': noBody,
  'GET /declarations/:declarationId/pdf': noBody,
  'GET /devices': noBody,
  'GET /invoices': noBody,
  'GET /invoices/:invoiceId/slip': noBody,
  'GET /push/messages': noBody,
  'GET /tickets': noBody,
  'GET /tickets/:ticketId': noBody,
  'GET /wifi': noBody,
  'POST /contract/trust-unlock': noBody,
  'POST /invoices/:invoiceId/pix': noBody,
  'POST /push/register': ({ deviceId, pushToken }) => ({
    deviceId,
    pushToken,
    categories,
  }),
  'POST /push/token': ({ deviceId }) => ({ deviceId }),
  'POST /tickets': ({ invoiceId }) => formOf({ ...TICKET, invoiceId }),
  'POST /tickets/:ticketId/messages': ({ text }) => formOf({ body: text }),
  'POST /tickets/:ticketId/read': ({ messageId }) => ({ messageId }),
  'PUT /wifi': ({ text }) => ({ ssid: text }),
  'POST /auth/sign-out': noBody,
  'POST /account/deletion': ({ otherToken }) => ({ alsoTokens: [otherToken] }),
};

const nameOf = ({ method, url }) => `${method} ${url}`;
const routes = await listRoutes();
const routesInOrder = Object.keys(REQUESTS).map(name =>
  routes.find(route => nameOf(route) === name),
);

/** Gives a contract one of everything, and adds to its client the ids that it `owns`. */
async function furnish(stack, client) {
  const { pushToken } = await listenAsPhone(stack, client, {
    deviceId: client.token,
  });
  const {
    ticketId,
    messages: [{ messageId, attachments }],
  } = await openTicket(client, [['a.pdf', PDF_BYTES]]);
  await stack.context.jobs.idle();
  await stack.provider.replyToTicket({ ...client.ids, body: 'Olá' });
  await Promise.all([client.get('/invoices'), client.get('/declarations')]);
  const { declarations } = stack.provider.world.contract(client.ids);
  const owns = {
    ticketId,
    messageId,
    attachmentId: attachments[0].attachmentId,
    invoiceId: stack.provider.readInvoice(client.ids).invoiceId,
    declarationId: declarations[0].declarationId,
  };
  return { ...client, pushToken, owns };
}

/** The request for a route, and the names of the `values` that went into it. */
function requestFor(route, values) {
  const used = new Set();
  const watched = new Proxy(values, {
    get: (target, name) => used.add(name) && target[name],
  });
  const url = route.url.replace(/:(\w+)/g, (slot, name) =>
    encodeURIComponent(watched[name].toWellFormed()),
  );
  return { url, payload: REQUESTS[nameOf(route)](watched), used };
}

test('every route is either covered below or known to need no contract', () => {
  const needsToken = route => credentialOf(route)?.endsWith('Token');
  const namesOf = list => list.map(nameOf).sort();
  assert.deepEqual(
    namesOf(routes.filter(needsToken)),
    Object.keys(REQUESTS).sort(),
  );
  assert.deepEqual(
    namesOf(routes.filter(route => !needsToken(route))),
    WITHOUT_A_CONTRACT,
  );
});

test("no route serves another contract's data, or fails on odd text", async t => {
  const stack = await startFor(t);
  const { provider } = stack;
  const [own, , sibling] = await stack.signInToAll(LOGINS.company);
  const strangers = [
    await stack.signIn(LOGINS.upToDate),
    await stack.signIn(LOGINS.twoProviders, { providerId: 'vale-net' }),
  ];
  const [caller, ...others] = await Promise.all(
    [own, sibling, ...strangers].map(client => furnish(stack, client)),
  );
  await provider.setContractState({ ...caller.ids, state: 'suspended' });

  const tokens = { sessionToken: caller.token, pushToken: caller.pushToken };
  const values = {
    ...caller.owns,
    deviceId: 'test-phone',
    text: 'Minha casa',
    pushToken: caller.pushToken,
    otherToken: strangers[0].token,
  };
  const foreignIds = others.flatMap(({ owns }) => Object.entries(owns));
  const callsAboutOthers = () =>
    others.map(({ ids }) =>
      provider.countCalls(`/contracts/${ids.contractId}`),
    );

  async function call(route, changes, token = tokens[credentialOf(route)]) {
    const { url, payload } = requestFor(route, { ...values, ...changes });
    // Naming another contract beside the token must change nothing.
    const query = new URLSearchParams(strangers[0].ids);
    const callsBefore = callsAboutOthers();
    const response = await stack
      .clientWith(token)
      [route.method.toLowerCase()](`${url}?${query}`, payload);
    assert.deepEqual(callsAboutOthers(), callsBefore);

    const probe = await stack.clientWith(tokens.sessionToken).get('/tickets');
    if (probe.statusCode === 401) {
      tokens.sessionToken = (await stack.signIn(LOGINS.company)).token;
    }
    return response;
  }

  for (const route of routesInOrder) {
    await t.test(nameOf(route), async () => {
      const { used } = requestFor(route, values);
      assertRefused(await call(route, {}, null), 401, 'session_revoked');

      const { statusCode, body } = await call(route);
      assert.ok(statusCode < 300, body);
      for (const { ids } of others) {
        assert.ok(!body.includes(`"contractId":"${ids.contractId}"`));
      }
      for (const [name, foreignId] of foreignIds) {
        assert.ok(!body.includes(`"${foreignId}"`), name);
        if (used.has(name)) {
          assertRefused(
            await call(route, { [name]: foreignId }),
            404,
            'not_found',
          );
        }
      }

      for (const name of used) {
        for (const odd of ['a\0b', 'a\ud800', '../../4821', '__proto__']) {
          const response = await call(route, { [name]: odd });
          assert.ok(
            response.statusCode < 500,
            `${name}: ${JSON.stringify(odd)}`,
          );
        }
      }
      assert.equal(
        (await strangers[0].get('/tickets')).json().tickets.length,
        1,
      );
    });
  }
});
