/**
 * Concatenates `keys`, so that one native `indexOf` scan finds a string in all
 * of them. Each key must start and end with a delimiter, or a match could span
 * two keys.
 */
export function createKeyList(keys) {
  let length = 0;
  return {
    text: keys.join(''),
    endOffsets: keys.map(key => (length += key.length)),
  };
}

/** Returns the ascending indices of the keys that contain `substring`. */
export function findKeyIndices({text, endOffsets}, substring) {
  const keyIndices = [];
  let keyIndex = 0;
  let offset = text.indexOf(substring);
  while (offset !== -1) {
    while (endOffsets[keyIndex] <= offset) {
      keyIndex++;
    }
    keyIndices.push(keyIndex);
    offset = text.indexOf(substring, endOffsets[keyIndex]);
  }
  return keyIndices;
}
