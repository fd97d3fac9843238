import {StyleSheet, View} from 'react-native';
import {CARD_RULE_WIDTH} from '../../theme/cardTheme';
import {useCard} from './CardContext';

/** Draws a vertical rule between the English and Arabic columns of its children. */
function DividedColumns({children}) {
  const {colors, fontSizes, toPoints} = useCard();

  return (
    <View>
      <View
        style={[
          styles.rule,
          {
            top: toPoints(fontSizes.bodySize / 2),
            width: toPoints(CARD_RULE_WIDTH),
            backgroundColor: colors.rule,
          },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: {position: 'absolute', bottom: 0, left: '50%'},
});

export default DividedColumns;
