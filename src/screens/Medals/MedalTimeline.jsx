import AppText from '../../components/AppText';
import Column from '../../components/Column';
import MedalDisc from '../../components/MedalDisc';
import Section from '../../components/Section';
import TimelineItem from '../../components/TimelineItem';
import Toggle from '../../components/Toggle';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {getLocalDate} from '../../domain/dates';
import {useMutation} from '../../hooks/useMutation';
import {setMedalTimelineVisibility} from '../../queries/profiles';
import {MEDAL_ICONS} from '../../theme/icons';

function MedalTimeline({earnedMedals}) {
  const {t, formatDate} = useLanguage();
  const isVisible = useProfile().profile.isMedalTimelineVisible === 1;
  const visibility = useMutation(setMedalTimelineVisibility);
  const title = t('medals.timeline');

  return (
    <Section
      title={title}
      action={
        <Toggle label={title} value={isVisible} onChange={visibility.mutate} />
      }>
      {isVisible && (
        <Column isInset>
          {earnedMedals.length === 0 && (
            <AppText color="textSecondary">{t('medals.emptyTimeline')}</AppText>
          )}
          {earnedMedals.map(({code, earnedAt}, index) => (
            <TimelineItem
              key={code}
              marker={<MedalDisc icon={MEDAL_ICONS[code]} size={44} />}
              isLast={index === earnedMedals.length - 1}>
              <AppText role="heading" variant="subtitle">
                {t(`medals.names.${code}`)}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {formatDate(getLocalDate(earnedAt))}
              </AppText>
            </TimelineItem>
          ))}
        </Column>
      )}
    </Section>
  );
}

export default MedalTimeline;
