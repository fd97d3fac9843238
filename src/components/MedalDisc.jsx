import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {MEDAL_COLORS} from '../theme/colors';
import {radii} from '../theme/metrics';
import Gradient from './Gradient';
import Icon from './Icon';

function MedalDisc({icon, size, isLocked = false}) {
  const {colors} = useTheme();
  const borderWidth = Math.max(1, Math.round(size / 28));

  return (
    <View
      style={[
        styles.rim,
        {
          width: size,
          height: size,
          borderWidth,
          borderColor: isLocked ? colors.border : MEDAL_COLORS.rim,
          backgroundColor: isLocked ? colors.surface : MEDAL_COLORS.ring,
          padding: borderWidth,
        },
      ]}>
      <View style={styles.face}>
        {!isLocked && (
          <Gradient
            startColor={MEDAL_COLORS.highlight}
            endColor={MEDAL_COLORS.gold}
            isDiagonal
          />
        )}
        <Icon
          glyph={icon}
          size={size * 0.44}
          color={isLocked ? 'textSecondary' : MEDAL_COLORS.glyph}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: {borderRadius: radii.round},
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});

export default MedalDisc;
