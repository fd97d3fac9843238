import {normalizeText} from './normalizeText';
import {getPhoneticKey, getSignature} from './phonetics';
import {removeArticle, removeGenericWords, splitWords} from './searchWords';

/** Delimits each spelling in a key. Normalized text never contains it. */
export const SPELLING_SEPARATOR = '|';

/**
 * Returns the normalized forms of a record's names and aliases:
 * - `en` and `ar` are the sort keys;
 * - `spaced` lists every spelling, as in "| cool water| كول ووتر|";
 * - `signatures` lists how each spelling sounds, in one string, which loads faster than an array.
 */
export function createNameKeys({nameEn, nameAr, aliases = []}) {
  const wordLists = [nameEn, nameAr, ...aliases].map(splitWords);
  const phoneticKeys = wordLists
    .flatMap(words => [words, removeGenericWords(words)])
    .map(words => getPhoneticKey(words.join(' ')));
  const spellings = wordLists.flatMap(words => [
    words.join(' '),
    words.map(removeArticle).join(' '),
  ]);
  const spaced = ['', ...new Set(spellings.map(text => ` ${text}`)), ''].join(
    SPELLING_SEPARATOR,
  );
  return {
    en: normalizeText(nameEn),
    ar: normalizeText(nameAr),
    spaced,
    signatures: [...new Set(phoneticKeys)]
      .filter(Boolean)
      .map(getSignature)
      .join(SPELLING_SEPARATOR),
  };
}

/** Catalog records carry their keys; those of any other record are computed. */
export function getNameKeys(record) {
  return record.nameKeys ?? createNameKeys(record);
}
