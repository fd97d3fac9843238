import {SPELLING_SEPARATOR} from './nameKeys';
import {markGenericWords, removeArticle, splitQuery} from './searchWords';

/**
 * Prepares typed `text` for matching. A mask is a set of its words, in which
 * bit i stands for words[i].
 */
export function createQuery(text) {
  const parsedWords = markGenericWords(splitQuery(text));
  const words = parsedWords.map(word => removeArticle(word.text));
  const fullMask = (1 << words.length) - 1;
  const genericMask = parsedWords.reduce(
    (mask, word, index) => (word.isGeneric ? mask | (1 << index) : mask),
    0,
  );
  const prefixesByMask = {};

  return {
    words,
    genericMask,
    // Generic words are optional, unless the text has no other word.
    requiredMask: fullMask & ~genericMask || fullMask,
    isGeneric: genericMask === fullMask,
    /** Returns the start of a joined name key that the words in `mask` spell. */
    getPrefix(mask) {
      if (!prefixesByMask[mask]) {
        const maskedWords = words.filter((_, index) => mask & (1 << index));
        prefixesByMask[mask] = SPELLING_SEPARATOR + maskedWords.join('');
      }
      return prefixesByMask[mask];
    },
  };
}
