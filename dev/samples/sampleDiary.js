import {v4 as createId} from 'uuid';
import {loadCatalog} from '../../src/catalog/loadCatalog';
import {addDays} from '../../src/domain/dates';
import {MOODS, OCCASIONS} from '../../src/domain/wear';
import {saveCollectionItem} from '../../src/queries/collectionItems';
import {saveWearEntry} from '../../src/queries/wearEntries';

const ITEM_COUNTS = {owned: 18, sample: 5, wishlist: 4};
const RATINGS = [5, 4.5, 4, null, 3.5];
const SIZES_ML = {owned: [100, 50, 75], sample: [1.5, 2, 5], wishlist: [null]};
const COMMENTS = {
  en: 'Lasts all day, and the drydown is the best part.',
  ar: 'يدوم طوال اليوم، وأجمل ما فيه آخره.',
};
const LOGGED_DAY_COUNT = 75;

const getCyclically = (values, index) => values[index % values.length];

/** Returns the most prominent perfume of each house, in order of prominence. */
export function listSamplePerfumeIds() {
  const {perfumes} = loadCatalog();
  const brandIds = [...new Set(perfumes.map(perfume => perfume.brandId))];
  return brandIds.map(
    brandId => perfumes.find(perfume => perfume.brandId === brandId).id,
  );
}

export async function insertSampleDiary({
  database,
  profileId,
  language,
  today,
  getTimestamp,
}) {
  const perfumeIds = listSamplePerfumeIds();
  const kinds = Object.entries(ITEM_COUNTS).flatMap(([kind, count]) =>
    Array(count).fill(kind),
  );

  for (const [index, kind] of kinds.entries()) {
    const item = {
      id: createId(),
      perfumeId: perfumeIds[index],
      kind,
      rating: kind === 'wishlist' ? null : getCyclically(RATINGS, index),
      sizeMl: getCyclically(SIZES_ML[kind], index),
      comment: index === 0 ? COMMENTS[language] : null,
    };
    await saveCollectionItem(
      database,
      profileId,
      item,
      getTimestamp(LOGGED_DAY_COUNT + index),
    );
  }

  for (let daysAgo = LOGGED_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const isSkippedDay = daysAgo > 8 && daysAgo % 4 === 1;
    // Squares repeat unevenly, which gives the diary favorites.
    const wornIds = [
      perfumeIds[daysAgo ** 2 % 22],
      daysAgo % 5 === 2 && perfumeIds[2],
    ].filter(Boolean);
    const entry = {
      id: createId(),
      date: addDays(today, -daysAgo),
      perfumeIds: [...new Set(wornIds)],
      mood: getCyclically(MOODS, daysAgo + 1),
      occasion: getCyclically(OCCASIONS.slice(0, 5), daysAgo + 1),
    };
    if (!isSkippedDay) {
      await saveWearEntry(database, profileId, entry, getTimestamp(daysAgo));
    }
  }
}
