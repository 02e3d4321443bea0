import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { OPENAPI_FILES } from '../server/src/openapi/index.js';

for (const { file, describe } of OPENAPI_FILES) {
  const json = JSON.stringify(await describe());
  await writeFile(file, await format(json, { parser: 'json' }));
}
