import {domToBlob} from 'modern-screenshot';

// Not 1, so that a length that was not converted from pixels shows in the image.
const PIXEL_RATIO = 2;

export function createViewCapture(files) {
  return {
    pixelRatio: PIXEL_RATIO,

    async captureView(view, {width, height, fileName}) {
      const viewWidth = view.offsetWidth * PIXEL_RATIO;
      const viewHeight = view.offsetHeight * PIXEL_RATIO;
      // A phone rescales a view of another size, which blurs the image.
      if (viewWidth !== width || viewHeight !== height) {
        throw new Error(
          `view is ${viewWidth}x${viewHeight} pixels; expected ${width}x${height}`,
        );
      }
      const blob = await domToBlob(view, {
        type: 'image/png',
        scale: PIXEL_RATIO,
      });
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return files.writeCacheFile(fileName, bytes);
    },
  };
}
