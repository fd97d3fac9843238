import {StyleSheet, View} from 'react-native';
import CardArtwork from './CardArtwork';
import {useCard} from './CardContext';

const ARCH_MARGIN = 30;

/** Puts the artwork in the gutter between the English and Arabic columns of its children. */
function FlankedArtwork({children}) {
  const {size, toPoints} = useCard();
  const columnWidth = (size.width - 2 * size.padding - size.gutter) / 2;
  const marginHorizontal = toPoints(columnWidth + ARCH_MARGIN);

  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, {marginHorizontal}]}>
        <CardArtwork />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center'},
});

export default FlankedArtwork;
