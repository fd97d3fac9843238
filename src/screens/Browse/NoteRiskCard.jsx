import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import RiskBadge from '../../components/RiskBadge';
import Row from '../../components/Row';
import Toggle from '../../components/Toggle';
import {useCatalog, useTriggerNoteIds} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useToggleTrigger} from '../../hooks/useToggleTrigger';

/** A note's editorial headache flag, and the profile's own trigger switch. */
function NoteRiskCard({note}) {
  const {t, localize} = useLanguage();
  const {notesById} = useCatalog();
  const triggerNoteIds = useTriggerNoteIds();
  const toggleTrigger = useToggleTrigger();
  const hint = triggerNoteIds.includes(note.parentId)
    ? t('triggers.inherited', {name: localize(notesById.get(note.parentId))})
    : t('triggers.toggleHint');

  return (
    <Column gap="md">
      <Card>
        <Row justify="space-between">
          <AppText role="heading" variant="subtitle">
            {t('perfume.headacheIndex')}
          </AppText>
          <RiskBadge risk={note.headacheRisk} />
        </Row>
        <AppText>{localize(note, 'riskText')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('perfume.disclaimer')}
        </AppText>
      </Card>
      <Card fill="surface">
        <Row gap="md">
          <Column isFlexible>
            <AppText weight="semibold">{t('triggers.toggle')}</AppText>
            <AppText variant="detail" color="textSecondary">
              {hint}
            </AppText>
          </Column>
          <Toggle
            label={t('triggers.toggle')}
            value={triggerNoteIds.includes(note.id)}
            onChange={() => toggleTrigger(note.id)}
          />
        </Row>
      </Card>
    </Column>
  );
}

export default NoteRiskCard;
