import {
  countNutritionNotes,
  deleteNutritionNote,
  listLatestNutritionNotes,
  saveNutritionNote,
} from '../../src/queries/nutritionNotes';
import {
  listProgramProgress,
  markProgramDayDone,
  restartProgram,
  unmarkProgramDay,
} from '../../src/queries/programProgress';
import {
  deleteSleepLog,
  listLatestSleepLogs,
  listSleepLogsAround,
  saveSleepTimes,
} from '../../src/queries/sleepLogs';
import {
  createTestDatabase,
  OTHER_PROFILE_ID,
  PROFILE_ID,
  TIMESTAMP,
  TODAY,
} from '../support/database';

const SLEEP_LOG = {id: 'log', date: TODAY, bedTime: '23:00', wakeTime: '07:00'};
const NOTE = {id: 'note', date: TODAY, text: 'Lentil soup'};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe.each([
  {
    tableName: 'sleepLogs',
    record: SLEEP_LOG,
    saveRecord: saveSleepTimes,
    deleteRecord: deleteSleepLog,
    listRecords: listLatestSleepLogs,
  },
  {
    tableName: 'nutritionNotes',
    record: NOTE,
    saveRecord: saveNutritionNote,
    deleteRecord: deleteNutritionNote,
    listRecords: listLatestNutritionNotes,
  },
])('$tableName', ({record, saveRecord, deleteRecord, listRecords}) => {
  const saveChanges = (changes, profileId = PROFILE_ID) =>
    saveRecord(database, profileId, {...record, ...changes}, TIMESTAMP);

  async function listDates(profileId = PROFILE_ID, limit = 10) {
    const records = await listRecords(database, profileId, limit);
    return records.map(({date}) => date);
  }

  beforeEach(() => saveChanges({}));

  test('saving the same id edits the row', async () => {
    await saveChanges({date: '2027-01-05'});

    expect(await listDates()).toEqual(['2027-01-05']);
  });

  test('lists the newest rows up to the limit', async () => {
    await saveChanges({id: 'oldest', date: '2027-01-01'});
    await saveChanges({id: 'older', date: '2027-01-05'});

    expect(await listDates(PROFILE_ID, 2)).toEqual([TODAY, '2027-01-05']);
  });

  test('deletes a row', async () => {
    await deleteRecord(database, PROFILE_ID, record);

    expect(await listDates()).toEqual([]);
  });

  test('another profile cannot see a row', async () => {
    expect(await listDates(OTHER_PROFILE_ID)).toEqual([]);
  });

  test('another profile cannot edit a row', async () => {
    await saveChanges({date: '2027-01-05'}, OTHER_PROFILE_ID);

    expect(await listDates()).toEqual([TODAY]);
  });

  test('another profile cannot delete a row', async () => {
    await deleteRecord(database, OTHER_PROFILE_ID, record);

    expect(await listDates()).toEqual([TODAY]);
  });
});

test("lists the profile's sleep logs within a day of a date", async () => {
  for (const date of ['2027-01-07', '2027-01-08', TODAY, '2027-01-11']) {
    await saveSleepTimes(database, PROFILE_ID, {...SLEEP_LOG, id: date, date});
  }
  await saveSleepTimes(database, OTHER_PROFILE_ID, SLEEP_LOG);

  const logs = await listSleepLogsAround(database, PROFILE_ID, '2027-01-09');

  expect(logs.map(({id}) => id)).toEqual(['2027-01-08', TODAY]);
});

test("counts the profile's nutrition notes of one date", async () => {
  await saveNutritionNote(database, PROFILE_ID, NOTE, TIMESTAMP);
  await saveNutritionNote(
    database,
    PROFILE_ID,
    {...NOTE, id: 'older', date: '2027-01-09'},
    TIMESTAMP,
  );
  await saveNutritionNote(
    database,
    OTHER_PROFILE_ID,
    {...NOTE, id: 'other'},
    TIMESTAMP,
  );

  expect(await countNutritionNotes(database, PROFILE_ID, TODAY)).toBe(1);
});

describe('programProgress', () => {
  const WALK_DAY = {programId: 'daily-walk', day: 1};
  const EVENING_DAY = {programId: 'calmer-evenings', day: 1};
  const markDone = programDay =>
    markProgramDayDone(database, PROFILE_ID, programDay, TIMESTAMP);
  const listProgress = () => listProgramProgress(database, PROFILE_ID);

  beforeEach(() => markDone(WALK_DAY));

  test('marking a day twice keeps one row', async () => {
    await markDone(WALK_DAY);

    expect(await listProgress()).toEqual([WALK_DAY]);
  });

  test('unmarking removes only that day', async () => {
    await markDone({...WALK_DAY, day: 2});

    await unmarkProgramDay(database, PROFILE_ID, {...WALK_DAY, day: 2});

    expect(await listProgress()).toEqual([WALK_DAY]);
  });

  test('restarting clears only that program', async () => {
    await markDone(EVENING_DAY);

    await restartProgram(database, PROFILE_ID, WALK_DAY.programId);

    expect(await listProgress()).toEqual([EVENING_DAY]);
  });

  test('another profile cannot see progress', async () => {
    expect(await listProgramProgress(database, OTHER_PROFILE_ID)).toEqual([]);
  });

  test('another profile cannot clear progress', async () => {
    await unmarkProgramDay(database, OTHER_PROFILE_ID, WALK_DAY);
    await restartProgram(database, OTHER_PROFILE_ID, WALK_DAY.programId);

    expect(await listProgress()).toEqual([WALK_DAY]);
  });
});
