import {getNameKeys, SPELLING_SEPARATOR} from './nameKeys';

// A shorter word would often match by accident across two words of a name.
const MIN_JOINED_WORD_LENGTH = 5;

/** The ranks of a match, best first. */
export const MatchRank = {
  EXACT_NAME: 0,
  EXACT_NAME_WITHOUT_GENERIC_WORDS: 1,
  NAME_PREFIX: 2,
  NAME_SUBSTRING: 3,
  BRAND: 4,
  NOTE: 5,
};

function concatenateKeys(keys) {
  let length = 0;
  return {
    text: keys.join(''),
    endOffsets: keys.map(key => (length += key.length)),
  };
}

/**
 * Concatenates the name keys of `records`, so that one native `indexOf` scan
 * finds a word in all of them.
 */
export function buildNameTable(records) {
  const keys = records.map(getNameKeys);
  return {
    records,
    keys,
    spaced: concatenateKeys(keys.map(key => key.spaced)),
    joined: concatenateKeys(keys.map(key => key.joined)),
  };
}

/** Returns a mask per record, in which bit i says that it contains words[i]. */
export function matchWords(nameTable, words) {
  const masks = new Uint16Array(nameTable.records.length);
  words.forEach((word, wordIndex) => {
    const {text, endOffsets} =
      word.length >= MIN_JOINED_WORD_LENGTH
        ? nameTable.joined
        : nameTable.spaced;
    let recordIndex = 0;
    let offset = text.indexOf(word);
    while (offset !== -1) {
      while (endOffsets[recordIndex] <= offset) {
        recordIndex++;
      }
      masks[recordIndex] |= 1 << wordIndex;
      offset = text.indexOf(word, endOffsets[recordIndex]);
    }
  });
  return masks;
}

/** Ranks a record by how the query words in `wordMask` spell its name. */
export function rankName({joined}, query, wordMask) {
  const prefix = query.getPrefix(wordMask);
  if (!joined.includes(prefix)) {
    return MatchRank.NAME_SUBSTRING;
  }
  if (!joined.includes(prefix + SPELLING_SEPARATOR)) {
    return MatchRank.NAME_PREFIX;
  }
  return query.genericMask & ~wordMask
    ? MatchRank.EXACT_NAME_WITHOUT_GENERIC_WORDS
    : MatchRank.EXACT_NAME;
}
