import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { fromRoot, readJson, readPlist } from './support/project.mjs';
import {
  definedIds,
  fileNamesInPhase,
  mentionedIds,
  referencedFiles,
  settingValues,
} from './support/xcode-project.mjs';

describe('Info.plist', () => {
  const info = readPlist('ios/Lampejo/Info.plist');

  it('asks only for the camera and photos, and says why in Portuguese', () => {
    const keys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );

    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of keys) {
      assert.match(info[key], /^O Lampejo .+ para .+\.$/);
    }
    assert.equal(info.CFBundleDevelopmentRegion, 'pt-BR');
  });

  it('allows no cleartext beyond the local network', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('runs in the background only to refresh', () => {
    assert.deepEqual(info.UIBackgroundModes, ['fetch']);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
      'com.transistorsoft.fetch',
    ]);
  });

  it('stays upright on a phone', () => {
    assert.deepEqual(info.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
  });

  it('names a scene delegate that the project compiles', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, className] = scene.UISceneDelegateClassName.split('.');

    assert.ok(fileNamesInPhase('Sources').includes(`${className}.swift`));
  });
});

describe('the privacy manifest', () => {
  const privacy = readPlist('ios/Lampejo/PrivacyInfo.xcprivacy');

  it('ships in the app', () => {
    assert.ok(fileNamesInPhase('Resources').includes('PrivacyInfo.xcprivacy'));
  });

  it('declares data that serves the app alone, and no tracking', () => {
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.notEqual(privacy.NSPrivacyCollectedDataTypes.length, 0);
    for (const data of privacy.NSPrivacyCollectedDataTypes) {
      assert.equal(data.NSPrivacyCollectedDataTypeTracking, false);
      assert.deepEqual(data.NSPrivacyCollectedDataTypePurposes, [
        'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      ]);
    }
  });
});

describe('the Xcode project', () => {
  it("carries the app's id and the version in package.json", () => {
    assert.deepEqual(settingValues('PRODUCT_BUNDLE_IDENTIFIER'), [
      'br.app.lampejo',
    ]);
    assert.deepEqual(settingValues('MARKETING_VERSION'), [
      readJson('package.json').version,
    ]);
  });

  it('defines every object that it mentions', () => {
    assert.notEqual(definedIds.length, 0);
    assert.deepEqual(mentionedIds.toSorted(), definedIds.toSorted());
  });

  it('refers only to files that exist', () => {
    assert.ok(referencedFiles.includes(fromRoot('ios/Lampejo/Info.plist')));
    assert.deepEqual(
      referencedFiles.filter(file => !existsSync(file)),
      [],
    );
  });

  it('has an icon of 1024 pixels without alpha, as the App Store requires', async () => {
    const folder = 'ios/Lampejo/Images.xcassets/AppIcon.appiconset';
    const [{ filename }] = readJson(`${folder}/Contents.json`).images;
    const icon = await sharp(fromRoot(folder, filename)).metadata();

    assert.deepEqual([icon.width, icon.height], [1024, 1024]);
    assert.equal(icon.hasAlpha, false);
  });
});
