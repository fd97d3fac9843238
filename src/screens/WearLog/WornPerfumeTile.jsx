import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import PerfumeImage from '../../components/PerfumeImage';
import Touchable from '../../components/Touchable';
import TriggerBadge from '../../components/TriggerBadge';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing, TOUCH_TARGET} from '../../theme/metrics';

export const TILE_SIZE = 104;

function WornPerfumeTile({perfume, onRemove}) {
  const {t, localize} = useLanguage();
  const {colors} = useTheme();
  const name = localize(perfume);

  return (
    <View style={styles.tile}>
      <PerfumeImage perfume={perfume} width={TILE_SIZE} height={TILE_SIZE}>
        <Touchable
          label={t('common.remove', {name})}
          onPress={onRemove}
          style={styles.removeTarget}>
          <View
            style={[styles.removeDisc, {backgroundColor: colors.background}]}>
            <Icon glyph={X} size={14} />
          </View>
        </Touchable>
      </PerfumeImage>
      <AppText variant="detail" weight="semibold" numberOfLines={2}>
        {name}
      </AppText>
      <TriggerBadge perfume={perfume} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {width: TILE_SIZE, alignItems: 'flex-start', gap: spacing.xs},
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeDisc: {padding: 5, borderRadius: radii.round},
});

export default WornPerfumeTile;
