import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme/metrics';
import Touchable from './Touchable';

/** Outlined, or filled when fill names a theme color. With onPress it is a button. */
function Card({fill, style, ...containerProps}) {
  const {colors} = useTheme();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        {backgroundColor: colors[fill], borderColor: colors[fill ?? 'border']},
        style,
      ]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radii.card,
    padding: spacing.md,
    gap: spacing.sm,
  },
});

export default Card;
