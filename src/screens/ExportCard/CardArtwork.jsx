import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CardArch from './CardArch';
import {useCard} from './CardContext';

/** Takes the space that the text leaves, and draws the arch once that space is known. */
function CardArtwork() {
  const {pixelRatio} = useCard();
  const [layout, setLayout] = useState(null);

  return (
    <View
      testID="cardArtwork"
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}
      style={styles.container}>
      {layout && (
        <CardArch
          bounds={{
            width: layout.width * pixelRatio,
            height: layout.height * pixelRatio,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default CardArtwork;
