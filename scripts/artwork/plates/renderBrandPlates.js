import path from 'node:path';
import sharp from 'sharp';
import tinycolor from 'tinycolor2';
import {readSources, ROOT_DIRECTORY} from '../../catalog/readSources';
import {renderChangedImages} from '../imageCache';
import {ARABIC_FONT, LATIN_FONT, renderText} from './renderText';

const PLATE_WIDTH = 600;
const PLATE_HEIGHT = 400;
const FRAME_INSET = 24;
const NAME_GAP = 28;
const WEBP_OPTIONS = {quality: 86, smartSubsample: true};

const ENGLISH_NAME_STYLE = {
  font: LATIN_FONT,
  color: '#F6E3B0',
  maxFontSize: 76,
  maxWidth: 480,
  maxHeight: 160,
};

const ARABIC_NAME_STYLE = {
  font: ARABIC_FONT,
  color: '#E2C88A',
  maxFontSize: 46,
  maxWidth: 460,
  maxHeight: 66,
};

function buildBackgroundSvg(color) {
  const highlightColor = tinycolor(color).lighten(4).toHexString();
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PLATE_WIDTH}" height="${PLATE_HEIGHT}">
    <linearGradient id="plate-fill" x2="1" y2="1">
      <stop offset="0" stop-color="${highlightColor}"/>
      <stop offset="1" stop-color="${color}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#plate-fill)"/>
    <rect x="${FRAME_INSET}" y="${FRAME_INSET}" rx="14"
      width="${PLATE_WIDTH - 2 * FRAME_INSET}" height="${PLATE_HEIGHT - 2 * FRAME_INSET}"
      fill="none" stroke="#D9BC78" stroke-opacity="0.7" stroke-width="2"/>
  </svg>`;
}

function centerHorizontally({input, width}, top) {
  return {input, top, left: Math.round((PLATE_WIDTH - width) / 2)};
}

async function renderPlate({nameEn, nameAr, color}) {
  const englishName = await renderText({...ENGLISH_NAME_STYLE, text: nameEn});
  const arabicName = await renderText({...ARABIC_NAME_STYLE, text: nameAr});
  const blockHeight = englishName.height + NAME_GAP + arabicName.height;
  const blockTop = Math.round((PLATE_HEIGHT - blockHeight) / 2);
  return sharp(Buffer.from(buildBackgroundSvg(color)))
    .composite([
      centerHorizontally(englishName, blockTop),
      centerHorizontally(arabicName, blockTop + englishName.height + NAME_GAP),
    ])
    .webp(WEBP_OPTIONS)
    .toBuffer();
}

/** Renders the plate of each brand whose names or color changed. Resolves to the rendered ids. */
export function renderBrandPlates() {
  return renderChangedImages({
    outputDirectory: path.join(ROOT_DIRECTORY, 'assets/images/brands'),
    jobs: readSources().brands.map(({id, nameEn, nameAr, color}) => ({
      id,
      descriptor: {nameEn, nameAr, color},
    })),
    renderImage: renderPlate,
  });
}
