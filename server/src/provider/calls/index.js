import * as connection from './connection.js';
import * as contracts from './contracts.js';
import * as declarations from './declarations.js';
import * as invoices from './invoices.js';
import * as router from './router.js';
import * as subscribers from './subscribers.js';
import * as tickets from './tickets.js';

/** The whole provider API. */
export const allCalls = [
  subscribers,
  contracts,
  invoices,
  connection,
  router,
  declarations,
  tickets,
]
  .flatMap(Object.values)
  .filter(exported => exported.method);
