import { flag, id, listOf, record, text } from '../../schema.js';
import { listCall } from '../pages.js';

export const subscriber = record({
  subscriberId: id,
  document: { type: ['string', 'integer'] },
  contractIds: listOf(id),
});

export const listSubscribers = listCall({
  summary: 'Every subscriber, with their document and contracts',
  path: '/subscribers',
  list: 'subscribers',
  row: subscriber,
  patienceMs: 60_000,
  maxBytes: 16 * 1024 * 1024,
});

export const verifyPassword = {
  summary: "Whether a password opens the subscriber's portal",
  method: 'POST',
  path: '/subscribers/{subscriberId}/verify-password',
  json: record({ password: text }),
  answer: record({ valid: flag }),
  patienceMs: 5000,
};
