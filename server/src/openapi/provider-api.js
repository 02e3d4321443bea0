import { allEvents } from '../areas.js';
import { allCalls } from '../provider/calls/index.js';
import { REFUSALS } from '../refusal.js';
import { credentialOf, listRoutes } from '../routes.js';
import {
  anyFile,
  id,
  listOf,
  noContent,
  oneOf,
  pdfFile,
  record,
  text,
} from '../schema.js';
import { toOperation } from './app-api.js';
import { bearer, describeApi, errorResponses, formBody } from './document.js';

const PLAIN_ANSWERS = {
  pdf: { 200: pdfFile },
  bytes: { 200: anyFile },
  none: { 204: noContent },
};
const PATH_PARAM = /{(\w+)}/g;

const components = {
  securitySchemes: {
    apiToken: bearer("The directory entry's apiToken."),
    signature: {
      type: 'apiKey',
      in: 'header',
      name: 'webhook-signature',
      description:
        'A Standard Webhooks signature by the webhookSecret, sent with webhook-id and webhook-timestamp.',
    },
  },
};

const paging = {
  type: 'object',
  properties: {
    cursor: { ...text, description: "The previous page's nextCursor" },
  },
};

function successOf({ answer, list, row, extras }) {
  if (!list) {
    return typeof answer === 'string' ? PLAIN_ANSWERS[answer] : { 200: answer };
  }
  const rows = listOf(record({ ...row.properties, ...extras.properties }));
  return { 200: record({ ...answer.properties, [list]: rows }) };
}

const meaningOf = code =>
  code === 'invalid'
    ? 'Refused for good, so never sent again.'
    : REFUSALS[code][1];

// A call knows a refusal either by its error code or by its status alone.
const errorsOf = ({ refusals = {} }) =>
  Object.entries(refusals).map(([key, code]) =>
    key in REFUSALS
      ? [REFUSALS[key][0], `\`${key}\`: ${meaningOf(code)}`]
      : [Number(key), meaningOf(code)],
  );

function callToOperation(call) {
  const params = [...call.path.matchAll(PATH_PARAM)].map(([, name]) => [
    name,
    name === 'path' ? text : id,
  ]);
  return {
    method: call.method,
    url: call.path.replace(PATH_PARAM, ':$1'),
    schema: {
      summary: call.summary,
      params: record(Object.fromEntries(params)),
      ...(call.list && { querystring: paging }),
      ...(call.json && { body: call.json }),
      ...formBody(call.form),
      response: { ...successOf(call), ...errorResponses(errorsOf(call)) },
    },
  };
}

/** The one event route, as a webhook for each type of event. */
async function describeEvents() {
  const route = (await listRoutes()).find(
    candidate => credentialOf(candidate) === 'signature',
  );
  const { method, schema } = toOperation(route);
  const { paths } = await describeApi(
    { components },
    Object.entries(allEvents).map(([type, { summary, data }]) => ({
      method,
      url: `/${type}`,
      schema: {
        summary,
        description: `Send it to ${route.url} on the Lampejo server.`,
        security: schema.security,
        body: record({ ...schema.body.properties, type: oneOf([type]), data }),
        response: schema.response,
      },
    })),
  );
  return Object.fromEntries(
    Object.keys(allEvents).map(type => [type, paths[`/${type}`]]),
  );
}

export async function describeProviderApi() {
  const document = await describeApi(
    {
      info: {
        title: 'Lampejo provider API',
        description:
          "What a provider's platform offers at its apiBase, and the events that it sends.",
        version: '1',
      },
      security: [{ apiToken: [] }],
      components,
    },
    allCalls.map(callToOperation),
  );
  return { ...document, webhooks: await describeEvents() };
}
