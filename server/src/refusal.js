/** Every error code of the API, with its status and its usual message. */
export const REFUSALS = {
  invalid: [400, 'The request is malformed.'],
  wrong_password: [401, 'The password is wrong.'],
  session_expired: [401, 'The session has expired. Sign in again.'],
  session_revoked: [401, 'The token is not known.'],
  bad_signature: [401, 'The signature does not match.'],
  not_found: [404, 'There is no such resource.'],
  not_supported: [404, 'This provider does not offer network settings.'],
  not_payable: [409, 'The invoice is already paid or cancelled.'],
  unlock_unavailable: [
    409,
    'The provider offers no trust unlock for this contract now.',
  ],
  ticket_closed: [409, 'The ticket is closed.'],
  attachment_too_large: [413, 'An attachment is too large.'],
  too_many_attachments: [413, 'The message has too many attachments.'],
  attachment_type: [415, 'Attachments must be images or PDFs.'],
  locked: [429, 'Too many wrong passwords. Try again later.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  internal: [500, 'The server failed. Try again.'],
  provider_unavailable: [502, "The provider's system gave no usable answer."],
  pix_unavailable: [
    502,
    'The provider has no valid PIX code for this invoice.',
  ],
  router_unreachable: [502, 'The equipment did not respond.'],
  unavailable: [503, 'The server cannot reach its database.'],
};

/** An answer other than success. `details` are sent along with the code. */
export class Refusal extends Error {
  constructor(code, { message, cause, ...details } = {}) {
    const [statusCode, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage, { cause });
    Object.assign(this, { code, statusCode, details });
  }
}

/** What went wrong, for an operator. A connection that failed on every address has only a code. */
export function causeOf(error) {
  const { message, code } = (error instanceof Refusal && error.cause) || error;
  return message || code;
}
