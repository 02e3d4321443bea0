import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { isLoopback, LOOPBACK, PRIVATE, withinAny } from '../addresses.js';
import { Refusal } from '../refusal.js';
import { ruleFor } from '../settings.js';

// Three 10 MiB attachments take 42 minutes at 100 kbit/s.
const WHOLE_REQUEST_MS = 45 * 60_000;
// Outlasts a long poll, and an upload's wait for its turn.
const SILENT_SOCKET_MS = 5 * 60_000;

const FORWARDING_HEADERS = [
  'x-forwarded-for',
  'x-forwarded-proto',
  'x-real-ip',
  'forwarded',
];

function readPem(settings, name) {
  if (!settings[name]) {
    throw new Error(
      `${name} is not set. TLS_CERT_FILE and TLS_KEY_FILE go together.`,
    );
  }
  try {
    return readFileSync(settings[name]);
  } catch (cause) {
    throw new Error(`${name} cannot be read: ${cause.message}`, { cause });
  }
}

function readCertificate(settings) {
  if (!settings.TLS_CERT_FILE && !settings.TLS_KEY_FILE) {
    return null;
  }
  const cert = readPem(settings, 'TLS_CERT_FILE');
  const key = readPem(settings, 'TLS_KEY_FILE');
  try {
    createSecureContext({ cert, key });
  } catch (cause) {
    throw new Error(
      `TLS_CERT_FILE and TLS_KEY_FILE are not a PEM certificate and its key: ${cause.reason ?? cause.message}`,
      { cause },
    );
  }
  return { cert, key };
}

/** Whose X-Forwarded-For to believe. Never everyone's, or a client would pick its own address. */
function readTrust({ TRUST_PROXY = 'false' }) {
  if (['false', '0'].includes(TRUST_PROXY)) {
    return false;
  }
  if (['true', '1'].includes(TRUST_PROXY)) {
    const isNearby = withinAny([...LOOPBACK, ...PRIVATE]);
    return (address, hop) => hop === 0 && isNearby(address);
  }
  try {
    return withinAny(
      TRUST_PROXY.split(',')
        .map(range => range.trim())
        .flatMap(range => (range === 'loopback' ? LOOPBACK : range)),
    );
  } catch (cause) {
    throw new Error(ruleFor('TRUST_PROXY'), { cause });
  }
}

/** Fastify's options for TLS, proxies and timeouts. */
export function transportOptions(settings) {
  const https = readCertificate(settings);
  const trustProxy = readTrust(settings);
  if (!https && !trustProxy && !isLoopback(settings.HOST)) {
    throw new Error(
      `HOST ${settings.HOST} is off loopback, so set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY if a proxy ends TLS.`,
    );
  }
  return {
    https,
    trustProxy,
    requestTimeout: WHOLE_REQUEST_MS,
    connectionTimeout: SILENT_SOCKET_MS,
  };
}

/** Behind an undeclared proxy, every subscriber would share that proxy's rate limit. */
export function refuseForwarded({ headers }, reply, done) {
  const header = FORWARDING_HEADERS.find(name => name in headers);
  done(
    header &&
      new Refusal('invalid', {
        message:
          'The request came through a proxy, and TRUST_PROXY is not set.',
        fields: { [header]: 'needs TRUST_PROXY on the server' },
      }),
  );
}
