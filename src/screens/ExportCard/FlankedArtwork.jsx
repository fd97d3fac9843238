import {StyleSheet, View} from 'react-native';
import CardArtwork from './CardArtwork';
import {useCard} from './CardContext';

const ARCH_MARGIN = 30;

/** Puts the artwork in the gutter between the English and Arabic columns of its children. */
function FlankedArtwork({children}) {
  const {size, toPoints} = useCard();
  const width = toPoints(size.gutter - 2 * ARCH_MARGIN);

  return (
    <View style={styles.container}>
      <View style={[styles.gutter, {width}]}>
        <CardArtwork />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center'},
  gutter: {position: 'absolute', top: 0, bottom: 0, alignSelf: 'center'},
});

export default FlankedArtwork;
