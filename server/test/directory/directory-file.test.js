import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { directoryFor } from '../../../dev/fixtures/providers.js';
import { checkEntries } from '../../src/directory/check-entries.js';
import { readDirectoryFile } from '../../src/directory/directory-file.js';
import { scratchFolder } from '../processes.js';

const [first, second] = directoryFor('https://provider.example');

test('a bad entry is named by provider and field', () => {
  const speedTest = changes => ({
    speedTest: { ...second.speedTest, ...changes },
  });
  for (const [changes, fault] of [
    [{ apiToken: undefined }, /"vale-net": apiToken is required/],
    [{ apiToken: 'Bearer abc' }, /apiToken must be the token alone/],
    [{ enable: false }, /enable is not a known field/],
    [{ enabled: 'false' }, /enabled must be boolean/],
    [{ name: 'Vale\0Net' }, /name must be one line/],
    [{ providerId: undefined }, /entry 2: providerId is required/],
    [
      { providerId: first.providerId },
      /"serra-azul": providerId is a duplicate/,
    ],
    [{ apiBase: 'provider.example/api' }, /apiBase must be a whole https URL/],
    [{ apiBase: 'http://127.0.0.1.example' }, /apiBase must be https/],
    [
      { apiBase: 'https://provider.example/?key=1' },
      /apiBase must not have a query/,
    ],
    [
      { logoUrl: 'https://me:secret@provider.example' },
      /logoUrl must not hold a user name/,
    ],
    [{ webhookSecret: 'whsec_not base64' }, /webhookSecret must be whsec_/],
    [
      speedTest({ downloadUrl: 'https://provider.example' }),
      /downloadUrl must hold {bytes}/,
    ],
    [speedTest({ uploadURL: '' }), /speedTest.uploadURL is not a known field/],
  ]) {
    assert.throws(
      () => checkEntries([first, { ...second, ...changes }]),
      fault,
    );
  }
  assert.throws(
    () => checkEntries([null]),
    /entry 1: the entry must be object/,
  );
  assert.throws(() => checkEntries(first), /must hold a JSON array/);
  checkEntries(directoryFor('http://[::1]:3001'));
});

test('a file is read as editors save it, and an error never quotes it', async t => {
  const file = join(await scratchFolder(t), 'providers.json');
  const read = content =>
    writeFile(file, content).then(() => readDirectoryFile(file));

  await assert.rejects(readDirectoryFile(file), /providers.json was not found/);
  assert.deepEqual(await read('\uFEFF[\r\n" pasted "]'), ['pasted']);
  await assert.rejects(
    read(Buffer.from('["Comunicações"]', 'latin1')),
    /not UTF-8/,
  );
  await assert.rejects(
    read('[{\n"a": 1\n"b": 2}]'),
    /not valid JSON.* on line 3/,
  );
  await assert.rejects(
    read('[{"apiToken": "secret"},]'),
    /Unexpected token '\]'\.$/,
  );
});
