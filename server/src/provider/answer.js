import { isWholePdf } from '@lampejo/domain/pdf';
import { Refusal } from '../refusal.js';
import { ajv, describeFaults } from '../validation.js';

/** The platform is up, but this answer is not what the provider API promises. */
export class UnusableAnswer extends Error {
  constructor(message, statusCode) {
    super(message);
    this.statusCode = statusCode;
  }
}

export async function readBytes(body, maxBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > maxBytes) {
      throw new Error(`the answer is over ${maxBytes} bytes`);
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

function failure(call, statusCode, bytes) {
  const refusal =
    call.refusals?.[parseJson(bytes)?.code] ?? call.refusals?.[statusCode];
  if (typeof refusal === 'string') {
    return new Refusal(refusal);
  }
  const message = `the answer has status ${statusCode}`;
  return statusCode >= 500 || statusCode === 429
    ? new Error(message)
    : new UnusableAnswer(message, statusCode);
}

/**
 * The value in an answer, by the call's `answer`: a JSON Schema, 'pdf', or
 * 'bytes'. `refusals` maps the provider's error code or status to one of ours.
 */
export function readAnswer(call, statusCode, bytes) {
  if (statusCode >= 300) {
    throw failure(call, statusCode, bytes);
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
