import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { OPENAPI_FILES } from '../../src/openapi/index.js';

test('the OpenAPI files are current', async () => {
  for (const { file, describe } of OPENAPI_FILES) {
    assert.deepEqual(
      JSON.parse(await readFile(file)),
      await describe(),
      `${file} is out of date. Run "node dev/write-openapi.js".`,
    );
  }
});
