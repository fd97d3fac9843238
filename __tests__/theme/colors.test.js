import tinycolor from 'tinycolor2';
import {createTheme, PROFILE_COLORS} from '../../src/theme/colors';

const MINIMUM_CONTRAST = 4.5;
const TEXT_PAIRS = [
  ['accent', 'background'],
  ['accent', 'accentSurface'],
  ['onAccent', 'accent'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'accentSurface'],
  ['danger', 'dangerSurface'],
  ['warning', 'warningSurface'],
];

describe.each([
  ['light', false],
  ['dark', true],
])('%s theme', (_themeName, isDark) => {
  test.each(Object.entries(PROFILE_COLORS))(
    'keeps text readable with %s',
    (_colorName, profileColor) => {
      const {colors} = createTheme(profileColor, isDark);

      const unreadablePairs = TEXT_PAIRS.filter(
        ([text, fill]) =>
          tinycolor.readability(colors[text], colors[fill]) < MINIMUM_CONTRAST,
      );

      expect(unreadablePairs).toEqual([]);
    },
  );
});
