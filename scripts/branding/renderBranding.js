// Renders the launcher icons and launch images of both native projects from
// assets/branding/mark.svg.
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const MARK_PATH = 'assets/branding/mark.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Nafha/Images.xcassets';

const BACKGROUND_COLOR = '#00726C';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [1, 2, 3];

// An adaptive icon layer is 108 dp wide, and a launcher shows its central 72 dp.
const LAYER_SIZE = 108;
const VISIBLE_SIZE = 72;
const LEGACY_ICON_SIZE = 48;
const LAUNCH_LOGO_SIZE = 160;
const IOS_ICON_SIZE = 1024;

const markSvg = fs.readFileSync(MARK_PATH, 'utf8');

function renderLayer(pixelSize) {
  const sizedSvg = markSvg.replace(
    '<svg ',
    `<svg width="${pixelSize}" height="${pixelSize}" `,
  );
  return sharp(Buffer.from(sizedSvg));
}

function renderSquareIcon(pixelSize) {
  const layerSize = Math.round((pixelSize * LAYER_SIZE) / VISIBLE_SIZE);
  const offset = Math.round((layerSize - pixelSize) / 2);
  return renderLayer(layerSize)
    .extract({left: offset, top: offset, width: pixelSize, height: pixelSize})
    .flatten({background: BACKGROUND_COLOR});
}

async function renderRoundIcon(pixelSize) {
  const radius = pixelSize / 2;
  const maskSvg = `<svg width="${pixelSize}" height="${pixelSize}"><circle cx="${radius}" cy="${radius}" r="${radius}"/></svg>`;
  return sharp(await renderSquareIcon(pixelSize).png().toBuffer())
    .ensureAlpha()
    .composite([{input: Buffer.from(maskSvg), blend: 'dest-in'}]);
}

async function writePng(outputPath, image) {
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    await writePng(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      await renderRoundIcon(LEGACY_ICON_SIZE * scale),
    );
    await writePng(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      renderLayer(LAYER_SIZE * scale),
    );
    await writePng(
      `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      await renderRoundIcon(LAUNCH_LOGO_SIZE * scale),
    );
  }
}

async function writeIosImages() {
  await writePng(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    renderSquareIcon(IOS_ICON_SIZE),
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      await renderRoundIcon(LAUNCH_LOGO_SIZE * scale),
    );
  }
}

writeAndroidImages().then(writeIosImages);
