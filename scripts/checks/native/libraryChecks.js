import assert from 'node:assert/strict';
import fs from 'node:fs';
import {runNodeScript} from '../commands';
import {readJson, readText} from './projectFiles';

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const CODEGEN_DIRECTORY = 'build/codegen';
const CAMERA_ROLL_SOURCE =
  'node_modules/@react-native-camera-roll/camera-roll/ios/RNCCameraRoll.mm';

function listNativeDependencies() {
  return Object.keys(readJson('package.json').dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs.existsSync(`node_modules/${name}/android/build.gradle`),
  );
}

function assertAllLinked(linkedModules) {
  const linkedNames = linkedModules.map(({name}) => name);
  assert.deepEqual(
    listNativeDependencies().filter(name => !linkedNames.includes(name)),
    [],
  );
}

async function assertCodegenOutput() {
  fs.rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  await runNodeScript(CODEGEN_SCRIPT, [
    ...['--path', '.'],
    ...['--targetPlatform', 'all'],
    ...['--outputPath', CODEGEN_DIRECTORY],
  ]);
  const generatedPaths = fs
    .readdirSync(CODEGEN_DIRECTORY, {recursive: true})
    .join('\n');
  const libraryNames = listNativeDependencies()
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(Boolean)
    .map(({name}) => name);
  assert.deepEqual(
    libraryNames.filter(name => !generatedPaths.includes(name)),
    [],
  );
}

export const libraryChecks = {
  'autolinking finds every native dependency on Android': ({androidModules}) =>
    assertAllLinked(androidModules),

  'autolinking finds every native dependency on iOS': ({iosModules}) =>
    assertAllLinked(iosModules),

  'codegen generates every library specification': assertCodegenOutput,

  'the camera-roll patch is applied': () =>
    assert.ok(
      !readText(CAMERA_ROLL_SOURCE).includes('[createdAsset firstObject]'),
      `${CAMERA_ROLL_SOURCE} still fetches the saved asset; run npx patch-package`,
    ),
};
