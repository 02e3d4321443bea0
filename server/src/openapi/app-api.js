import { REFUSALS } from '../refusal.js';
import { credentialOf, listRoutes } from '../routes.js';
import { bearer, describeApi, errorResponses, formBody } from './document.js';

const REFUSALS_BY_CREDENTIAL = {
  sessionToken: ['session_expired', 'session_revoked', 'rate_limited'],
  pushToken: ['session_revoked', 'rate_limited'],
};

/** A route with all that it may refuse among its responses. */
export function toOperation(route) {
  const {
    method,
    url,
    config,
    schema: { refusals = [], ...schema },
  } = route;
  const codes = [
    'invalid',
    ...(REFUSALS_BY_CREDENTIAL[credentialOf(route)] ?? []),
    ...refusals,
  ];
  const errors = codes.map(code => [
    REFUSALS[code][0],
    `\`${code}\`: ${REFUSALS[code][1]}`,
  ]);
  return {
    method,
    url,
    schema: {
      ...schema,
      ...formBody(config?.form),
      response: { ...schema.response, ...errorResponses(errors) },
    },
  };
}

export async function describeAppApi() {
  const routes = await listRoutes();
  return describeApi(
    {
      info: {
        title: 'Lampejo app API',
        description: 'What the server offers to the phone app.',
        version: '1',
      },
      components: {
        securitySchemes: {
          sessionToken: bearer(
            'From POST /auth/sign-in. It names the contract.',
          ),
          pushToken: bearer('From POST /push/token.'),
        },
      },
    },
    routes
      .filter(route => credentialOf(route) !== 'signature')
      .map(toOperation),
  );
}
