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
const WITH_TWO_BUILDS = [
  '@reduxjs/toolkit',
  'axios',
  'i18next',
  'immer',
  'react-hook-form',
  'react-redux',
  'redux',
  'reselect',
];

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
    let sources;
    const filesIn = folder =>
      sources.filter(file => file.startsWith(fromRoot(folder) + path.sep));

    before(async () => {
      await buildRelease({ platform, apiUrl: API_URL, bundle });
      ({ sources } = readJson(`${bundle}.map`));
    });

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
      assert.notEqual(filesIn('src').length, 0);
      assert.deepEqual(NEVER_SHIPPED.flatMap(filesIn), []);
    });

    it('holds one build of each package that ships two', () => {
      const rtkQuery = filesIn('node_modules/@reduxjs/toolkit/dist/query');

      for (const name of WITH_TWO_BUILDS) {
        const builds = filesIn(`node_modules/${name}`).filter(
          file => !rtkQuery.includes(file),
        );
        assert.equal(builds.length, 1, `${name}: ${builds.join(', ')}`);
      }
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
