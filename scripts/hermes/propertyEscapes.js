// The phone's Hermes supports \p{...} in regular expressions, but this older VM
// does not. Babel rewrites literals; this covers patterns built from strings.

const MAX_CODE_POINT = 0x10ffff;

function escapeCodePoint(codePoint) {
  return `\\u{${codePoint.toString(16)}}`;
}

/** Returns the contents of a character class equal to `\p{propertyName}`. */
function getClassRanges(propertyName) {
  const pattern = new RegExp(`\\p{${propertyName}}`, 'u');
  let ranges = '';
  let wasMatch = false;
  for (let codePoint = 0; codePoint <= MAX_CODE_POINT; codePoint++) {
    const isMatch = pattern.test(String.fromCodePoint(codePoint));
    if (isMatch !== wasMatch) {
      ranges += isMatch
        ? `${escapeCodePoint(codePoint)}-`
        : escapeCodePoint(codePoint - 1);
      wasMatch = isMatch;
    }
  }
  return ranges;
}

const POLYFILL_FUNCTION = String.raw`function (rangesByProperty) {
  var NativeRegExp = RegExp;
  function expandEscapes(source) {
    var isInClass = false;
    return source.replace(/\\p\{(\w+)\}|\\.|[[\]]/g, function (token, property) {
      if (token.length === 1) isInClass = token === '[';
      var ranges = rangesByProperty[property];
      return !ranges ? token : isInClass ? ranges : '[' + ranges + ']';
    });
  }
  RegExp = function (source, flags) {
    return new NativeRegExp(typeof source === 'string' ? expandEscapes(source) : source, flags);
  };
  RegExp.prototype = NativeRegExp.prototype;
}`;

/** Returns the code that `script` needs first for its property escapes, if any. */
export function createPropertyEscapePolyfill(script) {
  const propertyNames = new Set(
    [...script.matchAll(/\\\\p\{(\w+)\}/g)].map(match => match[1]),
  );
  if (propertyNames.size === 0) {
    return '';
  }
  const rangesByProperty = Object.fromEntries(
    [...propertyNames].map(name => [name, getClassRanges(name)]),
  );
  return `(${POLYFILL_FUNCTION})(${JSON.stringify(rangesByProperty)});`;
}
