import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import {useLanguage} from '../../../context/LanguageContext';
import {useProfile} from '../../../context/ProfileContext';
import {useToday} from '../../../context/TodayContext';
import {formatNumber} from '../../../domain/numbers';
import {getWaterProgress} from '../../../domain/water';
import {useQuery} from '../../../hooks/useQuery';
import {getWaterTotal} from '../../../queries/waterLogs';
import {radii, spacing} from '../../../theme/metrics';
import QuickAddButtons from './QuickAddButtons';
import WaterRing from './WaterRing';

/** Today's water with quick add. With onPress, its title is a button. */
function WaterSummary({title, onPress}) {
  const {t} = useLanguage();
  const {profile} = useProfile();
  const totalQuery = useQuery(getWaterTotal, useToday());
  const TitleContainer = onPress ? Touchable : View;

  function describeProgress(totalMl) {
    const {remainingMl} = getWaterProgress(totalMl, profile.waterGoalMl);
    return remainingMl > 0
      ? t('wellbeing.water.remaining', {ml: remainingMl})
      : t('wellbeing.water.goalReached');
  }

  return (
    <QueryView query={totalQuery} skeletonHeight={158}>
      {totalMl => (
        <Card fill="accentSurface" style={styles.card}>
          <WaterRing
            totalMl={totalMl}
            size={124}
            strokeWidth={10}
            trackColor="background">
            <AppText variant="figure" maxFontSizeMultiplier={1.2}>
              {formatNumber(totalMl)}
            </AppText>
            <AppText
              variant="caption"
              color="textOnTint"
              maxFontSizeMultiplier={1.2}>
              {t('wellbeing.water.unit')}
            </AppText>
          </WaterRing>
          <Column isFlexible gap="md">
            <TitleContainer onPress={onPress}>
              <Row justify="space-between">
                <AppText variant="title">{title}</AppText>
                {onPress && (
                  <Icon
                    glyph={ChevronRight}
                    size={18}
                    color="textOnTint"
                    isDirectional
                  />
                )}
              </Row>
              <AppText variant="detail" color="textOnTint">
                {describeProgress(totalMl)}
              </AppText>
            </TitleContainer>
            <QuickAddButtons variant="primary" />
          </Column>
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.hero,
  },
});

export default WaterSummary;
