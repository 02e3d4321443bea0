import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyEntries } from '../../src/directory/apply-entries.js';
import { assertRefused, eventually, LOGINS, times } from '../harness.js';
import { deployFor } from '../processes.js';
import {
  allDelivered,
  bodiesAtProvider,
  heardWhile,
  listenAsPhone,
  openTicket,
  sendReply,
} from '../support.js';

test('a server whose database connections are cut says so, recovers unaided and loses nothing', async t => {
  const { context, db, database, provider, serve, outliveLeases } =
    await deployFor(t);
  const server = await serve({ METRICS_PORT: 0, TOKEN_RATE_LIMIT: 10_000 });
  const marina = await server.signIn(LOGINS.upToDate);
  const phone = await listenAsPhone(server, marina);
  const ticket = await openTicket(marina);
  const reply = async turn =>
    (await sendReply(marina, ticket, `Resposta ${turn}`)).statusCode;

  const writing = times(30, reply);
  await database.interrupt(async () => {
    await eventually(() =>
      server.logs.some(({ msg }) => msg === 'could not listen again yet'),
    );
    assertRefused(await server.anonymous.get('/health'), 503, 'unavailable');
    assertRefused(await marina.get('/invoices'), 500, 'internal');
    assert.equal((await fetch(`${server.metricsUrl}/metrics`)).status, 200);
  });
  assert.equal((await server.anonymous.get('/health')).statusCode, 200);

  await applyEntries(context, [
    { ...provider.directory[0], name: 'Serra Nova' },
  ]);
  await eventually(
    async () =>
      (await marina.get('/contract')).json().provider.name === 'Serra Nova',
  );

  for (const [turn, status] of (await writing).entries()) {
    assert.equal(status === 201 ? status : await reply(turn), 201);
  }
  await eventually(() => outliveLeases().then(() => allDelivered(db)));
  const bodies = bodiesAtProvider(provider, marina.ids);
  assert.deepEqual([bodies.length, new Set(bodies).size], [31, 31]);

  const close = () => provider.closeTicket(marina.ids);
  assert.deepEqual(await heardWhile(phone, close), ['ticket_closed']);
});
