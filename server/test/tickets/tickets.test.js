import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliverTicket } from '../../src/tickets/delivery.js';
import { assertRefused, LOGINS, MINUTE, startFor } from '../harness.js';
import {
  bodiesAtProvider,
  formOf,
  openTicket,
  PDF_BYTES,
  TICKET,
} from '../support.js';

async function signedIn(t) {
  const stack = await startFor(t);
  const marina = await stack.signIn(LOGINS.upToDate);
  return {
    ...stack,
    marina,
    threadOf: async ({ ticketId }) =>
      (await marina.get(`/tickets/${ticketId}`)).json(),
    replyTo: ({ ticketId }, body) =>
      marina.post(`/tickets/${ticketId}/messages`, formOf({ body })),
    atProvider: () => bodiesAtProvider(stack.provider, marina.ids),
  };
}

test('a ticket goes from open to answered, open again and closed', async t => {
  const { marina, provider, context, threadOf, replyTo } = await signedIn(t);
  const ticket = await openTicket(marina);
  assert.match(ticket.protocol, /^\d{8}-0001$/);
  assert.equal(ticket.status, 'open');
  await context.jobs.idle();

  await provider.replyToTicket({ ...marina.ids, body: 'Pode testar?' });
  const [listed] = (await marina.get('/tickets')).json().tickets;
  assert.deepEqual([listed.status, listed.unread], ['answered', true]);
  assert.equal((await replyTo(ticket, 'Ok')).statusCode, 201);
  assert.equal((await threadOf(ticket)).status, 'open');

  await provider.closeTicket(marina.ids);
  assertRefused(await replyTo(ticket, 'Ainda não'), 409, 'ticket_closed');
});

test('reading up to one reply leaves a later one unread', async t => {
  const { marina, provider, context, threadOf } = await signedIn(t);
  const ticket = await openTicket(marina);
  await context.jobs.idle();
  await provider.replyToTicket({ ...marina.ids, body: 'Primeira' });
  await provider.replyToTicket({ ...marina.ids, body: 'Segunda' });

  const [, first, second] = (await threadOf(ticket)).messages;
  for (const [{ messageId }, unread] of [
    [first, true],
    [second, false],
  ]) {
    await marina.post(`/tickets/${ticket.ticketId}/read`, { messageId });
    assert.equal((await threadOf(ticket)).unread, unread);
  }
});

test('a description has 10 to 2,000 characters, as people count them', async t => {
  const { marina } = await signedIn(t);
  const body = `${'😀\n'.repeat(999)}"é`;
  assert.equal((await openTicket(marina, [], { body })).messages[0].body, body);

  for (const [field, value] of [
    ['body', '  curto     '],
    ['body', `${body}!`],
    ['subject', 'praise'],
  ]) {
    const response = await marina.post(
      '/tickets',
      formOf({ ...TICKET, [field]: value }),
    );
    assert.deepEqual(
      Object.keys(assertRefused(response, 400, 'invalid').fields),
      [field],
    );
  }
  assertRefused(await marina.post('/tickets', TICKET), 400, 'invalid');
  assertRefused(
    await marina.post('/tickets', formOf({ ...TICKET, invoiceId: '5307-1' })),
    404,
    'not_found',
  );
});

test('a resend makes no second ticket, and an edited one loses nothing', async t => {
  const { marina, threadOf } = await signedIn(t);
  const send = async body =>
    (
      await marina.post(
        '/tickets',
        formOf({ ...TICKET, body }, [['a.pdf', PDF_BYTES]]),
        { 'idempotency-key': 'draft-1' },
      )
    ).json();

  const [ticket] = await Promise.all([
    send(TICKET.body),
    send(TICKET.body),
    send(TICKET.body),
  ]);
  await send('Agora caiu de vez.');
  await send('Agora caiu de vez.');
  assert.equal((await marina.get('/tickets')).json().tickets.length, 1);
  assert.deepEqual(
    (await threadOf(ticket)).messages.map(({ body }) => body),
    [TICKET.body, 'Agora caiu de vez.'],
  );
});

for (const mode of ['down', 'garbage', 'rejectingToken']) {
  test(`messages written with the provider ${mode} reach it later, once each and in order`, async t => {
    const { marina, provider, context, threadOf, replyTo, atProvider } =
      await signedIn(t);
    const deliveries = async () =>
      (await threadOf(ticket)).messages.map(({ delivery }) => delivery);
    provider.setFailure({ ...marina.ids, mode });
    const ticket = await openTicket(marina);
    await replyTo(ticket, 'Segunda');
    await replyTo(ticket, 'Terceira');
    await context.jobs.idle();
    assert.deepEqual(await deliveries(), ['pending', 'pending', 'pending']);

    provider.setFailure({ ...marina.ids, mode: 'healthy' });
    const failedCalls = provider.countCalls('PUT');
    await Promise.all([
      deliverTicket.run(context, ticket),
      deliverTicket.run(context, ticket),
    ]);
    await context.jobs.idle();
    assert.deepEqual(atProvider(), [TICKET.body, 'Segunda', 'Terceira']);
    assert.equal(provider.countCalls('PUT') - failedCalls, 3);
    assert.deepEqual(await deliveries(), [
      'delivered',
      'delivered',
      'delivered',
    ]);
  });
}

test('a message that the provider refuses for good blocks no other', async t => {
  const { marina, provider, context, threadOf, replyTo, atProvider } =
    await signedIn(t);
  provider.setRefusesMessages({ ...marina.ids, refuses: true });
  const ticket = await openTicket(marina);
  await context.jobs.idle();
  provider.setRefusesMessages({ ...marina.ids, refuses: false });
  await replyTo(ticket, 'Segunda');
  await context.jobs.idle();

  assert.deepEqual(
    (await threadOf(ticket)).messages.map(({ delivery }) => delivery),
    ['refused', 'delivered'],
  );
  assert.deepEqual(atProvider(), ['Segunda']);
});

test("repeated and reordered agent events change nothing, and another provider's are refused", async t => {
  const { marina, provider, clock, threadOf } = await signedIn(t);
  const { ticketId } = await openTicket(marina);
  const [first, second] = ['Primeira', 'Segunda'].map(body => {
    clock.advance(MINUTE);
    return [
      'ticket.replied',
      { ticketId, messageId: body, body, sentAt: clock.now() },
    ];
  });
  const closing = ['ticket.closed', { ticketId }];

  assert.equal(
    (await provider.world.emit({ providerId: 'vale-net' }, ...closing)).status,
    404,
  );
  assert.equal((await threadOf({ ticketId })).status, 'open');
  for (const event of [closing, second, first, second, closing]) {
    assert.equal((await provider.world.emit(marina.ids, ...event)).status, 204);
  }
  const { status, messages } = await threadOf({ ticketId });
  assert.deepEqual(
    [status, ...messages.map(({ body }) => body)],
    ['closed', TICKET.body, 'Primeira', 'Segunda'],
  );
});

test('a key whose ticket has since been closed opens a new one', async t => {
  const { marina, provider, context } = await signedIn(t);
  const send = async body =>
    (
      await marina.post('/tickets', formOf({ ...TICKET, body }), {
        'idempotency-key': 'draft-1',
      })
    ).json();
  const first = await send(TICKET.body);
  await context.jobs.idle();
  await provider.closeTicket(marina.ids);

  const second = await send('Um problema diferente.');
  assert.deepEqual(
    [second.status, second.ticketId === first.ticketId],
    ['open', false],
  );
});
