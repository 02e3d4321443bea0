import { auth } from './auth/index.js';
import { connection } from './connection/index.js';
import { contracts } from './contracts/index.js';
import { declarations } from './declarations/index.js';
import { directory } from './directory/index.js';
import { invoices } from './invoices/index.js';
import { network } from './network/index.js';
import { privacy } from './privacy/index.js';
import { push } from './push/index.js';
import { subscribers } from './subscribers/index.js';
import { tickets } from './tickets/index.js';

/**
 * Each area of the product brings any of:
 * - `publicRoutes` and `routes`: Fastify plugins, the second behind a session token
 * - `jobs`: see jobs/jobs.js
 * - `events`: what to do on each type of provider event, see events/routes.js
 */
export const areas = [
  auth,
  connection,
  contracts,
  declarations,
  directory,
  invoices,
  network,
  privacy,
  push,
  subscribers,
  tickets,
];

export const allJobs = areas.flatMap(area => area.jobs ?? []);
export const allEvents = Object.assign({}, ...areas.map(area => area.events));
