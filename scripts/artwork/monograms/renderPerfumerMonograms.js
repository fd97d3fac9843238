import {createHash} from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import {readSources, ROOT_DIRECTORY} from '../../catalog/readSources';
import {renderChangedImages} from '../imageCache';
import {buildDiscSvg, DISC_SIZE, DISC_WEBP_OPTIONS} from '../notes/disc';
import {LATIN_FONT, renderText} from '../plates/renderText';

const DISC_COLORS = [
  '#1F5A48',
  '#14585E',
  '#23466B',
  '#2C3563',
  '#4A3568',
  '#63294F',
  '#722433',
  '#7F3F26',
  '#6B4E1F',
  '#4A5528',
  '#46342C',
  '#38434D',
];

const INITIALS_STYLE = {
  font: LATIN_FONT,
  color: '#F6E3B0',
  maxFontSize: 96,
  maxWidth: 164,
  maxHeight: 100,
};

const ORNAMENT_MARKUP = `<g transform="translate(${DISC_SIZE / 2} 196)" fill="#D9BC78">
  <path d="M0-5 5 0 0 5-5 0Z"/>
  <path d="M-36-.7h24v1.4h-24ZM12-.7h24v1.4H12Z"/>
</g>`;

function getInitials(name) {
  const words = name.split(' ');
  return `${words[0][0]}${words.at(-1)[0]}`.toUpperCase();
}

function getDiscColor(perfumerId) {
  const hash = createHash('sha256').update(perfumerId).digest().readUInt32BE();
  return DISC_COLORS[hash % DISC_COLORS.length];
}

async function renderMonogram({initials, color}) {
  const {input} = await renderText({...INITIALS_STYLE, text: initials});
  return sharp(Buffer.from(buildDiscSvg(color, ORNAMENT_MARKUP)))
    .composite([{input, gravity: 'center'}])
    .webp(DISC_WEBP_OPTIONS)
    .toBuffer();
}

/** Renders the monogram of each perfumer whose initials or color changed. Resolves to the rendered ids. */
export function renderPerfumerMonograms() {
  return renderChangedImages({
    outputDirectory: path.join(ROOT_DIRECTORY, 'assets/images/perfumers'),
    jobs: readSources().perfumers.map(({id, nameEn}) => ({
      id,
      descriptor: {initials: getInitials(nameEn), color: getDiscColor(id)},
    })),
    renderImage: renderMonogram,
  });
}
