import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {spacing} from '../theme/metrics';
import AppText from './AppText';

const HEIGHT = 20;
const NOTCH_PATHS = {
  ltr: 'M0 0H10L3 10L10 20H0Z',
  rtl: 'M10 0H0L7 10L0 20H10Z',
};

/** A notched flag on the top start corner of an image. */
function Ribbon({title}) {
  const {colors} = useTheme();
  const {direction} = useLanguage();

  return (
    <View style={styles.ribbon}>
      <View style={[styles.body, {backgroundColor: colors.accent}]}>
        <AppText
          variant="tab"
          weight="semibold"
          color="onAccent"
          allowFontScaling={false}>
          {title}
        </AppText>
      </View>
      <Svg width={10} height={HEIGHT} style={styles.notch}>
        <Path d={NOTCH_PATHS[direction]} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    position: 'absolute',
    top: spacing.sm,
    start: 0,
    flexDirection: 'row',
  },
  body: {
    height: HEIGHT,
    justifyContent: 'center',
    paddingStart: spacing.sm,
    paddingEnd: spacing.xs,
    marginEnd: -1,
  },
  notch: {flexShrink: 0},
});

export default Ribbon;
