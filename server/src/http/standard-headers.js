// Nothing served here is a page, least of all an attachment.
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export function setStandardHeaders(request, reply, done) {
  reply.headers(SECURITY_HEADERS).header('x-request-id', request.id);
  done();
}
