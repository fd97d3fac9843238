import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CatalogImage from '../../components/CatalogImage';
import Gradient from '../../components/Gradient';
import {arrangeArtwork} from './arrangeArtwork';
import {useCard} from './CardContext';

const FLOOR_RADIUS = 16;

/** Fits bounds, in pixels, and calls the card's onReady once every image has loaded. */
function CardArch({bounds}) {
  const {content, colors, toPoints, onReady} = useCard();
  const {arch, frames} = arrangeArtwork(content, bounds);
  const [loadedIndexes, setLoadedIndexes] = useState(new Set());
  const isLoaded = loadedIndexes.size === frames.length;
  const markLoaded = index =>
    setLoadedIndexes(indexes => new Set(indexes).add(index));
  const reportReady = useEffectEvent(() => onReady?.());

  // An effect runs after the render that shows the last image; onLoadEnd can precede it.
  useEffect(() => {
    if (isLoaded) {
      reportReady();
    }
  }, [isLoaded]);

  return (
    <View
      style={[
        styles.arch,
        {
          width: toPoints(arch.width),
          height: toPoints(arch.height),
          borderTopLeftRadius: toPoints(arch.width / 2),
          borderTopRightRadius: toPoints(arch.width / 2),
          borderBottomLeftRadius: toPoints(FLOOR_RADIUS),
          borderBottomRightRadius: toPoints(FLOOR_RADIUS),
        },
      ]}>
      <Gradient startColor={colors.archTop} endColor={colors.archBottom} />
      {frames.map((frame, index) => (
        <CatalogImage
          key={index}
          imageKey={frame.image}
          onLoadEnd={() => markLoaded(index)}
          style={[
            styles.image,
            {
              left: toPoints(frame.left),
              top: toPoints(frame.top),
              width: toPoints(frame.width),
              height: toPoints(frame.height),
              borderRadius: toPoints(frame.cornerRadius),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  arch: {overflow: 'hidden'},
  image: {position: 'absolute'},
});

export default CardArch;
