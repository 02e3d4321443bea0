import { connection } from './connection.js';
import { contracts } from './contracts.js';
import { declarations } from './declarations.js';
import { failures } from './failures.js';
import { invoices } from './invoices.js';
import { logos } from './logos.js';
import { router } from './router.js';
import { speedTest } from './speed-test.js';
import { subscribers } from './subscribers.js';
import { tickets } from './tickets.js';

/**
 * Each area of the stand-in brings any of:
 * - `seed(contract, world)`: fields that a contract starts with
 * - `routes(app, world)`: its part of the provider API
 * - `openRoutes(app, world)`: what is served outside that API, with no token
 * - `actions`: what a provider's staff would do, as `(world, input)`
 */
export const areas = [
  connection,
  contracts,
  declarations,
  failures,
  invoices,
  logos,
  router,
  speedTest,
  subscribers,
  tickets,
];
