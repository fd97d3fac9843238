const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function toAsciiDigits(text) {
  return text.replace(/[٠-٩۰-۹]/g, digit => {
    const codePoint = digit.charCodeAt(0);
    const zero = codePoint >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO;
    return String(codePoint - zero);
  });
}
