import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { readText, runReactNative } from './project.mjs';

export const readXml = file =>
  new DOMParser().parseFromString(readText(file), 'text/xml');

export const elements = (xml, tag) => Array.from(xml.getElementsByTagName(tag));

const permissionElements = manifest => [
  ...elements(manifest, 'uses-permission'),
  ...elements(manifest, 'uses-permission-sdk-23'),
];
const isRemoval = element => element.getAttribute('tools:node') === 'remove';
const shortName = element =>
  element.getAttribute('android:name').replace(/^android\.permission\./, '');

export const permissionsAsked = manifest =>
  permissionElements(manifest)
    .filter(element => !isRemoval(element))
    .map(shortName);

export const permissionsRemoved = manifest =>
  permissionElements(manifest).filter(isRemoval).map(shortName);

/** The manifests of every library that autolinking adds to the Android build. */
export async function readLibraryManifests() {
  const { stdout } = await runReactNative(['config']);
  return Object.values(JSON.parse(stdout).dependencies)
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .flatMap(sourceDir => {
      const folder = path.join(sourceDir, 'src/main');
      // Some keep a second one, AndroidManifestNew.xml, for newer Gradle plugins.
      return readdirSync(folder)
        .filter(name => /^AndroidManifest.*\.xml$/.test(name))
        .map(name => readXml(path.join(folder, name)));
    });
}
