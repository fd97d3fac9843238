import tinycolor from 'tinycolor2';

export const METAL_COLORS = {
  gold: '#FFDA91',
  silver: '#EEF0F4',
  roseGold: '#FFC4AE',
  bronze: '#C8935E',
  black: '#45454A',
};

const COLORLESS = '#FDFEFE';
const PALE_GOLD = '#F3DC9C';
const DEFAULT_LACQUER = '#F4F1EA';
const DEFAULT_CAP_COLORS = {
  lacquer: '#18181A',
  glass: COLORLESS,
  wood: '#6B4429',
};
const GAMMA = 2.2;
const MIN_CHANNEL = 0.002;

/** Converts a CSS color to linear `[r, g, b]`. Channels stay above 0, because the shaders raise them to powers. */
export function toLinear(color) {
  const {r, g, b} = tinycolor(color).toRgb();
  return [r, g, b].map(channel =>
    Math.max((channel / 255) ** GAMMA, MIN_CHANNEL),
  );
}

export function toHex(linearColor) {
  const [r, g, b] = linearColor.map(channel => 255 * channel ** (1 / GAMMA));
  return tinycolor({r, g, b}).toHexString();
}

/** Returns the reflectance of a metal that looks like `color`. Studio shading darkens it, so it starts brighter. */
export function toMetalTint(color) {
  const linearColor = toLinear(color);
  const brightest = Math.max(...linearColor);
  return linearColor.map(
    channel => (channel / brightest) * Math.min(1.45 * brightest + 0.015, 1),
  );
}

function getBodyTint(bottle, color) {
  if (bottle.finish === 'metal') {
    return color ? toMetalTint(color) : toLinear(METAL_COLORS[bottle.metal]);
  }
  return toLinear(
    color ?? (bottle.finish === 'lacquer' ? DEFAULT_LACQUER : COLORLESS),
  );
}

/** Returns the linear base, top and liquid colors of the body. */
export function getBodyColors(bottle) {
  const baseColor = getBodyTint(bottle, bottle.glassColor);
  const topColor = bottle.topColor
    ? getBodyTint(bottle, bottle.topColor)
    : baseColor;
  // Descriptors give apparent colors. Tinted glass dilutes the liquid, or their product would be muddy.
  const liquidStrength = Math.max(
    Math.min(...baseColor),
    bottle.liquidColor ? 0.3 : 0.1,
  );
  const liquidColor = toLinear(bottle.liquidColor ?? PALE_GOLD).map(
    channel => channel ** liquidStrength,
  );
  return {baseColor, topColor, liquidColor};
}

/** Returns the approximate color of the rendered body behind the label. */
export function getApparentBodyColor(bottle) {
  const {baseColor, topColor, liquidColor} = getBodyColors(bottle);
  const isOpaque = bottle.finish === 'lacquer' || bottle.finish === 'metal';
  const brightness = bottle.finish === 'metal' ? 0.55 : 0.92;
  return toHex(
    baseColor.map(
      (channel, index) =>
        brightness *
        Math.sqrt(channel * topColor[index]) *
        (isOpaque ? 1 : liquidColor[index]),
    ),
  );
}

export function getCapColor({capMaterial, capColor, metal}) {
  if (capMaterial === 'metal') {
    return capColor ? toMetalTint(capColor) : toLinear(METAL_COLORS[metal]);
  }
  return toLinear(capColor ?? DEFAULT_CAP_COLORS[capMaterial]);
}
