import { Refusal } from '../refusal.js';
import { faultyFields } from '../validation.js';

function asRefusal(error, request) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    return new Refusal('invalid', {
      fields: faultyFields(error.validation, error.validationContext),
    });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('invalid', { fields: { body: error.message } });
  }
  request.log.error({ err: error }, 'request failed');
  return new Refusal('internal');
}

/** Gives every failure the API's one shape: `{code, message, ...details}`. */
export function handleError(error, request, reply) {
  const { statusCode, code, message, details } = asRefusal(error, request);
  if (details.retryAfterSeconds) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply.code(statusCode).send({ code, message, ...details });
}
