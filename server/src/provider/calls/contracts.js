import {
  count,
  flag,
  id,
  instant,
  oneOf,
  optional,
  record,
  text,
} from '../../schema.js';

export const contract = record({
  contractId: id,
  customerName: text,
  planName: text,
  planDownMbps: optional({ type: 'number', minimum: 0 }),
  address: optional(text),
  state: oneOf(['active', 'reduced', 'suspended', 'cancelled']),
  trustUnlock: optional(
    record({ available: flag, days: count, until: optional(instant) }),
  ),
  outage: optional(
    record({
      title: text,
      startedAt: instant,
      expectedEndAt: optional(instant),
    }),
  ),
});

export const getContract = {
  summary: 'A contract: holder, plan, state and any outage',
  method: 'GET',
  path: '/contracts/{contractId}',
  answer: contract,
  // With the password check before it, a sign-in stays inside the app's 15 s.
  patienceMs: 8000,
};

export const requestTrustUnlock = {
  summary: 'Restores service for a few days ahead of payment',
  method: 'POST',
  path: '/contracts/{contractId}/trust-unlock',
  answer: contract,
  refusals: { 409: 'unlock_unavailable' },
};
