import { ajv, createAjv } from '../validation.js';

// Paths, queries and headers arrive as text, so only they are converted.
const converting = createAjv({ coerceTypes: true, useDefaults: true });

export const compileValidator = ({ schema, httpPart }) =>
  (httpPart === 'body' ? ajv : converting).compile(schema);
