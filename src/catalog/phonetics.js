// Both scripts are reduced to one small alphabet, in which x is the sound "sh".
// Letters that Arabic spellings use for each other share a symbol.
const SPELLING_RULES = [
  [/ux\b/g, 'u'],
  [/x/g, 'ks'],
  [/t?s?ch|sh|تش/g, 'x'],
  [/[ts]ion/g, 'xn'],
  [/ph/g, 'f'],
  [/ight/g, 'ait'],
  [/([tkgd])h/g, '$1'],
  [/c(?=[eiy])/g, 's'],
  [/([qg])u(?=[aeio])/g, '$1'],
  [/e?au|o[ou]/g, 'u'],
  [/e[ea]/g, 'i'],
  [/ه(?= |$)/g, 'a'],
];

/** Vowels and h, which one of two spellings often leaves out. */
export const WEAK_SYMBOLS = 'aeiuh';
const WEAK_SYMBOL_PATTERN = new RegExp(`[${WEAK_SYMBOLS}]`, 'g');

const SYMBOL_LETTERS = {
  a: 'اع',
  b: 'pب',
  d: 'دض',
  f: 'vف',
  g: 'jجغ',
  h: 'حه',
  i: 'yي',
  k: 'cqخقك',
  l: 'ل',
  m: 'م',
  n: 'ن',
  r: 'ر',
  s: 'سص',
  t: 'تثط',
  u: 'owو',
  x: 'ش',
  z: 'ذزظ',
};
const SYMBOLS_BY_LETTER = new Map(
  Object.entries(SYMBOL_LETTERS).flatMap(([symbol, letters]) =>
    letters.split('').map(letter => [letter, symbol]),
  ),
);

/**
 * Returns how normalized `text` sounds, as ASCII letters and digits without
 * spaces: "sauvage" is "sufage", and سوفاج and صوفاغ are both "sufag".
 */
export function getPhoneticKey(text) {
  return SPELLING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .split('')
    .map(letter => SYMBOLS_BY_LETTER.get(letter) ?? letter)
    .join('')
    .replace(/[^a-z0-9]/g, '')
    .replace(/([a-z])\1/g, '$1');
}

/**
 * Returns a phonetic `key` followed by its consonants, as in " sufag SFG ".
 * Two spellings of a name share most pairs of adjacent characters in this
 * form, even when their vowels differ.
 */
export function getSignature(key) {
  const consonants = key.replace(WEAK_SYMBOL_PATTERN, '').toUpperCase();
  return ` ${key} ${consonants} `;
}

export function getSignatureKey(signature) {
  return signature.slice(1, signature.indexOf(' ', 1));
}
