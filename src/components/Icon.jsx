import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';

const STROKE_WIDTH = 1.75;

/** glyph is a Lucide icon; color is a theme color name or a color value. */
function Icon({
  glyph: Glyph,
  size = 22,
  color = 'textPrimary',
  isDirectional = false,
  isFilled = false,
}) {
  const {colors} = useTheme();
  const {isRtl} = useLanguage();
  const colorValue = colors[color] ?? color;

  return (
    <View aria-hidden style={isDirectional && isRtl && styles.mirrored}>
      <Glyph
        size={size}
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});

export default Icon;
