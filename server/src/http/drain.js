const SWEEP_MS = 50;

/** A request in flight at shutdown would leave its kept-alive connection open for over a minute more. */
export function closeConnectionsAsTheyIdle(app) {
  let sweep;
  app.addHook('preClose', async () => {
    sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  });
  app.addHook('onClose', async () => clearInterval(sweep));
}
