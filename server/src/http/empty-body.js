/** Many clients label a POST's absent body as JSON or as a form. It is still just absent. */
export function ignoreTypeOfEmptyBody({ headers }, reply, done) {
  if (
    headers['content-type'] &&
    !headers['transfer-encoding'] &&
    !(headers['content-length'] > 0)
  ) {
    delete headers['content-type'];
  }
  done();
}
