import {
  findFullScans,
  getScreenQueries,
} from '../../scripts/benchmarks/diary/screenQueries';
import {createTestDatabase, PROFILE_ID, TODAY} from '../support/database';
import {saveTestEntry, SHALIMAR} from '../support/records';

test.each(Object.entries(getScreenQueries(TODAY, SHALIMAR)))(
  '%s scans no per-day table',
  async (_screenName, queries) => {
    const database = await createTestDatabase();
    await saveTestEntry(database);

    expect(await findFullScans(database, PROFILE_ID, queries)).toEqual([]);
  },
);

test('reports a query that scans a per-day table', async () => {
  const listNotes = database =>
    database.execute('SELECT note FROM wearEntries');

  expect(
    await findFullScans(await createTestDatabase(), PROFILE_ID, [[listNotes]]),
  ).toEqual(['SCAN wearEntries']);
});
