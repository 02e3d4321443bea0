import { subscriber } from '../provider/calls/subscribers.js';
import { syncNightly, syncProvider } from './nightly-sync.js';
import { recordAfterSync, recordSubscriber } from './record-subscriber.js';

export const subscribers = {
  jobs: [syncNightly, syncProvider, recordAfterSync],
  events: {
    'subscriber.changed': {
      summary: 'A subscriber is new or changed. No contracts removes them',
      data: subscriber,
      apply: recordSubscriber,
    },
  },
};
