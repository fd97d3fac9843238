import {
  deleteCollectionItem,
  listCollectionItems,
  listPerfumeItems,
} from '../../src/queries/collectionItems';
import {
  deleteCustomPerfume,
  listCustomPerfumes,
} from '../../src/queries/customPerfumes';
import {
  listHeadacheDayGroups,
  listOwnedByLastWear,
  listPerfumeCosts,
} from '../../src/queries/insights';
import {listMedals} from '../../src/queries/medals';
import {deleteStory, listStories, saveStory} from '../../src/queries/stories';
import {
  addTriggerNote,
  listTriggerNoteIds,
  removeTriggerNote,
} from '../../src/queries/triggerNotes';
import {
  deleteWearEntry,
  listMonthWearEntries,
} from '../../src/queries/wearEntries';
import {listRecentlyWornPerfumeIds} from '../../src/queries/wearStatistics';
import {
  createTestDatabase,
  OTHER_PROFILE_ID,
  PROFILE_ID,
  TIMESTAMP,
} from '../support/database';
import {
  saveTestCustomPerfume,
  saveTestEntry,
  saveTestItem,
  saveTestPurchase,
  SHALIMAR,
} from '../support/records';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
  await saveTestEntry(database, {id: 'entry'});
  await saveTestItem(database, {id: 'item'});
  await saveTestCustomPerfume(database);
  await saveTestPurchase(database, {perfumeId: SHALIMAR});
  await saveStory(
    database,
    PROFILE_ID,
    {id: 'story', kind: 'story', text: 'Mine'},
    TIMESTAMP,
  );
  await addTriggerNote(database, PROFILE_ID, 'oud', TIMESTAMP);
});

test.each([
  {query: listCollectionItems},
  {query: listPerfumeItems, argument: SHALIMAR},
  {query: listMonthWearEntries, argument: '2027-01'},
  {query: listRecentlyWornPerfumeIds},
  {query: listMedals},
  {query: listStories},
  {query: listCustomPerfumes},
  {query: listTriggerNoteIds},
  {query: listOwnedByLastWear},
  {query: listPerfumeCosts},
  {query: listHeadacheDayGroups},
])("$query.name returns no other profile's rows", async ({query, argument}) => {
  expect(await query(database, PROFILE_ID, argument)).toHaveLength(1);
  expect(await query(database, OTHER_PROFILE_ID, argument)).toEqual([]);
});

test.each([
  {
    mutation: deleteCollectionItem,
    input: {id: 'item'},
    query: listCollectionItems,
  },
  {
    mutation: deleteWearEntry,
    input: {id: 'entry'},
    query: listRecentlyWornPerfumeIds,
  },
  {mutation: deleteStory, input: {id: 'story'}, query: listStories},
  {
    mutation: saveStory,
    input: {id: 'story', kind: 'quote', text: 'Changed'},
    query: listStories,
  },
  {mutation: deleteCustomPerfume, input: 'custom', query: listCustomPerfumes},
  {mutation: removeTriggerNote, input: 'oud', query: listTriggerNoteIds},
])(
  "$mutation.name changes no other profile's rows",
  async ({mutation, input, query}) => {
    const expectedRows = await query(database, PROFILE_ID);

    await mutation(database, OTHER_PROFILE_ID, input, TIMESTAMP);

    expect(await query(database, PROFILE_ID)).toEqual(expectedRows);
  },
);
