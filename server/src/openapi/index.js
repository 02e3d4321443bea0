import { describeAppApi } from './app-api.js';
import { describeProviderApi } from './provider-api.js';

const inDocs = name =>
  new URL(`../../../docs/openapi/${name}`, import.meta.url);

/** Each committed OpenAPI file, and what describes it from the schemas in use. */
export const OPENAPI_FILES = [
  { file: inDocs('app.json'), describe: describeAppApi },
  { file: inDocs('provider.json'), describe: describeProviderApi },
];
