import {StyleSheet, View} from 'react-native';
import {getPerfume} from '../../catalog/lookups';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import MoodBadge from '../../components/MoodBadge';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {usePerfumeText} from '../../hooks/usePerfumeText';
import {joinFacts} from '../../i18n/createLocalizer';
import HeroCard from './HeroCard';

function TodayEntryCard({entry, onPress}) {
  const {t} = useLanguage();
  const [perfumeId, ...otherIds] = entry.perfumeIds;
  const perfume = getPerfume(useCatalog(), perfumeId);
  const {name, brandName} = usePerfumeText(perfume);
  const otherPerfumesText =
    otherIds.length > 0 && t('wear.morePerfumes', {count: otherIds.length});

  return (
    <Touchable onPress={onPress}>
      <HeroCard tintColor={perfume.color} imageKey={perfume.image}>
        <View>
          <AppText variant="detail" weight="semibold" color="accent">
            {t('home.wearingToday')}
          </AppText>
          <AppText variant="headline" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" color="textOnTint">
            {joinFacts([brandName, otherPerfumesText])}
          </AppText>
        </View>
        <Row isWrapped style={styles.badges}>
          <MoodBadge mood={entry.mood} tone="plain" />
          <Badge
            tone="plain"
            title={
              entry.customOccasion ?? t(`wear.occasions.${entry.occasion}`)
            }
          />
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badges: {alignSelf: 'stretch'},
});

export default TodayEntryCard;
