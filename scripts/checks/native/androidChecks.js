import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {
  APP_NAMES,
  APPLICATION_ID,
  FONT_DIRECTORY,
  listFontNames,
  parseXml,
  readJson,
  readText,
  readXml,
} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/nafha/diary`;
const BUILD_GRADLE = 'android/app/build.gradle';

const INTERNET = 'android.permission.INTERNET';
const VIBRATE = 'android.permission.VIBRATE';
const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function readAppManifest(sourceSet) {
  return readXml(
    `${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`,
    'manifest',
  );
}

function readLibraryManifests(androidModules) {
  return androidModules
    .flatMap(({sourceDirectories}) => sourceDirectories)
    .map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(manifestPath => fs.existsSync(manifestPath))
    .map(manifestPath => readXml(manifestPath, 'manifest'));
}

function readApplication() {
  return readAppManifest('main').application[0];
}

function getPermissions(manifest) {
  return manifest['uses-permission'] ?? [];
}

/** Applies the manifest merger's rule for permissions: their union, less `tools:node="remove"`. */
function mergePermissionNames(manifests) {
  const permissions = manifests.flatMap(getPermissions);
  const names = new Set(permissions.map(element => element['android:name']));
  permissions
    .filter(element => element['tools:node'] === 'remove')
    .forEach(element => names.delete(element['android:name']));
  return [...names].sort();
}

function readAppName(valuesDirectory) {
  const {string: strings} = readXml(
    `${RESOURCE_DIRECTORY}/${valuesDirectory}/strings.xml`,
    'resources',
  );
  return strings.find(({name}) => name === 'app_name')['#text'];
}

function listXmlPaths() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(relativePath => relativePath.endsWith('.xml'))
    .map(relativePath => path.join(SOURCE_DIRECTORY, relativePath));
}

/** Returns references such as '@color/brand' for all resource files and values. */
function listDefinedResources() {
  return fs.readdirSync(RESOURCE_DIRECTORY).flatMap(directoryName => {
    const [type] = directoryName.split('-');
    const directory = path.join(RESOURCE_DIRECTORY, directoryName);
    return fs.readdirSync(directory).flatMap(fileName => {
      if (type !== 'values') {
        return `@${type}/${path.parse(fileName).name}`;
      }
      const xml = readText(path.join(directory, fileName));
      return [...xml.matchAll(/<(\w+) name="(\w+)"/g)].map(
        ([, valueType, name]) => `@${valueType}/${name}`,
      );
    });
  });
}

export const androidChecks = {
  'the release app has only the vibration and legacy storage permissions': ({
    androidModules,
  }) => {
    const manifests = [
      readAppManifest('release'),
      readAppManifest('main'),
      ...readLibraryManifests(androidModules),
    ];
    assert.deepEqual(mergePermissionNames(manifests), [VIBRATE, WRITE_STORAGE]);
  },

  'the storage permission ends at API level 28': () => {
    const permission = getPermissions(readAppManifest('main')).find(
      element => element['android:name'] === WRITE_STORAGE,
    );
    assert.equal(permission['android:maxSdkVersion'], '28');
    assert.equal(permission['tools:replace'], 'android:maxSdkVersion');
  },

  'debug builds can reach Metro': () => {
    for (const sourceSet of ['debug', 'debugOptimized']) {
      const names = mergePermissionNames([readAppManifest(sourceSet)]);
      assert.ok(names.includes(INTERNET), `${sourceSet} lacks ${INTERNET}`);
    }
  },

  'cloud backup and device transfer exclude all data': () => {
    const application = readApplication();
    assert.equal(application['android:allowBackup'], 'false');
    assert.equal(
      application['android:dataExtractionRules'],
      '@xml/data_extraction_rules',
    );
    const rules = readXml(
      `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
      'data-extraction-rules',
    );
    for (const section of ['cloud-backup', 'device-transfer']) {
      assert.deepEqual(
        rules[section][0].exclude,
        BACKUP_DOMAINS.map(domain => ({domain, path: '.'})),
      );
    }
  },

  'the manifest has no intent query, URL scheme or update metadata': () =>
    assert.doesNotMatch(
      readText(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`),
      /<queries|android:scheme|expo\.modules\.updates/,
    ),

  'the activity is portrait': () =>
    assert.equal(
      readApplication().activity[0]['android:screenOrientation'],
      'portrait',
    ),

  'the app name is localized': () =>
    assert.deepEqual(
      {en: readAppName('values'), ar: readAppName('values-ar')},
      APP_NAMES,
    ),

  'every XML file is well-formed': () => listXmlPaths().forEach(parseXml),

  'every resource reference resolves': () => {
    const definedResources = listDefinedResources();
    const unresolvedReferences = listXmlPaths()
      .flatMap(xmlPath => readText(xmlPath).match(/@\w+\/\w+/g) ?? [])
      .filter(reference => !reference.includes('/abc_')) // AppCompat's resources
      .filter(reference => !definedResources.includes(reference));
    assert.deepEqual(unresolvedReferences, []);
  },

  'the application id and version match the package': () => {
    const gradle = readText(BUILD_GRADLE);
    assert.equal(gradle.match(/applicationId "(.+)"/)[1], APPLICATION_ID);
    assert.equal(
      gradle.match(/versionName "(.+)"/)[1],
      readJson('package.json').version,
    );
  },

  'release signing reads the environment and never the debug key': () => {
    const gradle = readText(BUILD_GRADLE);
    assert.match(gradle, /signingConfig signingConfigs\.release/);
    assert.doesNotMatch(gradle, /signingConfigs\.debug|debug\.keystore/);
    for (const property of ['storePassword', 'keyAlias', 'keyPassword']) {
      assert.match(gradle, new RegExp(`${property} System\\.getenv\\(`));
    }
  },

  'Hermes, the new architecture and edge-to-edge are enabled': () => {
    const properties = readText('android/gradle.properties');
    for (const name of ['hermes', 'newArch', 'edgeToEdge']) {
      assert.match(properties, new RegExp(`^${name}Enabled=true$`, 'm'));
    }
  },

  'the WebP decoder is a dependency': () =>
    assert.match(readText(BUILD_GRADLE), /fresco:webpsupport/),

  'automatic RTL is disabled before React Native loads': () => {
    assert.equal(readApplication()['android:supportsRtl'], 'true');
    const source = readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`);
    assert.match(source, /disableAutomaticRtl\(\)\s+loadReactNative/);
    for (const method of ['allowRTL', 'forceRTL', 'swapLeftAndRightInRTL']) {
      assert.match(source, new RegExp(`${method}\\(this, false\\)`));
    }
  },

  'the fragment factory is set before the activity is restored': () =>
    assert.match(
      readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`),
      /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    ),

  'the linked fonts equal assets/fonts': () => {
    const linkedDirectory = `${SOURCE_DIRECTORY}/main/assets/fonts`;
    assert.deepEqual(listFontNames(linkedDirectory), listFontNames());
    for (const fontName of listFontNames()) {
      assert.ok(
        fs
          .readFileSync(`${linkedDirectory}/${fontName}`)
          .equals(fs.readFileSync(`${FONT_DIRECTORY}/${fontName}`)),
        `${linkedDirectory}/${fontName} differs from its source`,
      );
    }
  },
};
