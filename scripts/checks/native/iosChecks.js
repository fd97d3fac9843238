import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import sharp from 'sharp';
import {
  APP_NAMES,
  APPLICATION_ID,
  FONT_DIRECTORY,
  listFontNames,
  readJson,
  readText,
} from './projectFiles';
import {readXcodeProject} from './xcodeProject';

const APP_DIRECTORY = 'ios/Nafha';
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const PRIVACY_MANIFEST = `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`;
const DEPLOYMENT_TARGET = '16.4';
const PERMISSION_KEYS = [
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readInfoPlist() {
  return plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
}

function getStringsPath(language) {
  return `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
}

function readLocalizedStrings(language) {
  const matches = readText(getStringsPath(language)).matchAll(
    /^"(\w+)" = "(.+)";$/gm,
  );
  return Object.fromEntries([...matches].map(([, key, text]) => [key, text]));
}

function assertSetting(name, expectedValue) {
  const values = new Set(readXcodeProject().getSettingValues(name));
  assert.deepEqual([...values], [expectedValue]);
}

export const iosChecks = {
  'the bundle id and version match the package': () => {
    assertSetting('PRODUCT_BUNDLE_IDENTIFIER', APPLICATION_ID);
    assertSetting('MARKETING_VERSION', readJson('package.json').version);
  },

  'the project and the Podfile share a deployment target': () => {
    assertSetting('IPHONEOS_DEPLOYMENT_TARGET', DEPLOYMENT_TARGET);
    assert.equal(
      readText('ios/Podfile').match(/deployment_target = '(.+)'/)[1],
      DEPLOYMENT_TARGET,
    );
  },

  'the target copies its fonts, translations, images and privacy manifest':
    () => {
      const expectedPaths = [
        ...listFontNames().map(fontName => `${FONT_DIRECTORY}/${fontName}`),
        ...Object.keys(APP_NAMES).map(getStringsPath),
        ASSET_DIRECTORY,
        PRIVACY_MANIFEST,
      ];
      assert.deepEqual(
        readXcodeProject().resourcePaths.sort(),
        expectedPaths.sort(),
      );
    },

  'Info.plist registers every font': () =>
    assert.deepEqual(readInfoPlist().UIAppFonts, listFontNames()),

  'the only permissions are for saving photos': () =>
    assert.deepEqual(
      Object.keys(readInfoPlist()).filter(key =>
        key.endsWith('UsageDescription'),
      ),
      PERMISSION_KEYS,
    ),

  'the app name and permission text are localized': () => {
    for (const [language, appName] of Object.entries(APP_NAMES)) {
      const {CFBundleDisplayName, ...permissionTexts} =
        readLocalizedStrings(language);
      assert.equal(CFBundleDisplayName, appName);
      assert.deepEqual(Object.keys(permissionTexts), PERMISSION_KEYS);
    }
  },

  'Info.plist has no URL scheme, file sharing or background mode': () =>
    assert.doesNotMatch(
      Object.keys(readInfoPlist()).join(),
      /CFBundleURLTypes|QueriesSchemes|UIFileSharingEnabled|UIBackgroundModes/,
    ),

  'settings are excluded from iCloud backup': () =>
    assert.equal(readInfoPlist().RCTAsyncStorageExcludeFromBackup, true),

  'the app is portrait': () =>
    assert.deepEqual(readInfoPlist().UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]),

  'the app follows the system color scheme': () =>
    assert.equal(readInfoPlist().UIUserInterfaceStyle, 'Automatic'),

  'the privacy manifest declares no tracking and no collected data': () => {
    const manifest = plist.parse(readText(PRIVACY_MANIFEST));
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  },

  "the launch screen's color and images exist": () => {
    const {UIColorName, UIImageName} = readInfoPlist().UILaunchScreen;
    const imageDirectory = `${ASSET_DIRECTORY}/${UIImageName}.imageset`;
    const {images} = readJson(`${imageDirectory}/Contents.json`);
    const expectedPaths = [
      `${ASSET_DIRECTORY}/${UIColorName}.colorset/Contents.json`,
      ...images.map(({filename}) => path.join(imageDirectory, filename)),
    ];
    assert.deepEqual(expectedPaths.filter(fs.existsSync), expectedPaths);
  },

  'the app icon is 1024 pixels square with no alpha channel': async () => {
    const {width, height, hasAlpha} = await sharp(
      `${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    ).metadata();
    assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
  },

  'automatic RTL is disabled before React Native starts': () => {
    const source = readText(`${APP_DIRECTORY}/AppDelegate.swift`);
    assert.match(source, /-> Bool {\s+disableAutomaticRtl\(\)/);
    assert.match(source, /allowRTL\(false\)/);
    assert.match(source, /forceRTL\(false\)/);
    assert.match(source, /swapLeftAndRight\(inRTL: false\)/);
  },
};
