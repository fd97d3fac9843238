import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {resolveBottleDescriptor} from '../bottleDescriptor';

const DATA_DIRECTORY = path.join(__dirname, '../../../data');

function readData(relativePath) {
  return JSON.parse(
    readFileSync(path.join(DATA_DIRECTORY, relativePath), 'utf8'),
  );
}

export function listBrandIds() {
  return readdirSync(path.join(DATA_DIRECTORY, 'perfumes')).map(fileName =>
    path.basename(fileName, '.json'),
  );
}

/** Returns a render job for each valid record of `perfumes`, and an error message for each invalid one. */
export function createPerfumeJobs({bottleLines, perfumes}, houseName) {
  const jobs = [];
  const errors = [];
  for (const {id, nameEn, nameAr, bottle} of perfumes) {
    try {
      const resolved = resolveBottleDescriptor(bottle, bottleLines);
      // A descriptor holds only the name that the label shows, so editing the other one renders nothing.
      const names =
        resolved.font === 'arabic' ? {nameEn, nameAr} : {nameEn, houseName};
      jobs.push({id, descriptor: {bottle: resolved, ...names}});
    } catch (error) {
      errors.push(`${id}: ${error.message}`);
    }
  }
  return {jobs, errors};
}

/** Each house has its own directory, because Metro lists an asset's directory once for every asset in it. */
export function readPerfumeJobs(brandId) {
  const {jobs, errors} = createPerfumeJobs(
    readData(`perfumes/${brandId}.json`),
    readData(`brands/${brandId}.json`).nameEn,
  );
  return {
    jobs: jobs.map(job => ({...job, id: `${brandId}/${job.id}`})),
    errors,
  };
}

export function readUnlabeledBottleJobs() {
  return readData('unlabeled-bottles.json').map(({id, bottle}) => ({
    id,
    descriptor: {bottle: resolveBottleDescriptor(bottle)},
  }));
}
