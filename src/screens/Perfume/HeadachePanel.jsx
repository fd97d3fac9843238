import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {StyleSheet} from 'react-native';
import {
  findTriggerNotes,
  getFlaggedNotes,
  getHeadacheRisk,
} from '../../catalog/headacheRisk';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import DiscImage from '../../components/DiscImage';
import Notice from '../../components/Notice';
import RiskBadge from '../../components/RiskBadge';
import Row from '../../components/Row';
import {useCatalog, useTriggerNoteIds} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {joinFacts} from '../../i18n/createLocalizer';
import {spacing} from '../../theme/metrics';

function HeadachePanel({perfume}) {
  const {t, localize, joinList} = useLanguage();
  const catalog = useCatalog();
  const risk = getHeadacheRisk(catalog, perfume);
  const flaggedNotes = getFlaggedNotes(catalog, perfume);
  const triggerNotes = findTriggerNotes(catalog, perfume, useTriggerNoteIds());

  return (
    <Card
      role="group"
      aria-label={t('perfume.headacheIndex')}
      style={styles.panel}>
      <Row justify="space-between">
        <AppText role="heading" variant="subtitle">
          {t('perfume.headacheIndex')}
        </AppText>
        <RiskBadge risk={risk} />
      </Row>
      {triggerNotes.length > 0 && (
        <Notice
          tone="danger"
          icon={ShieldAlert}
          title={t('perfume.containsTriggers', {
            notes: joinList(triggerNotes.map(note => localize(note))),
          })}
        />
      )}
      {flaggedNotes.map(note => (
        <Row key={note.id} gap="md" align="flex-start">
          <DiscImage record={note} size={32} />
          <Column isFlexible>
            <AppText variant="label" weight="semibold">
              {joinFacts([
                localize(note),
                t(`perfume.riskLevels.${note.headacheRisk}`),
              ])}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {localize(note, 'riskText')}
            </AppText>
          </Column>
        </Row>
      ))}
      {flaggedNotes.length === 0 && (
        <AppText variant="label" weight="regular">
          {t(`perfume.riskExplanations.${risk}`)}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('perfume.disclaimer')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.md},
});

export default HeadachePanel;
