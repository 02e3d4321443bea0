import { statusOn } from '@lampejo/domain/invoices';
import { holdsOn } from './fingerprint.js';

const restated = new WeakMap();

/** A list in which a bill has fallen due since it was read is restated, once a day. */
function jsonAsOf(today, copy) {
  const { body } = copy;
  if (holdsOn(today, body.fingerprint)) {
    return body.json;
  }
  if (restated.get(body)?.today !== today) {
    const { value } = copy;
    for (const invoice of value.invoices) {
      invoice.status = statusOn(today, invoice);
    }
    restated.set(body, { today, json: Buffer.from(JSON.stringify(value)) });
  }
  return restated.get(body).json;
}

/** The answer to GET /invoices as bytes: the copy's own JSON, with two fields added. */
export function listAnswer(copy, today) {
  const { fetchedAt, stale } = copy;
  return Buffer.concat([
    jsonAsOf(today, copy).subarray(0, -1),
    Buffer.from(`,${JSON.stringify({ fetchedAt, stale }).slice(1)}`),
  ]);
}
