import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import NoteTile from '../../components/NoteTile';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme/metrics';

const TIER_TINT_PERCENTS = {top: 7, heart: 13, base: 19};

function Pyramid({perfume}) {
  const {t} = useLanguage();
  const {getBackdropColor} = useTheme();
  const {notesById} = useCatalog();

  return (
    <Section title={t('perfume.pyramid')}>
      <Column isInset gap="xs" align="center">
        {Object.entries(TIER_TINT_PERCENTS).map(([tier, tintPercent]) => {
          const notes = perfume.pyramid[tier]
            .map(noteId => notesById.get(noteId))
            .filter(Boolean);
          return (
            <View
              key={tier}
              role="group"
              aria-label={t(`perfume.tiers.${tier}`)}
              style={[
                styles.tier,
                TIER_STYLES[tier],
                {backgroundColor: getBackdropColor(perfume.color, tintPercent)},
              ]}>
              <View>
                <AppText variant="label" weight="semibold" isCentered>
                  {t(`perfume.tiers.${tier}`)}
                </AppText>
                <AppText variant="caption" color="textOnTint" isCentered>
                  {t(`perfume.tierHints.${tier}`)}
                </AppText>
              </View>
              <Row isWrapped justify="center" align="flex-start">
                {notes.map(note => (
                  <NoteTile key={note.id} note={note} />
                ))}
              </Row>
            </View>
          );
        })}
        {perfume.isPyramidEditorial && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('perfume.editorialPyramid')}
          </AppText>
        )}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  tier: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
});

const TIER_STYLES = {
  top: {width: '72%', borderTopLeftRadius: 88, borderTopRightRadius: 88},
  heart: {
    width: '86%',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  base: {
    width: '100%',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
};

export default Pyramid;
