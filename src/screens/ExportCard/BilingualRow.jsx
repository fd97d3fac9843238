import {StyleSheet, View} from 'react-native';
import {detectDirection} from '../../domain/textDirection';
import {useCard} from './CardContext';
import CardText from './CardText';

/** text.en on the left and text.ar on the right, gutter pixels apart. */
function BilingualRow({text, variant, gutter}) {
  const {toPoints} = useCard();
  const isTitle = variant === 'title';
  // A name that the user typed is in both columns, and keeps its own direction.
  const getDirection = (columnText, columnDirection) =>
    (isTitle && detectDirection(columnText)) || columnDirection;

  return (
    <View
      style={[styles.row, isTitle && styles.title, {gap: toPoints(gutter)}]}>
      <CardText
        variant={variant}
        direction={getDirection(text.en, 'ltr')}
        style={styles.english}>
        {text.en}
      </CardText>
      <CardText
        variant={variant}
        direction={getDirection(text.ar, 'rtl')}
        style={styles.arabic}>
        {text.ar}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  title: {alignItems: 'flex-end'},
  english: {flex: 1, textAlign: 'left'},
  arabic: {flex: 1, textAlign: 'right'},
});

export default BilingualRow;
