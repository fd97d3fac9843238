import {v4 as createId} from 'uuid';
import {addDays} from '../../src/domain/dates';
import {addCollectionItems} from '../../src/queries/collectionItems';
import {addTriggerNote} from '../../src/queries/triggerNotes';
import {saveWearEntry} from '../../src/queries/wearEntries';

const PERFUME_IDS = ['guerlain-shalimar', 'dior-sauvage', 'chanel-no-5'];
const LOGGED_DAY_COUNT = 12;

export async function insertSampleTriggers({
  database,
  profileId,
  today,
  getTimestamp,
}) {
  const startTimestamp = getTimestamp(LOGGED_DAY_COUNT);
  await addTriggerNote(database, profileId, 'incense', startTimestamp);
  await addTriggerNote(database, profileId, 'tuberose', startTimestamp);
  await addCollectionItems(
    database,
    profileId,
    {perfumeIds: PERFUME_IDS, kind: 'owned'},
    startTimestamp,
  );

  for (let daysAgo = LOGGED_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    const perfumeIndex = daysAgo % PERFUME_IDS.length;
    const hadHeadache = perfumeIndex === 0 && daysAgo !== LOGGED_DAY_COUNT;
    const entry = {
      id: createId(),
      date: addDays(today, -daysAgo),
      perfumeIds: [PERFUME_IDS[perfumeIndex]],
      mood: hadHeadache ? 'tired' : 'calm',
      occasion: 'everyday',
      hadHeadache,
    };
    await saveWearEntry(database, profileId, entry, getTimestamp(daysAgo));
  }
}
