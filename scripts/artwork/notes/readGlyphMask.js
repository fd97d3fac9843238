import fs from 'node:fs';
import path from 'node:path';
import gameIcons from '@iconify-json/game-icons/icons.json';

export const GLYPH_UNITS = 512;

const GLYPH_DIRECTORY = path.join(__dirname, 'glyphs');

/**
 * Returns the SVG markup of a luminance mask, GLYPH_UNITS wide, in which white is the glyph. `glyphName` is a file in
 * glyphs/ or, failing that, a game-icons name.
 */
export function readGlyphMask(glyphName) {
  const glyphPath = path.join(GLYPH_DIRECTORY, `${glyphName}.svg`);
  if (fs.existsSync(glyphPath)) {
    const glyphSvg = fs.readFileSync(glyphPath, 'utf8');
    return `<svg width="${GLYPH_UNITS}" height="${GLYPH_UNITS}">${glyphSvg}</svg>`;
  }
  const icon = gameIcons.icons[glyphName];
  if (!icon) {
    throw new Error(
      `Glyph "${glyphName}" is in neither ${GLYPH_DIRECTORY} nor game-icons`,
    );
  }
  return `<g color="white">${icon.body}</g>`;
}
