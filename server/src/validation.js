import Ajv from 'ajv';
import addFormats from 'ajv-formats';

/** Validates JSON as it is. Unlike Fastify's default, it never turns one type into another. */
export const ajv = addFormats(new Ajv({ allowUnionTypes: true }));

/** Ajv's errors as `{'path.to.field': 'what is wrong'}`. */
export function faultyFields(errors, whole = 'body') {
  return Object.fromEntries(
    errors.map(({ instancePath, params: { missingProperty }, message }) => [
      [...instancePath.split('/'), missingProperty].filter(Boolean).join('.') ||
        whole,
      missingProperty ? 'is required' : message,
    ]),
  );
}

export const describeFaults = (errors, whole) =>
  Object.entries(faultyFields(errors, whole))
    .map(fault => fault.join(' '))
    .join('; ');
