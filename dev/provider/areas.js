import { contracts } from './contracts.js';
import { failures } from './failures.js';
import { invoices } from './invoices.js';
import { logos } from './logos.js';
import { subscribers } from './subscribers.js';

/**
 * Each area of the stand-in brings any of:
 * - `seed(contract, world)`: fields that a contract starts with
 * - `routes(app, world)`: its part of the provider API
 * - `openRoutes(app, world)`: what is served outside that API, with no token
 * - `actions`: what a provider's staff would do, as `(world, input)`
 */
export const areas = [contracts, failures, invoices, logos, subscribers];
