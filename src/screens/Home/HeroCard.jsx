import {StyleSheet, View} from 'react-native';
import CatalogImage from '../../components/CatalogImage';
import Column from '../../components/Column';
import Gradient from '../../components/Gradient';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme/metrics';

export const HERO_HEIGHT = 172;

function HeroCard({tintColor, imageKey, children}) {
  const {getBackdropColor} = useTheme();

  return (
    <View style={styles.card}>
      <Gradient
        startColor={getBackdropColor(tintColor, 7)}
        endColor={getBackdropColor(tintColor, 22)}
        isDiagonal
      />
      <Column isFlexible gap="md" align="flex-start" style={styles.text}>
        {children}
      </Column>
      <CatalogImage imageKey={imageKey} style={styles.bottle} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HERO_HEIGHT,
    paddingStart: 20,
    paddingEnd: spacing.md,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  text: {paddingVertical: spacing.lg},
  bottle: {width: 124, height: 155},
});

export default HeroCard;
