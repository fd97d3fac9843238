// Adds the current ids to those that the tests require every later catalog to keep.
import fs from 'node:fs';
import path from 'node:path';
import {readSources, ROOT_DIRECTORY} from './readSources';

const RELEASED_IDS_FILE = path.join(
  ROOT_DIRECTORY,
  '__tests__/catalog/releasedIds.json',
);

const sources = readSources();
const releasedIds = JSON.parse(fs.readFileSync(RELEASED_IDS_FILE, 'utf8'));
for (const [collectionName, ids] of Object.entries(releasedIds)) {
  const currentIds = sources[collectionName].map(record => record.id);
  releasedIds[collectionName] = [...new Set([...ids, ...currentIds])].sort();
}
fs.writeFileSync(
  RELEASED_IDS_FILE,
  `${JSON.stringify(releasedIds, null, 2)}\n`,
);
