import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOpenPerfume} from '../hooks/useOpenPerfume';
import {usePerfumeText} from '../hooks/usePerfumeText';
import {spacing} from '../theme/metrics';
import AppText from './AppText';
import PerfumeImage from './PerfumeImage';
import Ribbon from './Ribbon';
import Touchable from './Touchable';
import TriggerBadge from './TriggerBadge';

const CARD_WIDTH = 140;
/** The cards that a rail shows on the widest phone. */
export const VISIBLE_CARD_COUNT = 3;

function PerfumeCard({perfume, ribbonTitle, children}) {
  const {name, brandName} = usePerfumeText(perfume);
  const openPerfume = useOpenPerfume();

  return (
    <Touchable onPress={() => openPerfume(perfume)} style={styles.card}>
      <PerfumeImage perfume={perfume} width={CARD_WIDTH} height={156}>
        {ribbonTitle && <Ribbon title={ribbonTitle} />}
      </PerfumeImage>
      <View>
        <AppText variant="label" weight="semibold" numberOfLines={2}>
          {name}
        </AppText>
        {brandName && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {brandName}
          </AppText>
        )}
        <View style={styles.badges}>
          {children}
          <TriggerBadge perfume={perfume} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {width: CARD_WIDTH, gap: spacing.sm},
  badges: {alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs},
});

export default memo(PerfumeCard);
