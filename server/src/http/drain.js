const SWEEP_MS = 50;

/** At shutdown, closes each connection once it carries no request. Node would wait minutes for some. */
export function closeConnectionsAsTheyIdle(app) {
  const sockets = new Set();
  let sweep;

  app.server.on('connection', socket => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  function closeIdle() {
    app.server.closeIdleConnections();
    // Proxies open connections ahead of need, and Node does not count those as idle.
    [...sockets]
      .filter(socket => socket.bytesRead === 0)
      .forEach(socket => socket.destroy());
  }

  app.addHook('preClose', async () => {
    sweep = setInterval(closeIdle, SWEEP_MS);
  });
  app.addHook('onClose', async () => clearInterval(sweep));
}
