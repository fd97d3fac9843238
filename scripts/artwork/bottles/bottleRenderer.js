import {readFileSync} from 'node:fs';
import path from 'node:path';

import {chromium} from '@playwright/test';
import {build} from 'esbuild';
import sharp from 'sharp';

import {getChromiumPath} from '../../chromium';
import {createBottleScene} from './bottleScene';
import {LABEL_FONTS} from './labelFonts';

const IMAGE_WIDTH = 600;
const IMAGE_HEIGHT = 750;
const WEBP_OPTIONS = {quality: 82, effort: 3};
// SwiftShader ships with Chromium, so it works everywhere. docs/artwork.md names a faster backend.
const ANGLE_BACKEND = process.env.ANGLE_BACKEND ?? 'swiftshader';
const CHROMIUM_ARGUMENTS = [
  `--use-angle=${ANGLE_BACKEND}`,
  '--use-gl=angle',
  '--enable-gpu',
  '--ignore-gpu-blocklist',
  '--disable-accelerated-2d-canvas',
  '--disable-gpu-rasterization',
  '--enable-unsafe-swiftshader',
  '--disable-gpu-watchdog',
];

async function bundlePageScript() {
  const {outputFiles} = await build({
    entryPoints: [path.join(__dirname, 'page/renderScene.js')],
    bundle: true,
    write: false,
    globalName: 'bottlePage',
    loader: {'.glsl': 'text'},
  });
  return outputFiles[0].text;
}

function readFontFaces() {
  return Object.values(LABEL_FONTS).flatMap(
    ({fontsourceId, weight, subsets = ['latin-ext', 'latin']}) =>
      subsets.map(subset => {
        const fontPath = require.resolve(
          `@fontsource/${fontsourceId}/files/${fontsourceId}-${subset}-${weight}-normal.woff2`,
        );
        return {
          family: fontsourceId,
          weight,
          base64: readFileSync(fontPath, 'base64'),
        };
      }),
  );
}

async function loadFontFaces(fontFaces) {
  for (const {family, weight, base64} of fontFaces) {
    const fontFace = new window.FontFace(
      family,
      Uint8Array.fromBase64(base64),
      {weight},
    );
    document.fonts.add(await fontFace.load());
  }
}

/** Starts Chromium. Resolves to `renderBottle(descriptor)`, which resolves to a WebP buffer, and `close()`. */
export async function openBottleRenderer() {
  const browser = await chromium.launch({
    executablePath: getChromiumPath(),
    args: CHROMIUM_ARGUMENTS,
  });
  const page = await browser.newPage();
  await page.addScriptTag({content: await bundlePageScript()});
  await page.evaluate(loadFontFaces, readFontFaces());

  async function renderBottle(descriptor) {
    const base64 = await page.evaluate(
      json => window.bottlePage.renderScene(...JSON.parse(json)),
      JSON.stringify([
        createBottleScene(descriptor),
        IMAGE_WIDTH,
        IMAGE_HEIGHT,
      ]),
    );
    return sharp(Buffer.from(base64, 'base64'), {
      raw: {width: IMAGE_WIDTH, height: IMAGE_HEIGHT, channels: 4},
    })
      .webp(WEBP_OPTIONS)
      .toBuffer();
  }

  return {renderBottle, close: () => browser.close()};
}
