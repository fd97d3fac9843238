import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii} from '../theme/metrics';
import Icon from './Icon';

/** An icon on a tinted square; tone is 'accent', 'danger' or 'warning'. */
function IconTile({icon, size = 44, tone = 'accent'}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[`${tone}Surface`]},
      ]}>
      <Icon glyph={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

export default IconTile;
