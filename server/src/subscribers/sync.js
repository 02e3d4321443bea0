import { listSubscribers } from '../provider/calls/subscribers.js';
import { ajv } from '../validation.js';
import { recordSubscriber } from './record-subscriber.js';
import { checkSalt } from './subscriber-index.js';

/** Indexes a provider's subscribers, and returns how many it read. */
export async function syncSubscribers(context, providerId) {
  const { platform } = context.directory.get(providerId);
  const timestamp = context.clock.now();
  await checkSalt(context);
  return context.db.transaction(async tx => {
    let indexed = 0;
    let cursor;
    do {
      const page = await platform.call(listSubscribers, {
        query: cursor && { cursor },
      });
      for (const data of page.subscribers.filter(row =>
        ajv.validate(listSubscribers.row, row),
      )) {
        await recordSubscriber(context, tx, { providerId, timestamp, data });
        indexed += 1;
      }
      cursor = page.nextCursor;
    } while (cursor);
    return { indexed };
  });
}
