import { statusOn } from '@lampejo/domain/invoices';

const serialized = new WeakMap();

/** The answer to GET /invoices as bytes. An unchanged list is serialized once a day. */
export function listAnswer({ value, fetchedAt, stale }, today) {
  let ready = serialized.get(value);
  if (ready?.today !== today) {
    const invoices = value.invoices.map(invoice => ({
      ...invoice,
      status: statusOn(today, invoice),
    }));
    ready = {
      today,
      start: Buffer.from(`{"invoices":${JSON.stringify(invoices)},`),
    };
    serialized.set(value, ready);
  }
  const rest = JSON.stringify({
    fetchedAt,
    stale,
    incomplete: value.incomplete,
  });
  return Buffer.concat([ready.start, Buffer.from(rest.slice(1))]);
}
