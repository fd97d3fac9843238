import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';

const STROKE_WIDTH = 1.75;

function MirroredView(viewProps) {
  const {isRtl} = useLanguage();
  return <View style={isRtl && styles.mirrored} {...viewProps} />;
}

/** glyph is a Lucide icon; color is a theme color name or a color value. */
function Icon({
  glyph: Glyph,
  size = 22,
  color = 'textPrimary',
  isDirectional = false,
  isFilled = false,
}) {
  const {colors} = useTheme();
  const colorValue = colors[color] ?? color;
  const glyph = (
    <Glyph
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      strokeWidth={STROKE_WIDTH}
      style={styles.glyph}
    />
  );

  return isDirectional ? <MirroredView>{glyph}</MirroredView> : glyph;
}

const styles = StyleSheet.create({
  glyph: {position: 'relative', flexShrink: 0},
  mirrored: {transform: [{scaleX: -1}]},
});

export default memo(Icon);
