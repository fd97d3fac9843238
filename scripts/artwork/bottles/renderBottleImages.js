import path from 'node:path';

import {renderChangedImages} from '../imageCache';
import {
  listBrandIds,
  readPerfumeJobs,
  readUnlabeledBottleJobs,
} from './bottleJobs';
import {openBottleRenderer} from './bottleRenderer';

const IMAGE_DIRECTORY = path.join(__dirname, '../../../assets/images');

async function renderJobs(directoryName, jobs) {
  const renderer = await openBottleRenderer();
  try {
    return await renderChangedImages({
      outputDirectory: path.join(IMAGE_DIRECTORY, directoryName),
      jobs,
      renderImage: renderer.renderBottle,
    });
  } finally {
    await renderer.close();
  }
}

export function renderUnlabeledBottles() {
  return renderJobs('bottles', readUnlabeledBottleJobs());
}

/** Renders the perfumes of `brandIds`, or of all brands if it is empty. Invalid descriptors are reported and skipped. */
export function renderPerfumeBottles(brandIds) {
  const results = (brandIds.length > 0 ? brandIds : listBrandIds()).map(
    readPerfumeJobs,
  );
  for (const error of results.flatMap(result => result.errors)) {
    console.error(`Skipped ${error}`);
    process.exitCode = 1;
  }
  return renderJobs(
    'perfumes',
    results.flatMap(result => result.jobs),
  );
}
