import {mkdir, writeFile} from 'node:fs/promises';
import sharp from 'sharp';
import {
  createTestDatabase,
  PROFILE_ID,
  TIMESTAMP,
} from '../../__tests__/support/database';
import {loadCatalog} from '../../src/catalog/loadCatalog';
import {getPerfumeNotes} from '../../src/catalog/lookups';
import {saveCustomPerfume} from '../../src/queries/customPerfumes';
import {CARD_SIZES} from '../../src/theme/cardTheme';
import {
  downloadCard,
  findMisplacedTexts,
  openCard,
  selectSize,
} from '../support/cards';
import {startWithDatabase} from '../support/storedDiary';
import {expect, test} from '../support/test';

const OUTPUT_DIRECTORY = 'screenshots/cards';

const catalog = loadCatalog();
const {perfumes, brands, perfumers, notes} = catalog;

function findLongest(records, getText) {
  return records.reduce((longest, record) =>
    getText(record).length > getText(longest).length ? record : longest,
  ).id;
}

const getName = record => record.nameEn;
const getBio = record => record.bioEn;
const listNotes = perfume =>
  getPerfumeNotes(catalog, perfume).map(getName).join(', ');
const sliceNoteIds = (start, end) =>
  notes.slice(start, end).map(note => note.id);

const TYPICAL_SUBJECTS = [
  ['perfume', 'perfume', 'guerlain-shalimar'],
  ['brand', 'brand', 'amouage'],
  ['perfumer', 'perfumer', 'aime-guerlain'],
];
const EXTREME_SUBJECTS = [
  ['perfume-longest-name', 'perfume', findLongest(perfumes, getName)],
  ['perfume-fullest-pyramid', 'perfume', findLongest(perfumes, listNotes)],
  ['brand-longest-name', 'brand', findLongest(brands, getName)],
  ['brand-longest-bio', 'brand', findLongest(brands, getBio)],
  ['perfumer-longest-name', 'perfumer', findLongest(perfumers, getName)],
  ['perfumer-longest-bio', 'perfumer', findLongest(perfumers, getBio)],
];
const CUSTOM_PERFUMES = [
  {
    id: 'custom-name-only',
    name: 'مخلط جدتي',
    form: 'oil',
    bottleId: 'attar-emerald',
    pyramid: {top: [], heart: [], base: []},
  },
  {
    id: 'custom-fullest',
    name: 'The Taif rose and Cambodian oud blend that Grandmother mixed for the wedding in the winter of 1998 ✨',
    brandName: 'The small attar shop behind the old gate of the gold souk',
    year: 1998,
    form: 'spray',
    bottleId: 'teardrop-gold',
    pyramid: {
      top: sliceNoteIds(0, 30),
      heart: sliceNoteIds(30, 60),
      base: sliceNoteIds(60, 90),
    },
  },
];

/** Exports the open card in every size, then returns to the search results. */
async function saveEverySize({app, page}, fileStem) {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const size of Object.values(CARD_SIZES)) {
    const {id, width, height} = size;
    await selectSize(app, size);
    const image = await downloadCard(app.getButton(app.t('cards.share')));
    await writeFile(`${OUTPUT_DIRECTORY}/${fileStem}-${id}.png`, image);

    expect(await sharp(image).metadata()).toMatchObject({width, height});
    expect
      .soft(await findMisplacedTexts(page), `${fileStem}-${id}`)
      .toEqual([]);
  }
  await app.goBack();
  await app.goBack();
}

async function saveSubjects({app, page}, subjects) {
  for (const [fileStem, subjectKind, subjectId] of subjects) {
    await openCard(app, subjectKind, subjectId);
    await saveEverySize({app, page}, fileStem);
  }
}

test('each subject in each size', async ({app, page}) => {
  await app.startFresh();
  await saveSubjects({app, page}, TYPICAL_SUBJECTS);
});

test('the longest texts of the catalog fit each size', async ({app, page}) => {
  test.slow();
  await app.startWithSamples('sensitive');
  await saveSubjects({app, page}, EXTREME_SUBJECTS);
});

test("a user's own perfumes fit each size", async ({app, page}) => {
  const database = await createTestDatabase();
  for (const perfume of CUSTOM_PERFUMES) {
    await saveCustomPerfume(database, PROFILE_ID, perfume, TIMESTAMP);
  }
  await startWithDatabase({app, page}, database);
  await app.getButton('A').click();

  for (const {id, name} of CUSTOM_PERFUMES) {
    await app.search(name.slice(0, 20));
    await app.getRow(name).click();
    await app.getButton(app.t('common.exportCard')).click();
    await saveEverySize({app, page}, id);
  }
});
