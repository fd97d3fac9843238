import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

const MANIFEST_FILE_NAME = 'manifest.json';
const HASH_LENGTH = 12;

function sortKeys(value) {
  const entries = Object.entries(value).sort(([left], [right]) =>
    left < right ? -1 : 1,
  );
  return Object.fromEntries(entries);
}

function replaceWithSortedKeys(key, value) {
  const isPlainObject =
    value !== null && typeof value === 'object' && !Array.isArray(value);
  return isPlainObject ? sortKeys(value) : value;
}

/** Returns a short hash of `descriptor` that does not depend on key order. */
export function hashDescriptor(descriptor) {
  const json = JSON.stringify(descriptor, replaceWithSortedKeys);
  return createHash('sha256').update(json).digest('hex').slice(0, HASH_LENGTH);
}

/** Returns the descriptor hash by image id for `outputDirectory`, or an empty object before the first render. */
export async function readManifest(outputDirectory) {
  const manifestPath = path.join(outputDirectory, MANIFEST_FILE_NAME);
  return existsSync(manifestPath)
    ? JSON.parse(await readFile(manifestPath, 'utf8'))
    : {};
}

async function writeManifest(outputDirectory, manifest) {
  const manifestPath = path.join(outputDirectory, MANIFEST_FILE_NAME);
  const temporaryPath = `${manifestPath}.tmp`;
  await writeFile(
    temporaryPath,
    `${JSON.stringify(sortKeys(manifest), null, 2)}\n`,
  );
  await rename(temporaryPath, manifestPath);
}

/**
 * Writes `<id>.webp` to `outputDirectory` for each job whose image is missing or whose descriptor changed.
 * `renderImage(descriptor)` resolves to a WebP buffer. The manifest is saved after each image, so an interrupted run
 * resumes. Resolves to the ids that were rendered.
 */
export async function renderChangedImages({
  outputDirectory,
  jobs,
  renderImage,
}) {
  const manifest = await readManifest(outputDirectory);
  const renderedIds = [];
  for (const {id, descriptor} of jobs) {
    const imagePath = path.join(outputDirectory, `${id}.webp`);
    const hash = hashDescriptor(descriptor);
    if (manifest[id] !== hash || !existsSync(imagePath)) {
      await mkdir(path.dirname(imagePath), {recursive: true});
      await writeFile(imagePath, await renderImage(descriptor));
      manifest[id] = hash;
      await writeManifest(outputDirectory, manifest);
      renderedIds.push(id);
    }
  }
  return renderedIds;
}
