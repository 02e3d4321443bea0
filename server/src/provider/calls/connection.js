import { count, flag, instant, optional, record, text } from '../../schema.js';

export const getConnection = {
  summary:
    "The line's state now. `bytesDown` is what the subscriber downloaded",
  method: 'GET',
  path: '/contracts/{contractId}/connection',
  answer: record({
    online: flag,
    sessionStart: optional(instant),
    ipv4: optional(text),
    ipv6: optional(text),
    bytesDown: count,
    bytesUp: count,
  }),
};
