// Each name is the PostScript name of a file in assets/fonts.
export const FONTS = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
  latinTitle: 'PlayfairDisplay-SemiBold',
  arabicTitle: 'NotoNaskhArabic-SemiBold',
};

const LATIN_LINE_HEIGHT = 1.35;
const LATIN_PARAGRAPH_LINE_HEIGHT = 1.55;
const ARABIC_LINE_HEIGHT = 1.65;
const ARABIC_PARAGRAPH_LINE_HEIGHT = 1.8;

const VARIANTS = {
  display: {fontSize: 28, weight: 'title'},
  headline: {fontSize: 24, weight: 'title'},
  title: {fontSize: 20, weight: 'title'},
  largeFigure: {fontSize: 34, weight: 'semibold'},
  figure: {fontSize: 22, weight: 'semibold'},
  subtitle: {fontSize: 16, weight: 'semibold'},
  body: {fontSize: 15, weight: 'regular'},
  paragraph: {fontSize: 15, weight: 'regular', isParagraph: true},
  label: {fontSize: 14, weight: 'medium'},
  detail: {fontSize: 13, weight: 'regular'},
  caption: {fontSize: 12, weight: 'regular'},
  tab: {fontSize: 11, weight: 'regular'},
};

export function getTextStyle({variant, weight, isArabic}) {
  const {fontSize, isParagraph, weight: defaultWeight} = VARIANTS[variant];
  const titleFont = isArabic ? FONTS.arabicTitle : FONTS.latinTitle;
  const [lineHeight, paragraphLineHeight] = isArabic
    ? [ARABIC_LINE_HEIGHT, ARABIC_PARAGRAPH_LINE_HEIGHT]
    : [LATIN_LINE_HEIGHT, LATIN_PARAGRAPH_LINE_HEIGHT];
  return {
    fontSize,
    fontFamily:
      defaultWeight === 'title' ? titleFont : FONTS[weight ?? defaultWeight],
    lineHeight: Math.ceil(
      fontSize * (isParagraph ? paragraphLineHeight : lineHeight),
    ),
  };
}
