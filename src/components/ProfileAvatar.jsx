import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {getProfileColors} from '../theme/colors';
import {radii} from '../theme/metrics';

function ProfileAvatar({profile, size, fillColor}) {
  const {isDark} = useTheme();
  const {accent, accentSurface} = getProfileColors(profile.color, isDark);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderColor: accent,
          backgroundColor: fillColor ?? accentSurface,
        },
      ]}>
      <Text
        allowFontScaling={false}
        style={{color: accent, fontSize: size * 0.45}}>
        {profile.emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
});

export default ProfileAvatar;
