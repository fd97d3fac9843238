import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {useLanguage} from '../../context/LanguageContext';
import {MOODS} from '../../domain/wear';
import {MOOD_COLORS} from '../../theme/colors';
import {MOOD_ICONS} from '../../theme/icons';
import {radii} from '../../theme/metrics';

/** One stacked bar per row; a row has its perfume as record and one count per mood. */
function MoodsByPerfume({rows}) {
  const {t, localize, joinList} = useLanguage();

  return (
    <Section title={t('insights.moods')}>
      <Column isInset gap="lg">
        {rows.map(row => {
          const name = localize(row.record);
          const moods = MOODS.filter(mood => row[mood] > 0).sort(
            (first, second) => row[second] - row[first],
          );
          const getMoodText = mood => `${t(`wear.moods.${mood}`)} ${row[mood]}`;
          return (
            <Column
              key={row.perfumeId}
              role="img"
              accessible
              aria-label={`${name}: ${joinList(moods.map(getMoodText))}`}
              gap="xs">
              <AppText variant="label" weight="semibold" numberOfLines={2}>
                {name}
              </AppText>
              <View style={styles.bar}>
                {moods.map(mood => (
                  <View
                    key={mood}
                    style={{
                      flex: row[mood],
                      backgroundColor: MOOD_COLORS[mood],
                    }}
                  />
                ))}
              </View>
              <Row isWrapped>
                {moods.map(mood => (
                  <Row key={mood} gap="xs">
                    <Icon
                      glyph={MOOD_ICONS[mood]}
                      size={14}
                      color={MOOD_COLORS[mood]}
                    />
                    <AppText variant="caption" color="textSecondary">
                      {getMoodText(mood)}
                    </AppText>
                  </Row>
                ))}
              </Row>
            </Column>
          );
        })}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});

export default MoodsByPerfume;
