import path from 'node:path';
import sharp from 'sharp';
import tinycolor from 'tinycolor2';
import {readSources, ROOT_DIRECTORY} from '../../catalog/readSources';
import {renderChangedImages} from '../imageCache';
import {buildDiscSvg, DISC_SIZE, DISC_WEBP_OPTIONS} from './disc';
import {GLYPH_UNITS, readGlyphMask} from './readGlyphMask';

const GLYPH_SIZE = DISC_SIZE * 0.59;
const GLYPH_OFFSET = (DISC_SIZE - GLYPH_SIZE) / 2;
const GLYPH_SCALE = GLYPH_SIZE / GLYPH_UNITS;

function buildGlyphMarkup(glyphMask, glyphColor) {
  const highlightColor = tinycolor.mix(glyphColor, 'white', 55).toHexString();
  return `<mask id="glyph-mask">${glyphMask}</mask>
    <linearGradient id="glyph-fill" x2="0.6" y2="1">
      <stop offset="0" stop-color="${highlightColor}"/>
      <stop offset="1" stop-color="${glyphColor}"/>
    </linearGradient>
    <filter id="glyph-shadow">
      <feDropShadow dx="1.5" dy="3" stdDeviation="2.5" flood-opacity="0.4"/>
    </filter>
    <g filter="url(#glyph-shadow)">
      <g transform="translate(${GLYPH_OFFSET} ${GLYPH_OFFSET}) scale(${GLYPH_SCALE})">
        <rect width="${GLYPH_UNITS}" height="${GLYPH_UNITS}" fill="url(#glyph-fill)" mask="url(#glyph-mask)"/>
      </g>
    </g>`;
}

function buildNoteSvg({glyph, color, glyphColor}) {
  const glyphMarkup = buildGlyphMarkup(readGlyphMask(glyph), glyphColor);
  return buildDiscSvg(color, glyphMarkup);
}

/** Renders the image of each note whose SVG changed. Resolves to the rendered ids. */
export function renderNoteImages() {
  return renderChangedImages({
    outputDirectory: path.join(ROOT_DIRECTORY, 'assets/images/notes'),
    jobs: readSources().notes.map(({id, artwork}) => ({
      id,
      descriptor: {svg: buildNoteSvg(artwork)},
    })),
    renderImage: ({svg}) =>
      sharp(Buffer.from(svg)).webp(DISC_WEBP_OPTIONS).toBuffer(),
  });
}
