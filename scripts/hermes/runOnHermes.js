import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {transformFileAsync} from '@babel/core';
import {build} from 'esbuild';
import {createPropertyEscapePolyfill} from './propertyEscapes';

const BINARY_DIRECTORY_NAMES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMES_PATH = path.join(
  path.dirname(require.resolve('hermes-engine-cli/package.json')),
  BINARY_DIRECTORY_NAMES[process.platform],
  'hermes',
);

const BABEL_OPTIONS = {
  babelrc: false,
  configFile: false,
  compact: false,
  sourceType: 'unambiguous',
  presets: [
    [
      require.resolve('@react-native/babel-preset'),
      {
        dev: false,
        disableImportExportTransform: true,
        enableBabelRuntime: false,
        // This VM predates classes and block scoping.
        unstable_transformProfile: 'default',
      },
    ],
  ],
};

const babelPlugin = {
  name: 'react-native-babel-preset',
  setup(bundler) {
    bundler.onLoad({filter: /\.[cm]?js$/}, async ({path: filePath}) => ({
      contents: (await transformFileAsync(filePath, BABEL_OPTIONS)).code,
    }));
  },
};

// React Native provides `global` and `console`; the bare VM has only `print`.
const PRELUDE =
  'var global = globalThis, console = globalThis.console || {log: print, info: print, warn: print, error: print};';

/** Calls `callback` with a new temporary directory, and removes it afterwards. */
export async function withTemporaryDirectory(callback) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'nafha-'));
  try {
    return await callback(directory);
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}

/**
 * Bundles `entryFile` with React Native's Babel preset into `outputDirectory`.
 * Returns the paths of the script and of its optimized Hermes bytecode.
 */
export async function compileForHermes(entryFile, outputDirectory) {
  const scriptFile = path.join(outputDirectory, 'bundle.js');
  const bytecodeFile = path.join(outputDirectory, 'bundle.hbc');
  const {outputFiles} = await build({
    entryPoints: [entryFile],
    write: false,
    bundle: true,
    format: 'iife',
    target: 'es2019',
    supported: {arrow: false},
    logLevel: 'error',
    plugins: [babelPlugin],
  });
  const script = outputFiles[0].text;
  const polyfill = createPropertyEscapePolyfill(script);
  fs.writeFileSync(scriptFile, [PRELUDE, polyfill, script].join('\n'));
  execFileSync(HERMES_PATH, [
    ...['-O', '-w', '-emit-binary'],
    ...['-out', bytecodeFile, scriptFile],
  ]);
  return {scriptFile, bytecodeFile};
}

/** Runs Hermes bytecode and returns its output. Throws if the program does. */
export function runBytecode(bytecodeFile) {
  return execFileSync(HERMES_PATH, [bytecodeFile], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs `entryFile` on the Hermes VM and resolves to what it logs. */
export function runOnHermes(entryFile) {
  return withTemporaryDirectory(async directory => {
    const {bytecodeFile} = await compileForHermes(entryFile, directory);
    return runBytecode(bytecodeFile);
  });
}
