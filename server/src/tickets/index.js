import { agentEvents } from './agent-events.js';
import { fetchAgentFile } from './attachments/agent-files.js';
import { deliverTicket } from './delivery.js';
import { readingRoutes } from './reading-routes.js';
import { writingRoutes } from './writing-routes.js';

async function routes(app, options) {
  app.register(readingRoutes, options);
  app.register(writingRoutes, options);
}

export const tickets = {
  routes,
  jobs: [deliverTicket, fetchAgentFile],
  events: agentEvents,
};
