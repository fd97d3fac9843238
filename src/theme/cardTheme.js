import {mixColors} from './colors';
import {FONTS} from './typography';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const GOLD = '#F3DFA9';
const GOLD_RULE = 'rgba(243, 223, 169, 0.45)';

export const CARD_RULE_WIDTH = 2;
export const CARD_PREVIEW_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.22)';

/**
 * Every length is in pixels of the exported image. `gutter` separates the
 * English and Arabic columns. `textHeight` is the most that the name, subtitle
 * and sections may take together, and `titleSize` and `bodySize` are the
 * largest font sizes.
 */
export const CARD_SIZES = {
  square: {
    id: 'square',
    width: 1080,
    height: 1080,
    frameInset: 28,
    padding: 68,
    gap: 28,
    headingGutter: 64,
    gutter: 448,
    textHeight: 830,
    titleSize: 68,
    bodySize: 28,
    footnoteSize: 18,
  },
  portrait: {
    id: 'portrait',
    width: 1080,
    height: 1350,
    frameInset: 28,
    padding: 68,
    gap: 28,
    headingGutter: 64,
    gutter: 64,
    textHeight: 560,
    titleSize: 68,
    bodySize: 27,
    footnoteSize: 18,
  },
  story: {
    id: 'story',
    width: 1080,
    height: 1920,
    frameInset: 30,
    padding: 76,
    gap: 44,
    headingGutter: 64,
    gutter: 64,
    textHeight: 800,
    titleSize: 78,
    bodySize: 33,
    footnoteSize: 22,
  },
  landscape: {
    id: 'landscape',
    width: 1200,
    height: 628,
    frameInset: 18,
    padding: 46,
    gap: 12,
    headingGutter: 404,
    gutter: 404,
    textHeight: 480,
    titleSize: 52,
    bodySize: 23,
    footnoteSize: 14,
  },
};

// Sizes are multiples of the font size. `baselineOffset` lifts the Latin title to the Arabic baseline.
const TITLE_STYLES = {
  latin: {fontFamily: FONTS.latinTitle, lineHeight: 1.2, baselineOffset: 0.32},
  arabic: {fontFamily: FONTS.arabicTitle, lineHeight: 1.6, baselineOffset: 0},
};

// `scale` multiplies the body size. Both scripts share a line height, so their lines align.
const BODY_STYLES = {
  subtitle: {fontFamily: FONTS.medium, color: 'gold', scale: 1},
  label: {fontFamily: FONTS.medium, color: 'gold', scale: 0.8},
  body: {fontFamily: FONTS.regular, color: 'text', scale: 1},
  footnote: {fontFamily: FONTS.regular, color: 'mutedText', scale: 1},
};
const BODY_LINE_HEIGHT = 1.6;

/** The space above each section, as a multiple of the body size. */
export const SECTION_SPACING = 0.7;

/** Returns {fontFamily, color, fontSize, lineHeight, paddingBottom}, in pixels; color is a key of getCardColors. */
export function getCardTextStyle({variant, isArabic, titleSize, bodySize}) {
  if (variant === 'title') {
    const {fontFamily, lineHeight, baselineOffset} =
      TITLE_STYLES[isArabic ? 'arabic' : 'latin'];
    return {
      fontFamily,
      color: 'text',
      fontSize: titleSize,
      lineHeight: Math.round(titleSize * lineHeight),
      paddingBottom: Math.round(titleSize * baselineOffset),
    };
  }
  const {fontFamily, color, scale} = BODY_STYLES[variant];
  const fontSize = Math.round(bodySize * scale);
  return {
    fontFamily,
    color,
    fontSize,
    lineHeight: Math.round(fontSize * BODY_LINE_HEIGHT),
    paddingBottom: 0,
  };
}

/** A card's colors depend on the profile color alone, not on the light or dark theme. */
export function getCardColors(profileColor) {
  return {
    backgroundTop: mixColors(profileColor, BLACK, 14),
    backgroundBottom: mixColors(profileColor, BLACK, 58),
    archTop: WHITE,
    archBottom: mixColors(WHITE, profileColor, 17),
    text: WHITE,
    mutedText: mixColors(WHITE, profileColor, 28),
    gold: GOLD,
    rule: GOLD_RULE,
  };
}
