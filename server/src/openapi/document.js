import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { count, text } from '../schema.js';

export const bearer = description => ({
  type: 'http',
  scheme: 'bearer',
  description,
});

const errorShape = {
  $id: 'Error',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: text,
    message: text,
    fields: {
      type: 'object',
      additionalProperties: text,
      description: 'What is wrong with each field',
    },
    attemptsLeft: count,
    retryAfterSeconds: count,
    fileName: { ...text, description: 'The attachment that was refused' },
    reason: { ...text, description: 'Why that attachment was refused' },
  },
};

/** A response for each status among `[status, meaning]` pairs. */
export function errorResponses(errors) {
  const meanings = status =>
    errors.filter(([other]) => other === status).map(([, meaning]) => meaning);
  return Object.fromEntries(
    errors.map(([status]) => [
      status,
      { description: meanings(status).join('\n\n'), $ref: 'Error#' },
    ]),
  );
}

/** A JSON replacer from Ajv's dialect to OpenAPI 3.1's. */
function toStandardSchema(key, value) {
  if (!value?.nullable && !value?.canonicalTime) {
    return value;
  }
  const { nullable, canonicalTime, ...schema } = value;
  return nullable ? { ...schema, type: [schema.type, 'null'] } : schema;
}

/** An OpenAPI document for `operations`, each a Fastify route without its handler. */
export async function describeApi(openapi, operations) {
  const app = Fastify({ exposeHeadRoutes: false });
  // Nothing is served, so no schema needs compiling.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  app.addSchema(errorShape);
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', ...openapi },
    refResolver: { buildLocalReference: schema => schema.$id },
  });
  operations.forEach(operation => app.route({ ...operation, handler() {} }));
  await app.ready();
  return JSON.parse(JSON.stringify(app.swagger(), toStandardSchema));
}

/** The part of a route's schema for a multipart `form`, if there is one. */
export const formBody = form =>
  form && { body: form, consumes: ['multipart/form-data'] };
