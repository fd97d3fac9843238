import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {moveToCache} from './files';

/**
 * Resolves to the URI of a PNG of `width` x `height` pixels. `view` must be
 * laid out at that size divided by `pixelRatio`, or the image is rescaled.
 */
async function captureView(view, {width, height, fileName}) {
  // captureRef takes points on iOS and pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const temporaryUri = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
  return moveToCache(temporaryUri, fileName);
}

export const viewCapture = {
  get pixelRatio() {
    return PixelRatio.get();
  },
  captureView,
};
