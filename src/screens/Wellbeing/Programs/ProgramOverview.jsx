import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconTile from '../../../components/IconTile';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import {useLanguage} from '../../../context/LanguageContext';
import {joinFacts} from '../../../i18n/createLocalizer';
import {radii, spacing} from '../../../theme/metrics';
import {AREA_ICONS} from './areaIcons';

/** The program's title and summary, then its next step. progress is the result of getProgramProgress. */
function ProgramOverview({program, progress}) {
  const {t, localize} = useLanguage();
  const {nextStep, doneDays, percent} = progress;
  const doneText = t('wellbeing.programs.doneDays', {
    doneCount: doneDays.length,
    dayCount: program.days,
  });

  return (
    <Column isInset gap="md">
      <Row gap="md">
        <IconTile icon={AREA_ICONS[program.area]} size={56} />
        <Column isFlexible>
          <AppText role="heading" variant="headline">
            {localize(program, 'title')}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {joinFacts([
              t(`wellbeing.programs.areas.${program.area}`),
              t('wellbeing.programs.dayCount', {count: program.days}),
            ])}
          </AppText>
        </Column>
      </Row>
      <AppText variant="paragraph" color="textSecondary">
        {localize(program, 'summary')}
      </AppText>
      <Card fill="accentSurface" style={styles.card}>
        <AppText variant="title" color="accent">
          {nextStep
            ? t('wellbeing.programs.day', {day: nextStep.day})
            : t('wellbeing.programs.completed')}
        </AppText>
        <AppText variant="paragraph">
          {nextStep
            ? localize(nextStep, 'text')
            : t('wellbeing.programs.completedMessage')}
        </AppText>
        <ProgressBar percent={percent} label={doneText} />
        <AppText variant="detail" color="textOnTint">
          {doneText}
        </AppText>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg, borderRadius: radii.hero},
});

export default ProgramOverview;
