import fc from 'fast-check';
import {normalizeText} from '../../src/catalog/normalizeText';
import {PROPERTY_OPTIONS} from './catalogFixture';

test.each([
  ['case', 'SAUVAGE', 'sauvage'],
  ['accents', 'Hermès', 'hermes'],
  ['ligatures', 'Cœur', 'coeur'],
  ['apostrophes', 'Love, Don’t Be Shy', 'love dont be shy'],
  ['the degree sign of a number', 'N°5', 'no 5'],
  ['the ordinal sign of a number', 'Nº5', 'no 5'],
  ['a number joined to a word', 'BR540', 'br 540'],
  ['repeated whitespace', ' \toud \n\u00a0 wood ', 'oud wood'],
  ['trademark signs', 'Aventus™', 'aventus'],
  ['emoji', 'rose🌹oud', 'rose oud'],
  ['Arabic diacritics', 'عُودٌ', 'عود'],
  ['tatweel', 'عـــود', 'عود'],
  ['alef variants', 'أإآٱ', 'اااا'],
  ['teh marbuta', 'لطافة', 'لطافه'],
  ['hamza on waw and yeh', 'لؤلؤ طائف', 'لولو طايف'],
  ['alef maksura', 'ليلى', 'ليلي'],
  ['Persian yeh and kaf', 'کرید', 'كريد'],
  ['veh and peh', 'ڤرساتشي پرادا', 'فرساتشي برادا'],
  ['Arabic presentation forms', '\ufecb\ufeee\ufea9', 'عود'],
  ['Arabic punctuation', 'ورد،عود؟', 'ورد عود'],
  ['direction marks', '\u200fعود\u200e', 'عود'],
  ['Arabic-Indic and Persian digits', '٥٤٠ ۲۱۲', '540 212'],
])('folds %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('keeps the letters of other scripts', () => {
  expect(normalizeText('Москва')).toBe('москва');
});

test('leaves normalized text unchanged', () => {
  const character = fc
    .integer({min: 0x20, max: 0x6ff})
    .map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({unit: character}), text => {
      const normalizedText = normalizeText(text);
      expect(normalizeText(normalizedText)).toBe(normalizedText);
    }),
    PROPERTY_OPTIONS,
  );
});
