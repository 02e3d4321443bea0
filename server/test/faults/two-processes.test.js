import assert from 'node:assert/strict';
import { test } from 'node:test';
import { confirmFlip } from '../../src/connection/flips.js';
import { assertRefused, eventually, LOGINS, times } from '../harness.js';
import { deployFor } from '../processes.js';
import {
  allDelivered,
  bodiesAtProvider,
  heardWhile,
  listenAsPhone,
  openTicket,
  sendReply,
  TICKET,
} from '../support.js';

test('two processes on one database', async t => {
  const { provider, db, serve, hurryJobs } = await deployFor(t);
  const servers = await times(2, () => serve());
  const marina = await servers[0].signIn(LOGINS.upToDate);
  const phone = await listenAsPhone(servers[0], marina);
  const ticket = await openTicket(marina);

  await t.test('deliver each message once, in order', async () => {
    provider.setFailure({
      ...marina.ids,
      mode: 'slow',
      only: '/tickets',
      delayMs: 30,
    });
    const replies = Array.from(
      { length: 12 },
      (item, turn) => `Resposta ${turn}`,
    );
    for (const [turn, body] of replies.entries()) {
      await sendReply(servers[turn % 2].clientWith(marina.token), ticket, body);
    }
    await eventually(() => hurryJobs().then(() => allDelivered(db)));
    assert.deepEqual(bodiesAtProvider(provider, marina.ids), [
      TICKET.body,
      ...replies,
    ]);
    assert.equal(provider.countCalls('PUT'), 13);
  });

  await t.test("wake each other's long polls", async () => {
    provider.sendEventsTo(servers[1].url);
    const reply = () => provider.replyToTicket({ ...marina.ids, body: 'Olá' });
    assert.deepEqual(await heardWhile(phone, reply), ['ticket_replied']);
  });

  await t.test(
    'end up right when events are repeated and reordered between them',
    async () => {
      const atelier = await servers[0].signIn(LOGINS.company);
      const { subscriberId, document } = provider.world.holderOf(atelier.ids);
      const startedAt = Date.now();
      const events = [['7001', '7002'], [], ['7003'], ['7002']].flatMap(
        (contractIds, step) => {
          const at = new Date(startedAt + step);
          const reply = {
            ticketId: ticket.ticketId,
            messageId: `m${step}`,
            body: `Passo ${step}`,
            sentAt: at,
          };
          return [
            ['subscriber.changed', { subscriberId, document, contractIds }, at],
            ['ticket.replied', reply, at],
          ];
        },
      );
      const responses = await Promise.all(
        servers.flatMap(({ url }) => {
          provider.sendEventsTo(url);
          return events
            .reverse()
            .map(event => provider.world.emit(marina.ids, ...event));
        }),
      );
      assert.ok(responses.every(({ status }) => status === 204));

      assertRefused(await atelier.get('/contract'), 401, 'session_revoked');
      const { contracts } = (await servers[1].trySignIn(LOGINS.company)).json();
      assert.deepEqual(
        contracts.map(({ contractId }) => contractId),
        ['7002'],
      );
      const { messages } = (
        await marina.get(`/tickets/${ticket.ticketId}`)
      ).json();
      assert.deepEqual(
        messages.slice(-5).map(({ body }) => body),
        ['Olá', 'Passo 0', 'Passo 1', 'Passo 2', 'Passo 3'],
      );
      assert.equal((await phone.news()).length, 4);
    },
  );

  await t.test(
    'announce once a line that dropped before both were killed',
    async () => {
      await provider.setLine({ ...marina.ids, online: false });
      await Promise.all(servers.map(server => server.kill()));
      const [restarted] = await times(2, () => serve());
      await db.query(
        "UPDATE connection_states SET since = since - interval '3 minutes'",
      );
      await hurryJobs();

      await eventually(
        async () =>
          !(await db.row('SELECT FROM pgboss.job WHERE name = $1', [
            confirmFlip.name,
          ])),
      );
      const { messages } = (
        await restarted.clientWith(phone.pushToken).get('/push/messages')
      ).json();
      assert.equal(
        messages.filter(({ kind }) => kind === 'connection_lost').length,
        1,
      );
    },
  );
});
