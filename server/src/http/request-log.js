/** A hook that logs and times each request. It names the route's pattern, because paths and addresses identify people. */
export const recordRequest =
  ({ metrics }) =>
  (request, { statusCode: status, elapsedTime }, done) => {
    const { method } = request;
    const route = request.routeOptions.url ?? 'unknown';
    request.log.info(
      { method, route, status, ms: Math.round(elapsedTime) },
      'request',
    );
    metrics.requestSeconds.observe(
      { method, route, status },
      elapsedTime / 1000,
    );
    done();
  };
