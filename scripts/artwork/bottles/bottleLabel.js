import tinycolor from 'tinycolor2';

import {
  getApparentBodyColor,
  METAL_COLORS,
  toHex,
  toMetalTint,
} from './bottleColors';

const PAPER_COLOR = '#F7F2E6';
const DARK_INK = '#1C1814';
const LIGHT_INK = '#FBF6EA';
const MIN_INK_CONTRAST = 2.4;
const PLATE_BRIGHTNESS_PERCENT = 78;

// Width and height as multiples of the shape's label area, and the largest height over width.
const STYLE_PROPORTIONS = {
  print: {width: 0.98, height: 1, maxRatio: 2.4},
  paper: {width: 1, height: 1, maxRatio: 1.3},
  oval: {width: 1.08, height: 1.04, maxRatio: 1.25},
  plate: {width: 0.94, height: 0.84, maxRatio: 1.1},
  medallion: {width: 1.02, height: 1.3, maxRatio: 1},
};

function getGroundColor(bottle) {
  switch (bottle.labelStyle) {
    case 'print':
      return getApparentBodyColor(bottle);
    case 'plate':
      return bottle.labelColor
        ? toHex(toMetalTint(bottle.labelColor))
        : METAL_COLORS[bottle.metal];
    case 'medallion':
      return bottle.labelColor ?? DARK_INK;
    default:
      return bottle.labelColor ?? PAPER_COLOR;
  }
}

/** Returns `inkColor` if it is legible on `groundColor`, otherwise the better of the dark and light inks. */
export function chooseInkColor(groundColor, inkColor) {
  if (
    inkColor &&
    tinycolor.readability(groundColor, inkColor) >= MIN_INK_CONTRAST
  ) {
    return inkColor;
  }
  return tinycolor
    .mostReadable(groundColor, [DARK_INK, LIGHT_INK])
    .toHexString();
}

/** Returns what the page needs to paint the label within `area`, or null for a bottle without one. */
export function createLabel({bottle, nameEn, nameAr, houseName}, area) {
  if (bottle.labelStyle === 'none') {
    return null;
  }
  const proportions = STYLE_PROPORTIONS[bottle.labelStyle];
  const halfWidth = area.halfWidth * proportions.width;
  const halfHeight = Math.min(
    area.halfHeight * proportions.height,
    halfWidth * proportions.maxRatio,
  );
  const groundColor = getGroundColor(bottle);
  const shadedGroundColor =
    bottle.labelStyle === 'plate'
      ? tinycolor.mix('black', groundColor, PLATE_BRIGHTNESS_PERCENT)
      : groundColor;
  return {
    style: bottle.labelStyle,
    isElliptical:
      bottle.labelStyle === 'oval' || bottle.labelStyle === 'medallion',
    font: bottle.font,
    centerY: area.centerY,
    halfWidth: bottle.labelStyle === 'medallion' ? halfHeight : halfWidth,
    halfHeight,
    groundColor,
    rimColor: METAL_COLORS[bottle.metal],
    inkColor: chooseInkColor(shadedGroundColor, bottle.inkColor),
    name: bottle.labelText ?? nameEn,
    nameAr,
    houseName,
  };
}
