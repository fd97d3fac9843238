import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Selectable from '../../components/Selectable';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {CARD_SIZES} from '../../theme/cardTheme';
import {SCREEN_MARGIN, spacing} from '../../theme/metrics';

const OUTLINE_AREA = 480;
const OUTLINE_BOX_HEIGHT = 32;
// Four names share one row, which a larger scale would overflow.
const MAXIMUM_FONT_SCALE = 1.08;

/** Returns a rectangle of OUTLINE_AREA in the card's proportions. */
function getOutlineSize({width, height}) {
  const scale = Math.sqrt(OUTLINE_AREA / (width * height));
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}

function SizePicker({selectedSize, onSelect}) {
  const {t} = useLanguage();
  const {colors} = useTheme();

  return (
    <Row
      role="radiogroup"
      aria-label={t('cards.size')}
      align="stretch"
      style={styles.picker}>
      {Object.values(CARD_SIZES).map(size => {
        const {id, width, height} = size;
        const name = t(`cards.sizes.${id}`);
        const isSelected = size === selectedSize;
        const color = isSelected ? 'accent' : 'textPrimary';
        return (
          <Selectable
            key={id}
            label={t('cards.sizeLabel', {name, width, height})}
            isSelected={isSelected}
            onPress={() => onSelect(size)}
            style={styles.option}>
            <View style={styles.outlineBox}>
              <View
                style={[
                  styles.outline,
                  getOutlineSize(size),
                  {borderColor: colors[color]},
                ]}
              />
            </View>
            <AppText
              variant="detail"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
              isCentered>
              {name}
            </AppText>
          </Selectable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: {padding: SCREEN_MARGIN},
  option: {flex: 1, gap: spacing.xs, paddingVertical: spacing.sm},
  outlineBox: {height: OUTLINE_BOX_HEIGHT, justifyContent: 'center'},
  outline: {borderWidth: 1.5, borderRadius: 3},
});

export default SizePicker;
