/* eslint-disable no-bitwise -- A set of query words is a bit mask. */
import {createKeyList, findKeyIndices} from './keyList';
import {getNameKeys, SPELLING_SEPARATOR} from './nameKeys';

// A shorter word would often match by accident across two words of a name.
const MIN_JOINED_WORD_LENGTH = 5;
const MIN_INFIX_LENGTH = 3;

/** The ranks of a match, best first. */
export const MatchRank = {
  EXACT_NAME: 0,
  EXACT_NAME_WITHOUT_GENERIC_WORDS: 1,
  NAME_PREFIX: 2,
  NAME_SUBSTRING: 3,
  BRAND: 4,
  NOTE: 5,
};

/** Indexes the names and aliases of `records`. */
export function buildNameTable(records) {
  const keys = records.map(getNameKeys);
  const spacedKeys = keys.map(key => key.spaced);
  // One pass over the concatenated text is faster on Hermes than a replacement per key.
  const joinedKeys = spacedKeys.join('\n').replaceAll(' ', '').split('\n');
  return {
    records,
    keys,
    spaced: createKeyList(spacedKeys),
    joined: createKeyList(joinedKeys),
  };
}

/** Sets the bits of `mask` in `masks` at each of `indices`. */
export function addToMasks(masks, indices, mask) {
  for (let position = 0; position < indices.length; position++) {
    masks[indices[position]] |= mask;
  }
}

/**
 * Makes words of one or two letters match only the start of a word. Inside
 * words, they would match most brands and nearly every list of notes.
 */
export function anchorShortWords(words) {
  return words.map(word =>
    word.length < MIN_INFIX_LENGTH ? ` ${word}` : word,
  );
}

/** Returns a mask per record, in which bit i says that it contains words[i]. */
export function matchWords({records, spaced, joined}, words) {
  const masks = new Uint16Array(records.length);
  words.forEach((word, wordIndex) => {
    const keyList = word.length >= MIN_JOINED_WORD_LENGTH ? joined : spaced;
    addToMasks(masks, findKeyIndices(keyList, word), 1 << wordIndex);
  });
  return masks;
}

/** Returns the rank of every record, by how the words in `mask` spell it. */
function rankNames({records, joined}, {words, genericMask}, mask) {
  const spelling = words.filter((_, index) => mask & (1 << index)).join('');
  const prefix = SPELLING_SEPARATOR + spelling;
  const exactRank =
    genericMask & ~mask
      ? MatchRank.EXACT_NAME_WITHOUT_GENERIC_WORDS
      : MatchRank.EXACT_NAME;
  const ranks = new Uint8Array(records.length).fill(MatchRank.NAME_SUBSTRING);
  findKeyIndices(joined, prefix).forEach(index => {
    ranks[index] = MatchRank.NAME_PREFIX;
  });
  findKeyIndices(joined, prefix + SPELLING_SEPARATOR).forEach(index => {
    ranks[index] = exactRank;
  });
  return ranks;
}

/**
 * Returns `rankName(recordIndex, mask)`, which ranks a record by how the query
 * words in `mask` spell its name, with or without the generic ones.
 */
export function createNameRanker(nameTable, query) {
  const ranksByMask = {};
  const getRanks = mask =>
    ranksByMask[mask] ??
    (ranksByMask[mask] = rankNames(nameTable, query, mask));
  return (recordIndex, mask) => {
    const rank = getRanks(mask)[recordIndex];
    const requiredMask = mask & query.requiredMask;
    return requiredMask === mask
      ? rank
      : Math.min(rank, getRanks(requiredMask)[recordIndex]);
  };
}
