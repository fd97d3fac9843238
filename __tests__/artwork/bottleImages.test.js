/** @jest-environment node */
import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  listBrandIds,
  readPerfumeJobs,
  readUnlabeledBottleJobs,
} from '../../scripts/artwork/bottles/bottleJobs';
import {hashDescriptor, readManifest} from '../../scripts/artwork/imageCache';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/images');
const MAX_TOTAL_BYTES = 44e6;

const perfumeResults = listBrandIds().map(readPerfumeJobs);

function listImagePaths(directoryName) {
  const directory = path.join(IMAGE_DIRECTORY, directoryName);
  return readdirSync(directory, {recursive: true})
    .filter(fileName => fileName.endsWith('.webp'))
    .map(fileName => path.join(directory, fileName));
}

test('every perfume has a valid bottle descriptor', () => {
  expect(perfumeResults.flatMap(result => result.errors)).toEqual([]);
});

describe.each([
  ['perfumes', perfumeResults.flatMap(result => result.jobs)],
  ['bottles', readUnlabeledBottleJobs()],
])('assets/images/%s', (directoryName, jobs) => {
  test('holds exactly one image for each record', () => {
    const imageIds = listImagePaths(directoryName).map(imagePath =>
      path.basename(imagePath, '.webp'),
    );
    expect(imageIds.sort()).toEqual(
      jobs.map(job => path.basename(job.id)).sort(),
    );
  });

  test('matches the current descriptors (otherwise run `npm run artwork`)', async () => {
    const manifest = await readManifest(
      path.join(IMAGE_DIRECTORY, directoryName),
    );
    const staleJobs = jobs.filter(
      job => manifest[job.id] !== hashDescriptor(job.descriptor),
    );
    expect(staleJobs.map(job => job.id)).toEqual([]);
  });
});

test('all bottle images together stay within the size budget', () => {
  const imagePaths = ['perfumes', 'bottles'].flatMap(listImagePaths);
  const totalBytes = imagePaths.reduce(
    (sum, imagePath) => sum + statSync(imagePath).size,
    0,
  );
  expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
});
