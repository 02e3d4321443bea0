import { hash } from 'node:crypto';

/** What is kept of a resource's answer: its JSON, ready to send. */
export function toBody({ value, fingerprint = null }) {
  const json = Buffer.from(JSON.stringify(value));
  return { json, digest: hash('sha256', json, 'base64url'), fingerprint };
}

/** A body with its date. It is parsed only for a caller that wants its `value`. */
export class Copy {
  constructor(body, fetchedAt, stale) {
    this.body = body;
    this.fetchedAt = fetchedAt;
    this.stale = stale;
  }

  get value() {
    return JSON.parse(this.body.json);
  }
}
