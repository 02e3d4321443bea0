import pino from 'pino';

// Only these fields: PostgreSQL's errors quote the values of the rows they concern.
const describeError = error => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
});

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
