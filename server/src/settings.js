import envSchema from 'env-schema';

const LOG_LEVELS = [
  'trace',
  'debug',
  'info',
  'warn',
  'error',
  'fatal',
  'silent',
];

// Each description completes "NAME must be …", in errors and in --help.
const text = description => ({ type: 'string', description });
const secret = { ...text('a secret of 32 characters or more'), minLength: 32 };
const host = served => ({
  ...text(`the address to serve ${served} on`),
  default: '127.0.0.1',
});
const port = served => ({
  type: 'integer',
  minimum: 0,
  maximum: 65535,
  description: `a port number up to 65535, for ${served}`,
});
const perMinute = (counted, usual) => ({
  type: 'integer',
  minimum: 1,
  default: usual,
  description: `a positive number of calls a minute per ${counted}`,
});

const required = ['DATABASE_URL', 'DOCUMENT_SALT', 'SECRET_KEY'];
const properties = {
  DATABASE_URL: {
    ...text('a URL such as postgresql://user:password@host/database'),
    pattern: '^postgres(ql)?://',
  },
  DOCUMENT_SALT: secret,
  SECRET_KEY: secret,
  HOST: host('the API'),
  PORT: { ...port('the API'), default: 3000 },
  TLS_CERT_FILE: text('a PEM file with the certificate chain'),
  TLS_KEY_FILE: text('a PEM file with its private key'),
  TRUST_PROXY: text(
    "your proxies' addresses or CIDR ranges, with commas between",
  ),
  METRICS_HOST: host('metrics'),
  METRICS_PORT: port('Prometheus metrics'),
  PUBLIC_RATE_LIMIT: perMinute('address', 120),
  TOKEN_RATE_LIMIT: perMinute('token', 600),
  LOG_LEVEL: {
    ...text(`one of ${LOG_LEVELS.join(', ')}`),
    enum: LOG_LEVELS,
    default: 'info',
  },
};

export const SETTINGS_HELP = Object.entries(properties)
  .map(([name, { description, default: usual = 'optional' }]) => {
    const note = required.includes(name) ? 'required' : usual;
    return `  ${name.padEnd(18)} ${description} (${note})`;
  })
  .join('\n');

/** Says what a setting takes. It never quotes the value, which may be a secret. */
export const ruleFor = name =>
  `${name} must be ${properties[name].description}.`;

const describeFault = ({
  instancePath,
  params: { missingProperty: missing },
}) =>
  missing
    ? `${missing} is not set: it must be ${properties[missing].description}.`
    : ruleFor(instancePath.slice(1));

export function readSettings(environment) {
  // Deployment templates leave an unused setting empty.
  const data = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  try {
    return envSchema({
      env: false,
      data,
      schema: { type: 'object', required, properties },
    });
  } catch (cause) {
    throw new Error([...new Set(cause.errors.map(describeFault))].join(' '), {
      cause,
    });
  }
}
