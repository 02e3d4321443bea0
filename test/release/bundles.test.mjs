import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { hermesc, machine } from './support/hermesc.mjs';
import {
  fromRoot,
  readJson,
  readText,
  run,
  runReactNative,
} from './support/project.mjs';

const API_URL = 'https://api.example.com';
const MAX_MEGABYTES = 4.5;
const NEVER_SHIPPED = ['bench', 'dev', 'e2e', 'server', 'test'];

const output = mkdtempSync(path.join(tmpdir(), 'lampejo-bundles-'));
after(() => rmSync(output, { recursive: true }));

const megabytes = file => statSync(file).size / 1e6;

const buildRelease = ({ platform, apiUrl, bundle }) =>
  runReactNative(
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      `--platform=${platform}`,
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    ],
    { LAMPEJO_API_URL: apiUrl },
  );

for (const platform of ['android', 'ios']) {
  describe(`the release bundle for ${platform}`, () => {
    const bundle = path.join(output, `${platform}.js`);
    before(() => buildRelease({ platform, apiUrl: API_URL, bundle }));

    it(`is under ${MAX_MEGABYTES} MB`, t => {
      t.diagnostic(`${megabytes(bundle).toFixed(2)} MB of JavaScript`);
      assert.ok(megabytes(bundle) < MAX_MEGABYTES);
    });

    it("holds the given address, and not the development server's", () => {
      const code = readText(bundle);
      assert.ok(code.includes(API_URL));
      assert.ok(!code.includes('localhost:3000'));
    });

    it('holds nothing of the tooling or the server', () => {
      const { sources } = readJson(`${bundle}.map`);
      const filesIn = folder =>
        sources.filter(file => file.startsWith(fromRoot(folder) + path.sep));

      assert.notEqual(filesIn('src').length, 0);
      assert.deepEqual(NEVER_SHIPPED.flatMap(filesIn), []);
    });

    const skip = !hermesc && `hermes-compiler has no binary for ${machine}`;
    it('compiles to Hermes bytecode', { skip }, async t => {
      const bytecode = `${bundle}.hbc`;
      await run(hermesc, [
        '-emit-binary',
        '-O',
        '-w',
        '-out',
        bytecode,
        bundle,
      ]);

      t.diagnostic(`${megabytes(bytecode).toFixed(2)} MB of bytecode`);
      assert.ok(megabytes(bytecode) > 0);
    });
  });
}

describe('a release bundle fails to build', () => {
  const addresses = {
    'without an address': undefined,
    'with an http address': 'http://api.example.com',
    'with an address that lacks a host': 'https://',
  };

  for (const [situation, apiUrl] of Object.entries(addresses)) {
    it(situation, async () => {
      const bundle = path.join(output, 'refused.js');

      await assert.rejects(
        buildRelease({ platform: 'android', apiUrl, bundle }),
        { stderr: /needs LAMPEJO_API_URL set to an https address/ },
      );
      assert.equal(existsSync(bundle), false);
    });
  }
});
