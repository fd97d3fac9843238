import fs from 'node:fs';
import path from 'node:path';
import {runCommand, runNodeScript} from './commands';

export const PLATFORMS = ['android', 'ios'];

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/**
 * Bundles and compiles the app with the commands of a native release build.
 * Resolves to `{platform, bytecodeByteCount, assetByteCount, modulePaths}`,
 * with `modulePaths` relative to the repository.
 */
export async function buildReleaseBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = path.join(directory, 'index.bundle.map');
  const bytecodePath = path.join(directory, 'index.hbc');
  const assetDirectory = path.join(directory, 'assets');
  fs.rmSync(directory, {recursive: true, force: true});
  fs.mkdirSync(assetDirectory, {recursive: true});

  await runNodeScript('node_modules/expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    // Each further worker repeats Babel's warm-up, and `npm test` already keeps the cores busy.
    ...['--max-workers', '1'],
    ...['--entry-file', path.resolve('index.js')],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', assetDirectory],
  ]);
  await runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      ...['-emit-binary', '-O', '-w', '-output-source-map'],
      ...['-out', bytecodePath],
      bundlePath,
    ],
  );

  return {
    platform,
    bytecodeByteCount: fs.statSync(bytecodePath).size,
    assetByteCount:
      getDirectorySize(assetDirectory) + getDirectorySize('assets/fonts'),
    modulePaths: readModulePaths(sourceMapPath),
  };
}

function getDirectorySize(directory) {
  return fs
    .readdirSync(directory, {recursive: true})
    .map(relativePath => fs.statSync(path.join(directory, relativePath)))
    .filter(stats => stats.isFile())
    .reduce((byteCount, stats) => byteCount + stats.size, 0);
}

function readModulePaths(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source =>
    source.replace(process.cwd(), '').replaceAll('\\', '/').replace(/^\//, ''),
  );
}
