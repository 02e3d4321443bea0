import { isWholePdf } from '@lampejo/domain/pdf';
import { Refusal } from '../refusal.js';
import { ajv, describeFaults } from '../validation.js';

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
  const refusal = [code, statusCode].find(key => Object.hasOwn(refusals, key));
  if (refusal) {
    return new Refusal(refusals[refusal]);
  }
  const message = `the answer has status ${statusCode}`;
  return statusCode >= 500 || statusCode === 429
    ? new Error(message)
    : new UnusableAnswer(message);
}

/**
 * The value in an answer, by the call's `answer`: a JSON Schema, 'pdf', 'bytes' or
 * 'none'. `refusals` maps the provider's error code or status to one of ours.
 */
export function readAnswer(call, statusCode, bytes) {
  if (statusCode >= 300) {
    throw failure(call, statusCode, bytes);
  }
  if (
    call.answer === 'none' &&
    bytes.length > 0 &&
    parseJson(bytes) === undefined
  ) {
    throw new UnusableAnswer('the answer is a page, not an acknowledgement');
  }
  if (call.answer === 'pdf' && !isWholePdf(bytes)) {
    throw new UnusableAnswer('the answer is not a PDF');
  }
  if (typeof call.answer === 'string') {
    return bytes;
  }

  const value = parseJson(bytes);
  if (value === undefined) {
    throw new UnusableAnswer('the answer is not JSON');
  }
  if (!ajv.validate(call.answer, value)) {
    throw new UnusableAnswer(describeFaults(ajv.errors, 'the answer'));
  }
  return value;
}
