import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import {useLanguage} from '../../context/LanguageContext';
import {RANKING_LENGTH} from '../../queries/insights';
import {spacing, TOUCH_TARGET} from '../../theme/metrics';

/** Horizontal bars for rows of {record, wearCount}, most worn first. */
function RankingChart({title, rows, renderImage, onPress}) {
  const {t, localize, joinList} = useLanguage();
  if (rows.length === 0) {
    return null;
  }
  const Container = onPress ? Touchable : View;

  return (
    <Section title={title}>
      <Column isInset gap="sm">
        {rows.slice(0, RANKING_LENGTH).map(({record, wearCount}) => {
          const countText = t('insights.wearCount', {count: wearCount});
          const label = joinList([localize(record), countText]);
          const containerProps = onPress
            ? {label, onPress: () => onPress(record)}
            : {role: 'img', accessible: true, 'aria-label': label};
          return (
            <Container key={record.id} style={styles.row} {...containerProps}>
              {renderImage?.(record)}
              <Column isFlexible gap="xs">
                <Row>
                  <AppText
                    variant="label"
                    weight="semibold"
                    numberOfLines={2}
                    style={styles.name}>
                    {localize(record)}
                  </AppText>
                  <AppText variant="detail" color="textSecondary">
                    {countText}
                  </AppText>
                </Row>
                <ProgressBar
                  percent={(100 * wearCount) / rows[0].wearCount}
                  label={label}
                />
              </Column>
            </Container>
          );
        })}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  name: {flex: 1},
});

export default RankingChart;
