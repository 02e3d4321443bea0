import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { test } from 'node:test';

const IMPORT = /\b(?:from|import) ?\(?'([^']+)'/g;
const PACKAGE_NAME = /^(@[^/]+\/)?[^/]+/;

// The workspaces share one node_modules, so an unlisted import would fail only once deployed.
for (const [workspace, entries] of [
  ['server', ['cli.js']],
  ['domain', []],
]) {
  test(`${workspace}/ imports only its own source and what its package.json lists`, () => {
    const at = path =>
      new URL(`../../../${workspace}/${path}`, import.meta.url);
    const { dependencies } = JSON.parse(readFileSync(at('package.json')));
    const imports = readdirSync(at('src'), { recursive: true })
      .filter(path => path.endsWith('.js'))
      .map(path => `src/${path}`)
      .concat(entries)
      .flatMap(file =>
        [...readFileSync(at(file), 'utf8').matchAll(IMPORT)].map(
          ([, name]) => ({ file, name }),
        ),
      );
    const isAllowed = ({ file, name }) =>
      name.startsWith('.')
        ? new URL(name, at(file)).href.startsWith(at('src/').href)
        : isBuiltin(name) || PACKAGE_NAME.exec(name)[0] in dependencies;

    assert.ok(imports.length > 0);
    assert.deepEqual(
      imports.filter(found => !isAllowed(found)),
      [],
    );
  });
}
