/** One line a request. It names the route's pattern, because paths and addresses identify people. */
export function logRequest(request, reply, done) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'request',
  );
  done();
}
