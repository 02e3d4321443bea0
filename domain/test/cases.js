import { readFileSync } from 'node:fs';

export const casesFor = name =>
  JSON.parse(readFileSync(new URL(`cases/${name}.json`, import.meta.url)));
