import Ajv from 'ajv';
import addFormats from 'ajv-formats';

/** Rewrites the valid times that `Date` cannot read: a leap second, "-03", a space for the "T". */
const toCanonicalTime = time =>
  time
    .toUpperCase()
    .replace(/\s/, 'T')
    .replace(':60', ':59')
    .replace(
      /([+-]\d\d)(\d\d)?$/,
      (offset, hours, minutes = '00') => `${hours}:${minutes}`,
    );

const canonicalTime = {
  keyword: 'canonicalTime',
  type: 'string',
  schema: false,
  modifying: true,
  valid: true,
  validate(time, { parentData, parentDataProperty }) {
    parentData[parentDataProperty] = toCanonicalTime(time);
  },
};

export const createAjv = options =>
  addFormats(
    new Ajv({ allowUnionTypes: true, keywords: [canonicalTime], ...options }),
  );

/** Validates JSON as it is. Unlike Fastify's default, it never turns one type into another. */
export const ajv = createAjv();
const thorough = createAjv({ allErrors: true });

function describeFault({ keyword, params, message }) {
  switch (keyword) {
    case 'required':
      return 'is required';
    case 'additionalProperties':
      return 'is not a known field';
    case 'enum':
      return `must be one of ${[...new Set(params.allowedValues.map(String))].join(', ')}`;
    default:
      return message;
  }
}

const pathOf = ({ instancePath, params }) =>
  [
    ...instancePath.split('/'),
    params.missingProperty ?? params.additionalProperty,
  ]
    .filter(Boolean)
    .join('.');

/** Ajv's errors as `{'path.to.field': 'what is wrong'}`. */
export const faultyFields = (errors, whole = 'body') =>
  Object.fromEntries(
    errors.map(error => [pathOf(error) || whole, describeFault(error)]),
  );

/** Every faulty field of a value, or null when it has none. */
export const allFaults = (schema, value, whole) =>
  thorough.validate(schema, value)
    ? null
    : faultyFields(thorough.errors, whole);

/** The first thing wrong with a value, in words that never quote it, or null. */
export function firstFault(schema, value, whole) {
  if (ajv.validate(schema, value)) {
    return null;
  }
  return Object.entries(faultyFields(ajv.errors, whole))[0].join(' ');
}
