import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {spacing} from '../theme/metrics';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

const MINIMUM_BAR_HEIGHT = 3;
const MAXIMUM_FONT_SCALE = 1.15;

function BarText({isHighlighted, children}) {
  return (
    <AppText
      variant="tab"
      weight={isHighlighted ? 'semibold' : 'regular'}
      color={isHighlighted ? 'textPrimary' : 'textSecondary'}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={styles.text}>
      {children}
    </AppText>
  );
}

/**
 * Vertical bars in reading order. A bar is {key, label, value, valueText?, isHighlighted?}.
 * label is spoken for the whole chart, and height is that of the tallest bar.
 */
function BarChart({bars, label, height = 80}) {
  const {colors} = useTheme();
  const maximumValue = Math.max(...bars.map(bar => bar.value));

  function getBarStyle({value, isHighlighted}) {
    if (!value) {
      return {height: MINIMUM_BAR_HEIGHT, backgroundColor: colors.border};
    }
    return {
      height: Math.max(MINIMUM_BAR_HEIGHT, (value / maximumValue) * height),
      backgroundColor: isHighlighted ? colors.accent : colors.accentSurface,
    };
  }

  return (
    <Row role="img" aria-label={label} accessible gap="none" align="stretch">
      {bars.map(bar => (
        <Column key={bar.key} isFlexible gap="xs">
          <Column align="center" style={[styles.plot, {minHeight: height}]}>
            {Boolean(bar.valueText) && (
              <BarText isHighlighted={bar.isHighlighted}>
                {bar.valueText}
              </BarText>
            )}
            <View style={[styles.bar, getBarStyle(bar)]} />
          </Column>
          <BarText isHighlighted={bar.isHighlighted}>{bar.label}</BarText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs},
  bar: {width: '72%', maxWidth: 44, borderRadius: 6},
  text: {alignSelf: 'stretch'},
});

export default BarChart;
