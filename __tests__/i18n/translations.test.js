import fs from 'node:fs';
import path from 'node:path';
import {createI18n} from '../../src/i18n/createI18n';
import {TRANSLATIONS} from '../../src/i18n/translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = {
  en: ['one', 'other'],
  ar: ['few', 'many', 'one', 'other', 'two', 'zero'],
};
const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  );
}

const listKeys = language =>
  flattenEntries(TRANSLATIONS[language]).map(([key]) => key);
const listBaseKeys = language =>
  [
    ...new Set(listKeys(language).map(key => key.replace(PLURAL_SUFFIX, ''))),
  ].sort();

/** Returns the whole keys in the source, and the literal prefixes of keys that are built from a template. */
function findSourceKeys() {
  const source = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName =>
      fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .join('\n');
  const areas = Object.keys(TRANSLATIONS.en).join('|');
  const findMatches = pattern =>
    [...source.matchAll(new RegExp(pattern, 'g'))].map(match => match[1]);
  return {
    wholeKeys: findMatches(`['"]((?:${areas})\\.[\\w.]+)['"]`),
    prefixes: findMatches(`\`((?:${areas})\\.[\\w.]*)\\$`),
  };
}

test('both languages have the same keys', () => {
  expect(listBaseKeys('ar')).toEqual(listBaseKeys('en'));
});

test.each(['en', 'ar'])(
  '%s has every plural form of every counted text',
  language => {
    const pluralKeys = [...listKeys('en'), ...listKeys('ar')].filter(key =>
      PLURAL_SUFFIX.test(key),
    );
    const expectedKeys = pluralKeys.flatMap(key =>
      PLURAL_FORMS[language].map(form =>
        key.replace(PLURAL_SUFFIX, `_${form}`),
      ),
    );
    const keys = listKeys(language);

    expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
  },
);

test.each(['en', 'ar'])('%s has no empty text', language => {
  expect(
    flattenEntries(TRANSLATIONS[language]).filter(
      ([, text]) => text.length === 0,
    ),
  ).toEqual([]);
});

test('every key in the source is translated', () => {
  const {wholeKeys, prefixes} = findSourceKeys();
  const keys = listBaseKeys('en');

  expect([
    ...wholeKeys.filter(key => !keys.includes(key)),
    ...prefixes.filter(prefix => !keys.some(key => key.startsWith(prefix))),
  ]).toEqual([]);
});

test('every translation is used', () => {
  const {wholeKeys, prefixes} = findSourceKeys();

  expect(
    listBaseKeys('en').filter(
      key =>
        !wholeKeys.includes(key) &&
        !prefixes.some(prefix => key.startsWith(prefix)),
    ),
  ).toEqual([]);
});

test.each([
  [2, 'عطران'],
  [3, '3 عطور'],
  [11, '11 عطرًا'],
  [100, '100 عطر'],
])('counts %i perfumes in Arabic as %s', (count, expectedText) => {
  expect(createI18n('ar').t('common.perfumeCount', {count})).toBe(expectedText);
});

test("leaves interpolation syntax in a user's text as typed", () => {
  const name = '$t(common.save) {{name}} <b>';

  expect(createI18n('en').t('common.removed', {name})).toBe(`${name} removed`);
});
