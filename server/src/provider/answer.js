import { isWholePdf } from '@lampejo/domain/pdf';
import { Refusal } from '../refusal.js';
import { firstFault } from '../validation.js';

const USUAL_MAX_BYTES = 8 * 1024 * 1024;
const STATUS_HINTS = {
  401: ', so the apiToken was rejected',
  403: ", so the apiToken or this server's address is not allowed",
};

/** The platform is up, but this answer is not what the provider API promises. */
export class UnusableAnswer extends Error {}

export async function readBytes(body, maxBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > maxBytes) {
      throw new RangeError(`the answer is over ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, size);
}

const utf8 = new TextDecoder();

// The parser's own error quotes the text, which may be personal.
function parseJson(bytes) {
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    return undefined;
  }
}

function failure({ refusals = {} }, statusCode, bytes) {
  const code = parseJson(bytes)?.code;
  const refusal = [code, String(statusCode)].find(key =>
    Object.keys(refusals).includes(key),
  );
  if (refusal) {
    return new Refusal(refusals[refusal]);
  }
  const message = `the answer has status ${statusCode}${STATUS_HINTS[statusCode] ?? ''}`;
  return statusCode >= 500 || statusCode === 429
    ? new Error(message)
    : new UnusableAnswer(message);
}

// The answers that have no schema: what each should be, and how to tell.
const PLAIN_ANSWERS = {
  pdf: ['a PDF', isWholePdf],
  bytes: ['a file', (bytes, isPage) => !isPage],
  none: [
    'an acknowledgement',
    bytes => bytes.length === 0 || parseJson(bytes) !== undefined,
  ],
};

const wrongKind = (expected, isPage) =>
  new UnusableAnswer(
    `the answer is ${isPage ? 'an HTML page, ' : ''}not ${expected}`,
  );

/**
 * The value in a response, by the call's `answer`: a JSON Schema, 'pdf', 'bytes' or
 * 'none'. `refusals` maps the provider's error code or status to one of ours.
 * Bytes that `isKnown` recognizes are left unread, and give null.
 */
export async function readAnswer(call, { statusCode, headers, body }, isKnown) {
  const bytes = await readBytes(body, call.maxBytes ?? USUAL_MAX_BYTES);
  if (statusCode >= 300) {
    throw failure(call, statusCode, bytes);
  }
  if (isKnown?.(bytes)) {
    return null;
  }
  // PHP labels everything as HTML unless told otherwise, so the label alone proves nothing.
  const isPage =
    /^text\/html/i.test(headers['content-type']) &&
    /^\s*</.test(bytes.toString('utf8', 0, 256));

  if (typeof call.answer === 'string') {
    const [expected, isExpected] = PLAIN_ANSWERS[call.answer];
    if (!isExpected(bytes, isPage)) {
      throw wrongKind(expected, isPage);
    }
    return bytes;
  }

  const value = parseJson(bytes);
  if (value === undefined) {
    throw wrongKind('JSON', isPage);
  }
  const fault = firstFault(call.answer, value, 'the answer');
  if (fault) {
    throw new UnusableAnswer(fault);
  }

  return value;
}
