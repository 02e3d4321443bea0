import { subscriber } from '../provider/calls/subscribers.js';
import { recordSubscriber } from './record-subscriber.js';

export const subscribers = {
  events: {
    'subscriber.changed': { data: subscriber, apply: recordSubscriber },
  },
};
