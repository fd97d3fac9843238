import tinycolor from 'tinycolor2';

const WHITE = '#FFFFFF';
const DARK_TINT_BASE = '#262423';
const NEUTRAL_BOTTLE = '#9A9189';

export const PROFILE_COLORS = {
  teal: '#00726C',
  emerald: '#2E7148',
  olive: '#66691F',
  amber: '#94600F',
  copper: '#A9502A',
  crimson: '#B0303C',
  rose: '#AD3A6B',
  plum: '#853D85',
  violet: '#6649B0',
  indigo: '#3F51A8',
  ocean: '#17689B',
  slate: '#4F5B66',
};

export const MOOD_COLORS = {
  happy: '#C99412',
  calm: '#3C9C78',
  energetic: '#E2682A',
  romantic: '#D0457A',
  tired: '#7F78A0',
  focused: '#2F7FC4',
};

export const MEDAL_COLORS = {
  highlight: '#FBE9B0',
  gold: '#D9A032',
  rim: '#C8922A',
  ring: '#FFF3CF',
  glyph: '#5A3B06',
};

const SHARED_COLORS = {
  transparent: 'transparent',
  scrim: 'rgba(12, 10, 9, 0.55)',
  white: WHITE,
  dangerFill: '#B3261E',
  warningFill: '#D6A01D',
};

const LIGHT_COLORS = {
  background: WHITE,
  raised: WHITE,
  surface: '#F7F5F2',
  border: '#E9E5E0',
  track: 'rgba(28, 25, 23, 0.1)',
  textPrimary: '#1C1917',
  textSecondary: '#6B6561',
  textOnTint: '#4A4541',
  textDisabled: '#A8A29D',
  danger: '#B3261E',
  dangerSurface: '#FDECEA',
  warning: '#7A5200',
  warningSurface: '#FFF3D6',
};

const DARK_COLORS = {
  background: '#141312',
  raised: '#33302E',
  surface: '#1F1D1C',
  border: '#33302E',
  track: 'rgba(244, 240, 235, 0.16)',
  textPrimary: '#F4F0EB',
  textSecondary: '#ABA49E',
  textOnTint: '#D2CCC6',
  textDisabled: '#6B6561',
  danger: '#F2A39C',
  dangerSurface: '#3D211F',
  warning: '#EBC373',
  warningSurface: '#38301C',
};

export function mixColors(baseColor, addedColor, percent) {
  return tinycolor.mix(baseColor, addedColor, percent).toHexString();
}

export function getProfileColors(profileColor, isDark) {
  return isDark
    ? {
        accent: mixColors(profileColor, WHITE, 48),
        accentSurface: mixColors(DARK_TINT_BASE, profileColor, 30),
      }
    : {accent: profileColor, accentSurface: mixColors(WHITE, profileColor, 10)};
}

/** Limits lightness, so that a colorless bottle still tints its backdrop and a black one does not gray it out. */
function getBackdropTint(color) {
  const {h, s, l} = tinycolor(color ?? NEUTRAL_BOTTLE).toHsl();
  return {h, s: Math.min(s, 0.8), l: Math.min(Math.max(l, 0.38), 0.55)};
}

export function createTheme(profileColor, isDark) {
  const baseColors = isDark ? DARK_COLORS : LIGHT_COLORS;
  // Every list row and card asks for its backdrop on each render.
  const backdropColors = new Map();

  /** Returns the backdrop for an image whose dominant color is tintColor, which may be null. */
  function getBackdropColor(tintColor, percent = 12) {
    const key = `${tintColor} ${percent}`;
    if (!backdropColors.has(key)) {
      backdropColors.set(
        key,
        mixColors(
          isDark ? DARK_TINT_BASE : WHITE,
          getBackdropTint(tintColor),
          percent,
        ),
      );
    }
    return backdropColors.get(key);
  }

  return {
    isDark,
    colors: {
      ...SHARED_COLORS,
      ...baseColors,
      ...getProfileColors(profileColor, isDark),
      onAccent: baseColors.background,
    },
    getBackdropColor,
  };
}
