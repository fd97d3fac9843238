import path from 'node:path';
import sharp from 'sharp';
import {ROOT_DIRECTORY} from '../../catalog/readSources';

const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/fonts');
const FONT_SIZE_STEP = 2;

export const LATIN_FONT = {
  name: 'Playfair Display Semi-Bold',
  filePath: path.join(FONT_DIRECTORY, 'PlayfairDisplay-SemiBold.ttf'),
};

export const ARABIC_FONT = {
  name: 'Noto Naskh Arabic Semi-Bold',
  filePath: path.join(FONT_DIRECTORY, 'NotoNaskhArabic-SemiBold.ttf'),
};

function escapeMarkup(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/**
 * Renders centered `text` at the largest size up to `maxFontSize` (in pixels) that fits `maxWidth` by `maxHeight`,
 * wrapping between words. Resolves to `{input, width, height}`, where `input` is a PNG cropped to the ink.
 */
export async function renderText({
  text,
  font,
  color,
  maxFontSize,
  maxWidth,
  maxHeight,
}) {
  for (let fontSize = maxFontSize; fontSize > 0; fontSize -= FONT_SIZE_STEP) {
    const {data, info} = await sharp({
      text: {
        text: `<span foreground="${color}" line_height="0.85">${escapeMarkup(text)}</span>`,
        font: `${font.name} ${fontSize}px`,
        fontfile: font.filePath,
        width: maxWidth,
        align: 'center',
        rgba: true,
      },
    })
      .png()
      .toBuffer({resolveWithObject: true});
    if (info.width <= maxWidth && info.height <= maxHeight) {
      return {input: data, width: info.width, height: info.height};
    }
  }
  throw new Error(`Text "${text}" does not fit ${maxWidth}x${maxHeight} px`);
}
