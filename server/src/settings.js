import envSchema from 'env-schema';

const secret = { type: 'string', minLength: 32 };
const perMinute = fallback => ({
  type: 'integer',
  minimum: 1,
  default: fallback,
});

const properties = {
  DATABASE_URL: { type: 'string', minLength: 1 },
  DOCUMENT_SALT: secret,
  SECRET_KEY: secret,
  HOST: { type: 'string', default: '127.0.0.1' },
  PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 3000 },
  PUBLIC_RATE_LIMIT: perMinute(120),
  TOKEN_RATE_LIMIT: perMinute(600),
  LOG_LEVEL: {
    enum: ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'],
    default: 'info',
  },
};

export const readSettings = environment =>
  envSchema({
    env: false,
    data: { ...environment },
    schema: {
      type: 'object',
      required: ['DATABASE_URL', 'DOCUMENT_SALT', 'SECRET_KEY'],
      properties,
    },
  });
