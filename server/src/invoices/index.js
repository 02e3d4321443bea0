import { refreshOnEvent } from '../copies/refresh-on-event.js';
import { invoicesCopy } from './invoice-list.js';
import { routes } from './routes.js';

const { job, event } = refreshOnEvent(invoicesCopy);

export const invoices = {
  routes,
  jobs: [job],
  events: { 'invoices.changed': event },
};
