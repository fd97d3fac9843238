import {addCustomPerfumes} from '../../src/catalog/customPerfumes';
import {suggestOwnedPerfume} from '../../src/catalog/dailySuggestion';
import {loadCatalog} from '../../src/catalog/loadCatalog';
import {
  findRecurringNotes,
  rankFavorites,
} from '../../src/catalog/wearPatterns';

const SHALIMAR = 'guerlain-shalimar';
const LIGHT_BLUE = 'dolce-gabbana-light-blue';
const BASE_NOTE_IDS = {
  taif: ['taif-rose', 'musk'],
  plain: ['rose', 'musk'],
  fig: ['fig', 'musk'],
};

const catalog = addCustomPerfumes(
  loadCatalog(),
  Object.entries(BASE_NOTE_IDS).map(([id, base]) => ({
    id,
    name: id,
    brandId: null,
    brandName: null,
    year: null,
    form: 'oil',
    bottleId: 'vial-oud',
    pyramid: {top: [], heart: [], base},
  })),
);

describe('suggestOwnedPerfume', () => {
  const context = {
    today: '2027-01-10',
    season: 'winter',
    time: 'night',
    triggerNoteIds: [],
  };
  const createOwned = (perfumeId, lastWornDate = null) => ({
    perfumeId,
    lastWornDate,
  });

  test('prefers a perfume that suits the season and time', () => {
    expect(
      suggestOwnedPerfume(
        catalog,
        [createOwned(LIGHT_BLUE), createOwned(SHALIMAR, '2026-12-01')],
        context,
      ),
    ).toMatchObject({
      perfume: {id: SHALIMAR},
      suitsSeason: true,
      suitsTime: true,
      unwornDayCount: 40,
    });
  });

  test('prefers the longer unworn of two equally suited perfumes', () => {
    const owned = [
      createOwned('fig', '2027-01-09'),
      createOwned('plain', '2027-01-01'),
    ];

    expect(suggestOwnedPerfume(catalog, owned, context).perfume.id).toBe(
      'plain',
    );
  });

  test('never suggests a perfume with a variety of a trigger', () => {
    expect(
      suggestOwnedPerfume(catalog, [createOwned('taif')], {
        ...context,
        triggerNoteIds: ['rose'],
      }),
    ).toBeNull();
  });

  test('never suggests an id that the catalog lacks', () => {
    expect(
      suggestOwnedPerfume(catalog, [createOwned('removed-id')], context),
    ).toBeNull();
  });
});

describe('findRecurringNotes', () => {
  const createGroup = (perfumeIds, hadHeadache, dayCount) => ({
    perfumeIds,
    hadHeadache,
    dayCount,
  });

  test('lists nothing below three headache days', () => {
    expect(
      findRecurringNotes(catalog, [createGroup(['plain'], true, 2)]).notes,
    ).toEqual([]);
  });

  test('puts the note that is rarest on other days first', () => {
    const {notes} = findRecurringNotes(catalog, [
      createGroup(['plain'], true, 3),
      createGroup(['fig'], false, 5),
    ]);

    expect(notes).toMatchObject([
      {note: {id: 'rose'}, headacheDayCount: 3, otherDayCount: 0},
      {note: {id: 'musk'}, headacheDayCount: 3, otherDayCount: 5},
    ]);
  });

  test('counts a note once a day when two perfumes share it', () => {
    const {notes} = findRecurringNotes(catalog, [
      createGroup(['plain', 'taif'], true, 3),
    ]);

    expect(notes.map(row => row.headacheDayCount)).toEqual([3, 3]);
  });
});

test('counts a variety toward its parent among favorite notes', () => {
  const {notes} = rankFavorites(catalog, [
    {perfumeId: 'taif', wearCount: 2},
    {perfumeId: 'plain', wearCount: 3},
  ]);

  expect(notes.find(row => row.record.id === 'rose').wearCount).toBe(5);
});
