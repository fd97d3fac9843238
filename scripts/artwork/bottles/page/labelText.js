import {LABEL_FONTS} from '../labelFonts';

const MEASURE_SIZE = 100;
const MAX_LINE_COUNT = 3;
const LINE_HEIGHT = 1.2;
// An extra line must enlarge the text by this factor to be chosen.
const EXTRA_LINE_GAIN = 1.12;
const HOUSE_FONT = {...LABEL_FONTS.sans, tracking: 0.14};

function setFont(context, font, size) {
  context.font = `${font.weight} ${size}px "${font.fontsourceId}", "jost", "amiri"`;
  context.letterSpacing = `${font.tracking * size}px`;
}

/** Returns every way to break `words` into exactly `lineCount` lines. */
function listLineBreaks(words, lineCount) {
  if (lineCount === 1) {
    return [[words.join(' ')]];
  }
  return words
    .slice(1)
    .flatMap((_, index) =>
      listLineBreaks(words.slice(index + 1), lineCount - 1).map(rest => [
        words.slice(0, index + 1).join(' '),
        ...rest,
      ]),
    );
}

/** Returns the line breaks and font size at which `text` is largest within `width` and `height`. */
function fitText(
  context,
  text,
  font,
  {width, height, maxSize, maxLineCount = MAX_LINE_COUNT},
) {
  const words = (font.isUppercase ? text.toUpperCase() : text).split(' ');
  const lineHeight =
    font.lineHeight ?? LINE_HEIGHT / Math.max(font.scale, 1) ** 0.5;
  setFont(context, font, MEASURE_SIZE);
  const candidates = Array.from({length: maxLineCount}, (_, index) =>
    listLineBreaks(words, index + 1),
  )
    .flat()
    .map(lines => {
      const widest = Math.max(
        ...lines.map(line => context.measureText(line).width),
      );
      const size = Math.min(
        (MEASURE_SIZE * width) / widest,
        height / (lines.length * lineHeight),
        maxSize * font.scale,
      );
      // The last term prefers balanced lines among candidates of equal size.
      const score = size / EXTRA_LINE_GAIN ** lines.length - widest * 1e-6;
      return {
        lines,
        font,
        size,
        score,
        height: lines.length * lineHeight * size,
      };
    });
  return candidates.reduce((best, candidate) =>
    candidate.score > best.score ? candidate : best,
  );
}

/** Returns the label's text blocks from top to bottom, fitted within `width` and `height`. */
export function layOutText(context, label, {width, height}) {
  const maxSize =
    Math.min(0.3 * height, 0.24 * width) * (label.name.length <= 4 ? 1.5 : 1);
  if (label.font === 'arabic') {
    return [
      fitText(context, label.nameAr, LABEL_FONTS.arabic, {
        width,
        height: 0.68 * height,
        maxSize,
        maxLineCount: 2,
      }),
      fitText(context, label.name, LABEL_FONTS.roman, {
        width: 0.9 * width,
        height: 0.3 * height,
        maxSize: 0.5 * maxSize,
        maxLineCount: 2,
      }),
    ];
  }
  const name = fitText(context, label.name, LABEL_FONTS[label.font], {
    width,
    height: 0.74 * height,
    maxSize,
  });
  if (label.name.toLowerCase().includes(label.houseName.toLowerCase())) {
    return [name];
  }
  const houseSize = Math.min(
    0.095 * height,
    (0.58 * name.size) / name.font.scale,
  );
  const house = fitText(context, label.houseName, HOUSE_FONT, {
    width: 0.86 * width,
    height: 0.18 * height,
    maxSize: houseSize,
    maxLineCount: 2,
  });
  return [
    name,
    {isRule: true, height: 1.3 * house.size, size: house.size},
    house,
  ];
}

/** Draws `blocks` centered on the origin in the current fill and stroke styles. */
export function drawText(context, blocks) {
  context.textAlign = 'center';
  let top = -blocks.reduce((sum, block) => sum + block.height, 0) / 2;
  for (const {isRule, lines, font, size, height} of blocks) {
    if (isRule) {
      context.fillRect(-size, top + 0.45 * height, 2 * size, 0.07 * size);
    } else {
      setFont(context, font, size);
      lines.forEach((line, index) => {
        const x = (font.tracking * size) / 2;
        const y =
          top +
          ((index + 0.5) * height) / lines.length +
          (0.34 * size) / font.scale;
        context.fillText(line, x, y);
        if (font.strokeWidth) {
          context.lineWidth = font.strokeWidth * size;
          context.strokeText(line, x, y);
        }
      });
    }
    top += height;
  }
}
