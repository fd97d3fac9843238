// WebP stores alpha losslessly, so its level count decides the file size. Shadows would band, so they keep every level.
const GLASS_ALPHA_STEP = 17;
const MAX_SHADOW_CHANNEL = 48;

function quantizeAlpha(pixels) {
  for (let index = 0; index < pixels.length; index += 4) {
    const isShadow = pixels[index + 1] <= MAX_SHADOW_CHANNEL;
    if (!isShadow) {
      pixels[index + 3] =
        GLASS_ALPHA_STEP * Math.round(pixels[index + 3] / GLASS_ALPHA_STEP);
    }
  }
}

/** Downsamples `source` (a canvas) to `width` by `height` and returns its RGBA pixels as Base64. */
export function readPixels(source, width, height) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context.drawImage(source, 0, 0, width, height);
  const {data} = context.getImageData(0, 0, width, height);
  quantizeAlpha(data);
  return new Uint8Array(data.buffer).toBase64();
}
