import fs from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/images');
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'data');

/** Returns the sorted base names of the files with `extension` in `directory`. */
function listBaseNames(directory, extension) {
  const fileNames = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
  return fileNames
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => path.basename(fileName, extension))
    .sort();
}

function readDataFile(relativePath) {
  const filePath = path.join(DATA_DIRECTORY, relativePath);
  if (!fs.existsSync(filePath)) {
    return [];
  }
  try {
    return JSON.parse(fs.readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read data/${relativePath}: ${error.message}`);
  }
}

function readDataDirectory(directoryName, getRecords = content => content) {
  return listBaseNames(
    path.join(DATA_DIRECTORY, directoryName),
    '.json',
  ).flatMap(baseName =>
    getRecords(readDataFile(`${directoryName}/${baseName}.json`), baseName),
  );
}

function getBrandPerfumes({bottleLines = {}, perfumes}, brandId) {
  return perfumes.map(perfume => {
    const {line, ...overrides} = perfume.bottle ?? {};
    return {...perfume, brandId, bottle: {...bottleLines[line], ...overrides}};
  });
}

/**
 * Returns the records of data/, unvalidated. Each perfume gains its `brandId`
 * and its resolved bottle descriptor, and each note its `group`.
 */
export function readSources() {
  return {
    perfumes: readDataDirectory('perfumes', getBrandPerfumes),
    brands: readDataDirectory('brands'),
    perfumers: readDataDirectory('perfumers'),
    notes: readDataDirectory('notes', (notes, group) =>
      notes.map(note => ({...note, group})),
    ),
    families: readDataFile('families.json'),
    countries: readDataFile('countries.json'),
    knowledgeItems: readDataDirectory('knowledge'),
    programs: readDataDirectory('programs'),
    unlabeledBottles: readDataFile('unlabeled-bottles.json'),
  };
}

/** Returns the key of each image file: `perfumes/<id>`, `brands/<id>` and so on. */
export function listImageKeys() {
  return fs
    .readdirSync(IMAGE_DIRECTORY, {recursive: true})
    .filter(filePath => filePath.endsWith('.webp'))
    .map(filePath => filePath.replaceAll(path.sep, '/').replace(/\.webp$/, ''))
    .sort();
}
