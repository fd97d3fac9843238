import tinycolor from 'tinycolor2';

const SERIES_COLORS = ['#2A9D8F', '#D6A01D', '#D0457A', '#7F78A0'];

function getHueDistance(firstColor, secondColor) {
  const difference = Math.abs(
    tinycolor(firstColor).toHsl().h - tinycolor(secondColor).toHsl().h,
  );
  return Math.min(difference, 360 - difference);
}

/** Returns four colors for either theme: accentColor, then the series colors except the one nearest to it in hue. */
export function getChartColors(accentColor) {
  const distances = SERIES_COLORS.map(color =>
    getHueDistance(color, accentColor),
  );
  const nearestIndex = distances.indexOf(Math.min(...distances));
  return [
    accentColor,
    ...SERIES_COLORS.filter((_, index) => index !== nearestIndex),
  ];
}
