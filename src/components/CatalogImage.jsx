import {memo, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import IMAGE_LOADERS from '../generated/images';
import BottleGlyph from './BottleGlyph';
import Icon from './Icon';

/**
 * A decorative bundled image; imageKey is a record's image field. A missing or
 * unreadable image shows a neutral placeholder.
 */
function CatalogImage({imageKey, resizeMode = 'contain', onLoadEnd, style}) {
  const [failedKey, setFailedKey] = useState(null);
  const source = IMAGE_LOADERS[imageKey]?.();

  if (!source || failedKey === imageKey) {
    return (
      <View
        testID="imagePlaceholder"
        onLayout={onLoadEnd}
        style={[styles.placeholder, style]}>
        <Icon glyph={BottleGlyph} size={24} color="textDisabled" />
      </View>
    );
  }
  return (
    <Image
      alt=""
      aria-hidden
      accessible={false}
      source={source}
      resizeMode={resizeMode}
      fadeDuration={0}
      onLoadEnd={onLoadEnd}
      onError={() => setFailedKey(imageKey)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {alignItems: 'center', justifyContent: 'center'},
});

export default memo(CatalogImage);
