// What the tests of tickets, push and privacy all do as a subscriber.
import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';
import { NOTICE_CATEGORIES } from '@lampejo/domain/notices';
import sharp from 'sharp';
import { eventually } from './harness.js';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

export const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** A multipart body. `files` are `[name, bytes]`. */
export function formOf(fields, files = []) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  for (const [name, bytes] of files) {
    form.append('fileName', name);
    form.append(
      'attachments',
      new Blob([bytes], { type: 'image/jpg' }),
      encodeURIComponent(name),
    );
  }
  return form;
}

export const TICKET = { subject: 'slow', body: 'A internet está lenta.' };

export async function openTicket(client, files, fields) {
  const response = await client.post(
    '/tickets',
    formOf({ ...TICKET, ...fields }, files),
  );
  assert.equal(response.statusCode, 201, response.body);
  return response.json();
}

/** Registers a phone for push. `news()` gives the messages since its last call. */
export async function listenAsPhone(
  stack,
  client,
  { deviceId = 'test-phone', muted = [] } = {},
) {
  const { pushToken } = (await client.post('/push/token', { deviceId })).json();
  const categories = Object.fromEntries(
    NOTICE_CATEGORIES.map(name => [name, !muted.includes(name)]),
  );
  const register = contract =>
    contract.post('/push/register', { deviceId, pushToken, categories });
  assert.equal((await register(client)).statusCode, 204);

  const feed = stack.clientWith(pushToken);
  let after = '';
  async function news(wait = '') {
    const { messages, cursor } = (
      await feed.get(`/push/messages?after=${after}&wait=${wait}`)
    ).json();
    after = cursor;
    return messages;
  }
  return { pushToken, feed, register, news };
}

/** Keeps back the provider's answers on URLs that hold `only`. `reached(n)` waits for n such calls. */
export function holdAnswers(provider, { providerId }, only) {
  const before = provider.countCalls(only);
  let release;
  const until = new Promise(resolve => (release = resolve));
  provider.setFailure({ providerId, mode: 'held', only, until });
  return {
    reached: (calls = 1) =>
      eventually(() => provider.countCalls(only) >= before + calls),
    release: () => release(),
  };
}

/** The text of every message that the provider holds for a contract, in order. */
export const bodiesAtProvider = (provider, ids) =>
  provider
    .readTickets(ids)
    .flatMap(({ messages }) => messages.map(({ body }) => body));

/** A reply whose text is also its idempotency key. */
export const sendReply = (client, { ticketId }, body) =>
  client.post(`/tickets/${ticketId}/messages`, formOf({ body }), {
    'idempotency-key': body,
  });

export const allDelivered = async db =>
  !(await db.row("SELECT FROM ticket_messages WHERE delivery = 'pending'"));

/** The kinds of message that wake a long poll begun before `act`. A poll that is never woken hears none. */
export async function heardWhile(phone, act) {
  const waiting = phone.news(60);
  // A second request has been answered by the time that the first is waiting.
  await phone.feed.get('/push/messages');
  await act();
  const messages = await Promise.race([
    waiting,
    delay(30_000, [], { ref: false }),
  ]);
  return messages.map(({ kind }) => kind);
}
