import tinycolor from 'tinycolor2';

export const DISC_SIZE = 256;
export const DISC_WEBP_OPTIONS = {quality: 82, alphaQuality: 90};

const CENTER = DISC_SIZE / 2;
const RING_RADIUS = CENTER - 10;

/** Returns an SVG document: a disc of `color` lit from the top left, a gold ring, and the markup `content` on top. */
export function buildDiscSvg(color, content = '') {
  const highlightColor = tinycolor.mix(color, 'white', 16).toHexString();
  const shadowColor = tinycolor.mix(color, 'black', 24).toHexString();
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${DISC_SIZE}" height="${DISC_SIZE}">
    <radialGradient id="disc-fill" cx="0.32" cy="0.24" r="0.9">
      <stop offset="0" stop-color="${highlightColor}"/>
      <stop offset="0.5" stop-color="${color}"/>
      <stop offset="1" stop-color="${shadowColor}"/>
    </radialGradient>
    <linearGradient id="ring-stroke" x2="1" y2="1">
      <stop offset="0" stop-color="#F6E3A8"/>
      <stop offset="1" stop-color="#C79A4A"/>
    </linearGradient>
    <circle cx="${CENTER}" cy="${CENTER}" r="${CENTER}" fill="url(#disc-fill)"/>
    <circle cx="${CENTER}" cy="${CENTER}" r="${RING_RADIUS}" fill="none" stroke="url(#ring-stroke)" stroke-width="1.6"/>
    ${content}
  </svg>`;
}
