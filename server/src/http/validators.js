import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { ajv } from '../validation.js';

// Paths, queries and headers arrive as text, so only they are converted.
const converting = addFormats(
  new Ajv({ coerceTypes: true, useDefaults: true }),
);

export const compileValidator = ({ schema, httpPart }) =>
  (httpPart === 'body' ? ajv : converting).compile(schema);
