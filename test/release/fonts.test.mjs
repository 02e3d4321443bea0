import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { openSync as openFont } from 'fontkit';
import { captures, fromRoot, readPlist, readText } from './support/project.mjs';
import { fileNamesInPhase, referencedFiles } from './support/xcode-project.mjs';

const TEXT_FONTS = 'src/assets/fonts';
const ICON_FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const ICON_FAMILY = 'MaterialDesignIcons';

const textFamilies = captures(
  readText('src/constants/typography.js'),
  /'([A-Z]\w+-[A-Z]\w+)'/g,
);

// Android finds a family by its file's name, and iOS by the PostScript name inside it.
const postScriptName = (folder, family) =>
  openFont(fromRoot(folder, `${family}.ttf`)).postscriptName;

describe('the fonts', () => {
  for (const family of textFamilies) {
    it(`${family} has that name on both platforms`, () => {
      assert.equal(postScriptName(TEXT_FONTS, family), family);
    });

    it(`${family} is copied into the iOS app`, () => {
      const file = `${family}.ttf`;
      assert.ok(referencedFiles.includes(fromRoot(TEXT_FONTS, file)));
      assert.ok(fileNamesInPhase('Resources').includes(file));
    });
  }

  it(`${ICON_FAMILY} comes with its package, under that name`, () => {
    assert.equal(postScriptName(ICON_FONTS, ICON_FAMILY), ICON_FAMILY);
  });

  it('are exactly those that Info.plist registers', () => {
    assert.deepEqual(
      readPlist('ios/Lampejo/Info.plist').UIAppFonts.sort(),
      [ICON_FAMILY, ...textFamilies].map(family => `${family}.ttf`).sort(),
    );
  });

  it('are in the folder that Gradle copies from', () => {
    const copied = captures(
      readText('android/app/build.gradle'),
      /from\("\$rootDir\/(.+)"\)/g,
    ).map(folder => fromRoot('android', folder));

    assert.ok(copied.includes(fromRoot(TEXT_FONTS)));
  });
});
