// Shorthands for the JSON Schemas that routes, events and provider calls carry.

export const text = { type: 'string' };
export const flag = { type: 'boolean' };
export const integer = { type: 'integer' };
export const count = {
  type: 'integer',
  minimum: 0,
  maximum: Number.MAX_SAFE_INTEGER,
};
export const binary = { type: 'string', format: 'binary' };
export const day = { type: 'string', format: 'date' };
export const instant = {
  type: 'string',
  format: 'date-time',
  canonicalTime: true,
};

// Ids travel in paths and into PostgreSQL: no control characters or lone
// surrogates, and not "." or "..".
export const id = {
  type: 'string',
  minLength: 1,
  maxLength: 200,
  pattern: '^(?!\\.\\.?$)[^\\u0000-\\u001f\\ud800-\\udfff]*$',
};

export const oneOf = values => ({ type: 'string', enum: values });
export const listOf = items => ({ type: 'array', items });

/** May be null or absent. */
export const optional = schema => ({ ...schema, nullable: true });

/** An object that requires every property that is not `optional` and has no default. */
export const record = properties => ({
  type: 'object',
  required: Object.keys(properties).filter(
    name => !properties[name].nullable && !('default' in properties[name]),
  ),
  properties,
});

/** Takes no other property, so that a misspelt one is noticed. */
export const closed = schema => ({ ...schema, additionalProperties: false });

export const noContent = { type: 'null', description: 'Done' };

export const pdfFile = {
  description: 'The PDF',
  content: {
    'application/pdf': { schema: binary },
  },
};

export const anyFile = {
  description: 'The file',
  content: { '*/*': { schema: binary } },
};
