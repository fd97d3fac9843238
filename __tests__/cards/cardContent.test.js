import {loadCatalog} from '../../src/catalog/loadCatalog';
import {createCardContent} from '../../src/screens/ExportCard/cardContent';
import {createCatalogWithCustomPerfume, CUSTOM_PERFUME_ID} from './cardFixture';

const catalog = loadCatalog();

function createCustomContent(fields) {
  const customCatalog = createCatalogWithCustomPerfume(fields);
  return createCardContent(customCatalog, 'perfume', CUSTOM_PERFUME_ID);
}

describe('a perfume card', () => {
  const content = createCardContent(catalog, 'perfume', 'guerlain-shalimar');

  test('names the perfume in both languages', () => {
    expect(content.name).toEqual({en: 'Shalimar', ar: 'شاليمار'});
  });

  test('lists the tiers from top to base', () => {
    expect(content.sections.map(({label}) => label.en)).toEqual([
      'Top',
      'Heart',
      'Base',
    ]);
  });

  test('says that the bottle is an illustration', () => {
    expect(content.footnote).toEqual({
      en: 'The bottle is an illustration',
      ar: 'الزجاجة رسم توضيحي',
    });
  });

  test('says when the tiers are editorial', () => {
    const {id} = catalog.perfumes.find(perfume => perfume.isPyramidEditorial);

    expect(createCardContent(catalog, 'perfume', id).footnote.en).toContain(
      'The tiers are an estimate',
    );
  });

  test('omits no note of any catalog perfume', () => {
    const shortenedPerfumes = catalog.perfumes.filter(({id}) =>
      createCardContent(catalog, 'perfume', id).sections.some(({text}) =>
        /and \d+ more$/.test(text.en),
      ),
    );

    expect(shortenedPerfumes.map(({id}) => id)).toEqual([]);
  });
});

describe("the card of a user's own perfume", () => {
  test('shows the form when there is no brand or year', () => {
    expect(createCustomContent().subtitle.en).toBe('Oil or attar');
  });

  test('omits empty tiers', () => {
    const pyramid = {top: [], heart: ['rose'], base: []};

    expect(createCustomContent({pyramid}).sections).toMatchObject([
      {id: 'heart', text: {en: 'Rose'}},
    ]);
  });

  test('counts the notes after the twelfth of a tier', () => {
    const top = catalog.notes.slice(0, 20).map(note => note.id);

    const {sections} = createCustomContent({
      pyramid: {top, heart: [], base: []},
    });

    expect(sections[0].text.en).toMatch(/ and 8 more$/);
  });
});

describe('a brand card', () => {
  test('shows the country and the founding year', () => {
    expect(createCardContent(catalog, 'brand', 'amouage').subtitle.en).toBe(
      'Oman · Founded 1983',
    );
  });

  test("does not present a user's own perfume as the brand's", () => {
    const {id: brandId} = catalog.brands.find(
      ({id}) =>
        catalog.perfumes.filter(perfume => perfume.brandId === id).length === 1,
    );
    const customCatalog = createCatalogWithCustomPerfume({brandId});

    const content = createCardContent(customCatalog, 'brand', brandId);

    expect(content.bottleImages).toHaveLength(1);
  });
});

test('a perfumer card shows at most three bottles', () => {
  const content = createCardContent(catalog, 'perfumer', 'alberto-morillas');

  expect(content.bottleImages).toHaveLength(3);
});
