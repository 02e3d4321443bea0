import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, LOGINS, times } from '../harness.js';
import { deployFor } from '../processes.js';
import {
  allDelivered,
  bodiesAtProvider,
  holdAnswers,
  listenAsPhone,
  openTicket,
  sendReply,
  TICKET,
} from '../support.js';

const WRITERS = 4;
const REPLIES_EACH = 15;

async function serving(t) {
  const deployment = await deployFor(t);
  const server = await deployment.serve();
  return {
    ...deployment,
    server,
    marina: await server.signIn(LOGINS.upToDate),
  };
}

test('killed under load, a server loses nothing that it acknowledged, and resending doubles nothing', async t => {
  const { server, marina, provider, db, serve, outliveLeases, hurryJobs } =
    await serving(t);
  const tickets = await times(WRITERS, () => openTicket(marina));
  const replies = Array.from(
    { length: REPLIES_EACH },
    (item, turn) => `Resposta ${turn}`,
  );
  const unsent = tickets.map(() => [...replies]);

  // As a phone does, each writer sends again only what got no answer.
  async function write(client, writer, afterEach) {
    while (unsent[writer].length > 0) {
      const response = await sendReply(
        client,
        tickets[writer],
        unsent[writer][0],
      ).catch(() => null);
      if (!response) {
        return;
      }
      assert.equal(response.statusCode, 201);
      unsent[writer].shift();
      await afterEach?.();
    }
  }
  const killHalfway = () =>
    unsent.flat().length === (WRITERS * REPLIES_EACH) / 2 && server.kill();
  await times(WRITERS, writer => write(marina, writer, killHalfway));
  assert.ok(unsent.flat().length > 0);

  const again = (await serve()).clientWith(marina.token);
  await outliveLeases();
  await times(WRITERS, writer => write(again, writer));
  await eventually(() => hurryJobs().then(() => allDelivered(db)));
  assert.deepEqual(
    bodiesAtProvider(provider, marina.ids),
    tickets.flatMap(() => [TICKET.body, ...replies]),
  );
});

test('messages accepted and not yet delivered outlive the server, and arrive once and in order', async t => {
  const { server, marina, provider, db, serve, outliveLeases } =
    await serving(t);
  provider.setFailure({ ...marina.ids, mode: 'hanging' });
  const ticket = await openTicket(marina);
  await sendReply(marina, ticket, 'Segunda');
  await sendReply(marina, ticket, 'Terceira');
  await eventually(() => provider.countCalls('PUT') > 0);
  await server.kill();

  const callsBefore = provider.countCalls('PUT');
  provider.setFailure({ ...marina.ids, mode: 'healthy' });
  await outliveLeases();
  await serve();
  await eventually(() => allDelivered(db));
  assert.deepEqual(bodiesAtProvider(provider, marina.ids), [
    TICKET.body,
    'Segunda',
    'Terceira',
  ]);
  assert.equal(provider.countCalls('PUT') - callsBefore, 3);
});

test('on SIGTERM a server answers its long polls, finishes its requests and exits with 0', async t => {
  const { server, marina, provider } = await serving(t);
  const phone = await listenAsPhone(server, marina);
  const waiting = phone.news(60);
  const invoices = holdAnswers(provider, marina.ids, '/invoices');
  const inFlight = marina.get('/invoices');
  await invoices.reached();

  const exitCode = server.kill('SIGTERM');
  assert.deepEqual(await waiting, []);
  invoices.release();
  assert.equal((await inFlight).json().invoices.length, 21);
  assert.equal(await exitCode, 0);
});
