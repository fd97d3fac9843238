import {StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

/** A short text with an icon on a tint; tone is 'accent', 'danger' or 'warning'. */
function Notice({tone = 'accent', icon, text, ...cardProps}) {
  return (
    <Card fill={`${tone}Surface`} style={styles.notice} {...cardProps}>
      <Icon glyph={icon} size={20} color={tone} />
      <AppText variant="label" color={tone} style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});

export default Notice;
