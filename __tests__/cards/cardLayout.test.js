import {loadCatalog} from '../../src/catalog/loadCatalog';
import {arrangeArtwork} from '../../src/screens/ExportCard/arrangeArtwork';
import {createCardContent} from '../../src/screens/ExportCard/cardContent';
import {fitFontSizes} from '../../src/screens/ExportCard/fitFontSizes';
import {CARD_SIZES} from '../../src/theme/cardTheme';
import {createCatalogWithCustomPerfume, CUSTOM_PERFUME_ID} from './cardFixture';

const LEGIBLE_BODY_SIZE = 16;

const catalog = loadCatalog();
const createContents = (subjectKind, records) =>
  records.map(({id}) => createCardContent(catalog, subjectKind, id));
const catalogContents = [
  ...createContents('perfume', catalog.perfumes),
  ...createContents('brand', catalog.brands),
  ...createContents('perfumer', catalog.perfumers),
];

describe.each(Object.values(CARD_SIZES))('the $id size', size => {
  test('fits every catalog record at a legible font size', () => {
    const failures = catalogContents.filter(content => {
      const {bodySize, textHeight} = fitFontSizes(content, size);
      return textHeight > size.textHeight || bodySize < LEGIBLE_BODY_SIZE;
    });

    expect(failures.map(({name}) => name.en)).toEqual([]);
  });

  test.each([
    ['words', 'Oud rose '.repeat(11)],
    ['Arabic words', 'مخلط ورد '.repeat(11)],
    ['one word', 'w'.repeat(100)],
  ])(
    "fits a user's own perfume with every note and a name of %s",
    (_, name) => {
      const noteIds = catalog.notes.map(note => note.id);
      const customCatalog = createCatalogWithCustomPerfume({
        name,
        brandName: name,
        pyramid: {top: noteIds, heart: noteIds, base: noteIds},
      });
      const content = createCardContent(
        customCatalog,
        'perfume',
        CUSTOM_PERFUME_ID,
      );

      expect(fitFontSizes(content, size).textHeight).toBeLessThanOrEqual(
        size.textHeight,
      );
    },
  );
});

test('a short name has the largest title size', () => {
  const content = createCardContent(catalog, 'perfume', 'guerlain-shalimar');

  expect(fitFontSizes(content, CARD_SIZES.story).titleSize).toBe(
    CARD_SIZES.story.titleSize,
  );
});

test('the most prominent bottle is drawn in front', () => {
  const {frames} = arrangeArtwork(
    {emblem: null, bottleImages: ['first', 'second', 'third']},
    {width: 900, height: 800},
  );

  expect(frames.at(-1).image).toBe('first');
});
