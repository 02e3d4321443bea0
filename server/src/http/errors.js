import { STATUS_CODES } from 'node:http';
import { Refusal } from '../refusal.js';
import { faultyFields } from '../validation.js';
import { setStandardHeaders } from './standard-headers.js';

const BROKEN_REQUESTS = {
  HPE_HEADER_OVERFLOW: [431, { headers: 'are too large' }],
  ERR_HTTP_REQUEST_TIMEOUT: [408, { request: 'took too long to arrive' }],
};

const bodyOf = ({ code, message, details }) => ({ code, message, ...details });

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
  const refusal = asRefusal(error, request);
  if (refusal.details.retryAfterSeconds) {
    reply.header('retry-after', refusal.details.retryAfterSeconds);
  }
  reply.code(refusal.statusCode).send(bodyOf(refusal));
}

/** For a path that the router cannot read. No hook has run. */
export function handleBadUrl({ code }, request, reply) {
  const url =
    code === 'FST_ERR_MAX_PARAM_LENGTH'
      ? 'has an id that is too long'
      : 'is malformed';
  setStandardHeaders(request, reply, () =>
    handleError(new Refusal('invalid', { fields: { url } }), request, reply),
  );
}

/** For bytes that never became a request, so there is only a socket to answer on. */
export function handleBrokenRequest({ code }, socket) {
  const [status, fields] = BROKEN_REQUESTS[code] ?? [
    400,
    { request: 'is not HTTP' },
  ];
  const body = JSON.stringify(bodyOf(new Refusal('invalid', { fields })));
  if (socket.writable) {
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'connection: close',
        'content-type: application/json',
        `content-length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
