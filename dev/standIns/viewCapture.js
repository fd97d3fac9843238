import {domToBlob} from 'modern-screenshot';

const PIXEL_RATIO = 1;

export function createViewCapture(files) {
  return {
    pixelRatio: PIXEL_RATIO,

    async captureView(view, {width, height, fileName}) {
      // A phone rescales a view of another size, which blurs the image.
      if (view.offsetWidth !== width || view.offsetHeight !== height) {
        throw new Error(
          `view is ${view.offsetWidth}x${view.offsetHeight}; expected ${width}x${height}`,
        );
      }
      const blob = await domToBlob(view, {
        type: 'image/png',
        width,
        height,
        scale: PIXEL_RATIO,
      });
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return files.writeCacheFile(fileName, bytes);
    },
  };
}
