import {buildSearchIndex, suggestPerfumes} from '../../src/catalog/search';
import {createTestCatalog, getIds} from './catalogFixture';

const searchIndex = buildSearchIndex(
  createTestCatalog([
    {id: 'sauvage', nameAr: 'سوفاج', rankWeight: 10},
    {id: 'fahrenheit', top: ['bergamot']},
    {id: 'hypnotic', nameEn: 'Hypnotic Poison', nameAr: 'هيبنوتيك بويزن'},
    {id: 'dior-oud', nameEn: 'Oud Night', rankWeight: 9},
    {id: 'lattafa-oud', nameEn: 'Oud Night', brandId: 'lattafa'},
    {id: 'marly-oud', nameEn: 'Oud Night', brandId: 'marly', rankWeight: 1},
    {id: 'khamrah', nameAr: 'خمرة', brandId: 'lattafa', rankWeight: 8},
    {id: 'layton', nameAr: 'ليتون', brandId: 'marly'},
  ]),
);

function getSuggestions(text) {
  return getIds(suggestPerfumes(searchIndex, text));
}

test.each([
  ['a missing letter', 'savage', 'sauvage'],
  ['a wrong letter', 'hypnotic poidon', 'hypnotic'],
  ['transposed letters', 'khmarah', 'khamrah'],
  ['reordered, misspelled words', 'poizon hipnotic', 'hypnotic'],
  ['an extra word', 'layton original', 'layton'],
  ['generic words', 'عطر سوفاچي او دي تواليت', 'sauvage'],
  ['other Arabic vowels', 'لايتن', 'layton'],
  ['other Arabic spacing', 'هبنوتكبويزون', 'hypnotic'],
  ['غ for ج', 'سوفاغ', 'sauvage'],
  ['ق for ج', 'سوفاق', 'sauvage'],
  ['ص for س', 'صوفاج', 'sauvage'],
  ['ط for ت', 'ليطون', 'layton'],
  ['Arabic for a name known only in English', 'فهرنهايت', 'fahrenheit'],
  ['the initials of a brand', 'pdm oud night', 'marly-oud'],
  ['a misspelled brand before a name', 'latafa oud night', 'lattafa-oud'],
  ['a misspelled brand after a name', 'oud night لاطافا', 'lattafa-oud'],
  ['a misspelled note', 'bergamont', 'fahrenheit'],
])('bridges %s', (_, text, expectedId) => {
  expect(getSuggestions(text)[0]).toBe(expectedId);
});

test("suggests a misspelled brand's perfumes, most prominent first", () => {
  expect(getSuggestions('lataffa')).toEqual(['khamrah', 'lattafa-oud']);
});

test.each(['', '؟!', 'zzzzqqqq', '香水'])('suggests nothing for %p', text => {
  expect(getSuggestions(text)).toEqual([]);
});

test('suggests at most five perfumes', () => {
  const perfumes = [...'abcdefgh'].map(id => ({id, nameEn: 'Santal'}));
  const crowdedIndex = buildSearchIndex(createTestCatalog(perfumes));
  expect(suggestPerfumes(crowdedIndex, 'santel')).toHaveLength(5);
});

test('suggests nothing for a pasted text', () => {
  expect(getSuggestions('Sauvage and Fahrenheit. '.repeat(500))).toEqual([]);
});
