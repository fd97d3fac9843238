import {containsArabic} from '../../domain/textDirection';
import {getCardTextStyle, SECTION_SPACING} from '../../theme/cardTheme';

const MINIMUM_BODY_SIZE = 10;
// In order of preference; a scale is a fraction of a size's titleSize. A name that fits none takes the last minimum.
const TITLE_RANGES = [
  {lineCount: 1, minimumScale: 0.68, maximumScale: 1},
  {lineCount: 2, minimumScale: 0.6, maximumScale: 0.85},
  {lineCount: 3, minimumScale: 0.45, maximumScale: 0.62},
];

// Advance widths in em, rounded up from those of the bundled fonts. The first match applies.
const CHARACTER_WIDTHS = [
  [/[\u064B-\u0652]/, 0],
  [/[ .,'’·،ijlاأإآل]/, 0.3],
  [/[frtرزدذبتثنيئ]/, 0.42],
  [/[mwسشصض]/, 0.9],
  [/[MW]/, 1],
  [/[A-Z]/, 0.72],
  [/[ -\u024F\u0600-\u06FF]/, 0.58],
];
const OTHER_CHARACTER_WIDTH = 1.25;

function estimateWidth(text) {
  return Array.from(text).reduce((width, character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return width + (match?.[1] ?? OTHER_CHARACTER_WIDTH);
  }, 0);
}

const SPACE_WIDTH = estimateWidth(' ');

/** Wraps words of wordWidths into lines of lineWidth, both in em. A longer word breaks. */
function countLines(wordWidths, lineWidth) {
  let lineCount = 0;
  let usedWidth = Infinity;
  for (const wordWidth of wordWidths) {
    usedWidth += SPACE_WIDTH + wordWidth;
    if (usedWidth > lineWidth) {
      lineCount += Math.ceil(wordWidth / lineWidth);
      usedWidth = wordWidth % lineWidth;
    }
  }
  return lineCount;
}

/** Describes the two translations of a text, which are set side by side. */
function createRow(variant, translations, columnWidth) {
  return Object.values(translations).map(text => ({
    variant,
    columnWidth,
    isArabic: containsArabic(text),
    wordWidths: text.split(/\s+/).map(estimateWidth),
  }));
}

function estimateRowHeight(row, fontSizes) {
  const heights = row.map(({variant, isArabic, wordWidths, columnWidth}) => {
    const style = getCardTextStyle({variant, isArabic, ...fontSizes});
    const lineCount = countLines(wordWidths, columnWidth / style.fontSize);
    return lineCount * style.lineHeight + style.paddingBottom;
  });
  return Math.max(...heights);
}

function findLargestSize(minimumSize, maximumSize, isFitting) {
  let fontSize = maximumSize;
  while (fontSize > minimumSize && !isFitting(fontSize)) {
    fontSize -= 1;
  }
  return fontSize;
}

/** Returns the largest size that sets the name on the fewest lines, without breaking a word. */
function fitTitleSize(titleRow, maximumSize) {
  const isFitting = (fontSize, lineCount) =>
    titleRow.every(({wordWidths, columnWidth}) => {
      const lineWidth = columnWidth / fontSize;
      return (
        Math.max(...wordWidths) <= lineWidth &&
        countLines(wordWidths, lineWidth) <= lineCount
      );
    });

  let titleSize;
  for (const {lineCount, minimumScale, maximumScale} of TITLE_RANGES) {
    titleSize = findLargestSize(
      Math.round(maximumSize * minimumScale),
      Math.round(maximumSize * maximumScale),
      fontSize => isFitting(fontSize, lineCount),
    );
    if (isFitting(titleSize, lineCount)) {
      break;
    }
  }
  return titleSize;
}

/**
 * Returns {titleSize, bodySize, textHeight} in pixels: the largest font sizes at
 * which content fits size.textHeight, and the height that it then takes. Text
 * is estimated instead of measured, so every phone uses the same font sizes.
 */
export function fitFontSizes({name, subtitle, sections}, size) {
  const innerWidth = size.width - 2 * size.padding;
  const headingWidth = (innerWidth - size.headingGutter) / 2;
  const sectionWidth = (innerWidth - size.gutter) / 2;
  const titleRow = createRow('title', name, headingWidth);
  const rows = [
    titleRow,
    createRow('subtitle', subtitle, headingWidth),
    ...sections.map(({text}) => createRow('body', text, sectionWidth)),
    ...sections
      .filter(({label}) => label)
      .map(({label}) => createRow('label', label, sectionWidth)),
  ];

  const titleSize = fitTitleSize(titleRow, size.titleSize);
  const estimateTextHeight = bodySize =>
    rows.reduce(
      (height, row) => height + estimateRowHeight(row, {titleSize, bodySize}),
      sections.length * bodySize * SECTION_SPACING,
    );
  const bodySize = findLargestSize(
    MINIMUM_BODY_SIZE,
    Math.min(size.bodySize, titleSize),
    fontSize => estimateTextHeight(fontSize) <= size.textHeight,
  );
  return {titleSize, bodySize, textHeight: estimateTextHeight(bodySize)};
}
