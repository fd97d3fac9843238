import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {suggestOwnedPerfume} from '../../catalog/dailySuggestion';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import PerfumeImage from '../../components/PerfumeImage';
import Row from '../../components/Row';
import {useCatalog, useTriggerNoteIds} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useServices} from '../../context/ServicesContext';
import {useDayPeriod, useToday} from '../../context/TodayContext';
import {getSeason} from '../../domain/seasons';
import {useQuery} from '../../hooks/useQuery';
import {joinFacts} from '../../i18n/createLocalizer';
import {listOwnedByLastWear} from '../../queries/insights';

function getReason(t, {suitsSeason, suitsTime, unwornDayCount}, season, time) {
  const seasonName = t(`insights.suggestion.seasons.${season}`);
  const suitedText = suitsSeason
    ? t(
        suitsTime
          ? `insights.suggestion.suitsSeasonAndTime.${time}`
          : 'insights.suggestion.suitsSeason',
        {season: seasonName},
      )
    : suitsTime && t(`insights.suggestion.suitsTime.${time}`);
  const unwornText =
    unwornDayCount === null
      ? t('perfume.notWorn')
      : t('insights.unwornDays', {count: unwornDayCount});
  return joinFacts([suitedText, unwornText]);
}

function SuggestionCard() {
  const navigation = useNavigation();
  const {t, localize} = useLanguage();
  const catalog = useCatalog();
  const triggerNoteIds = useTriggerNoteIds();
  const today = useToday();
  const season = getSeason(today, useServices().getDeviceLocale());
  const time = useDayPeriod() === 'evening' ? 'night' : 'day';
  const {data: ownedPerfumes} = useQuery(listOwnedByLastWear);
  const suggestion = useMemo(
    () =>
      suggestOwnedPerfume(catalog, ownedPerfumes ?? [], {
        today,
        season,
        time,
        triggerNoteIds,
      }),
    [catalog, ownedPerfumes, today, season, time, triggerNoteIds],
  );
  if (!suggestion) {
    return null;
  }
  const {perfume} = suggestion;

  return (
    <Card>
      <Row gap="md">
        <PerfumeImage perfume={perfume} />
        <Column isFlexible>
          <AppText variant="caption" weight="semibold" color="accent">
            {t('insights.suggestion.title')}
          </AppText>
          <AppText variant="subtitle" numberOfLines={2}>
            {localize(perfume)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {getReason(t, suggestion, season, time)}
          </AppText>
        </Column>
        <Button
          variant="tinted"
          title={t('insights.suggestion.wear')}
          onPress={() =>
            navigation.navigate('WearEntry', {
              date: today,
              perfumeId: perfume.id,
            })
          }
        />
      </Row>
    </Card>
  );
}

export default SuggestionCard;
