import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import {
  elements,
  permissionsAsked,
  permissionsRemoved,
  readLibraryManifests,
  readXml,
} from './support/android-manifests.mjs';
import { prebuiltCores } from './support/prebuilt-cores.mjs';
import { captures, fromRoot, readJson, readText } from './support/project.mjs';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

const ALLOWED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

describe('the Android manifest', () => {
  const manifest = readXml(MANIFEST);
  const [application] = elements(manifest, 'application');
  const setting = name => application.getAttribute(`android:${name}`);

  it('keeps only the allowed permissions once the libraries are merged in', async () => {
    const manifests = [manifest, ...(await readLibraryManifests())];
    const asked = new Set([
      ...manifests.flatMap(permissionsAsked),
      ...prebuiltCores.flatMap(core => core.permissions),
    ]);
    const removed = permissionsRemoved(manifest);

    const surviving = [...asked].filter(name => !removed.includes(name));
    assert.deepEqual(surviving.sort(), ALLOWED_PERMISSIONS);
  });

  for (const { name, version, source } of prebuiltCores) {
    it(`is checked against the installed version of ${name}`, () => {
      assert.equal(
        readJson(`node_modules/${name}/package.json`).version,
        version,
        `Update prebuilt-cores.mjs from the manifest in ${source}.`,
      );
    });
  }

  it('leaves cleartext to the build type, with nothing to override it', () => {
    assert.equal(setting('usesCleartextTraffic'), '${usesCleartextTraffic}');
    assert.equal(setting('networkSecurityConfig'), null);
  });

  it('keeps saved data out of backups and transfers', () => {
    assert.equal(setting('allowBackup'), 'false');

    const rules = readXml(
      `${RESOURCES}/${setting('dataExtractionRules').slice(1)}.xml`,
    );
    for (const route of ['cloud-backup', 'device-transfer']) {
      const [section] = elements(rules, route);
      assert.deepEqual(
        elements(section, 'exclude').map(rule => rule.getAttribute('domain')),
        ['root', 'file', 'database', 'sharedpref', 'external'],
      );
    }
  });
});

describe('the Android resources', () => {
  const files = readdirSync(fromRoot(RESOURCES), { recursive: true })
    .filter(file => path.extname(file))
    .map(file => path.join(RESOURCES, file));

  const defined = files.flatMap(file => {
    const [kind] = path.basename(path.dirname(file)).split('-');
    return kind === 'values'
      ? elements(readXml(file), '*').map(
          value => `${value.tagName}/${value.getAttribute('name')}`,
        )
      : `${kind}/${path.parse(file).name}`;
  });

  it('include every one that the manifest or another resource names', () => {
    const named = [MANIFEST, ...files.filter(file => file.endsWith('.xml'))]
      .map(file => readXml(file).toString())
      .flatMap(xml => captures(xml, /@(\w+\/[\w.]+)/g));

    assert.ok(named.includes('mipmap/ic_launcher'));
    assert.deepEqual(
      named.filter(name => !defined.includes(name)),
      [],
    );
  });

  it('include the icon that notifications ask for by name', () => {
    assert.ok(defined.includes('drawable/ic_notification'));
  });
});

describe('the Android build script', () => {
  const script = readText('android/app/build.gradle');

  it("carries the app's id and the version in package.json", () => {
    assert.deepEqual(captures(script, /applicationId "(.+)"/g), [
      'br.app.lampejo',
    ]);
    assert.deepEqual(captures(script, /versionName "(.+)"/g), [
      readJson('package.json').version,
    ]);
  });

  it('lends the debug key to no other build type', () => {
    assert.doesNotMatch(script, /signingConfig\b.*debug/);
  });
});
