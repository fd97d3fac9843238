import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ProfileAvatar from '../../components/ProfileAvatar';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {formatNumber} from '../../domain/numbers';
import {spacing} from '../../theme/metrics';

const TABLE_GROUPS = {
  collection: ['collectionItems'],
  wear: ['wearEntries'],
  purchases: ['purchases'],
  wellbeing: [
    'waterLogs',
    'sleepLogs',
    'programProgress',
    'meditationSessions',
    'nutritionNotes',
  ],
  stories: ['stories'],
  customPerfumes: ['customPerfumes'],
};

/** Shows profiles and their records; getRowCount(tableName) counts a table's rows. */
function DataSummary({profiles, getRowCount}) {
  const {t} = useLanguage();
  const {colors} = useTheme();

  return (
    <Card>
      <Row isWrapped gap="md">
        {profiles.map(profile => (
          <Row key={profile.id} style={styles.profile}>
            <ProfileAvatar profile={profile} size={36} />
            <AppText
              weight="semibold"
              isVerbatim
              numberOfLines={2}
              style={styles.name}>
              {profile.name}
            </AppText>
          </Row>
        ))}
      </Row>
      <Column gap="sm" style={[styles.counts, {borderColor: colors.border}]}>
        {Object.entries(TABLE_GROUPS).map(([groupName, tableNames]) => (
          <Row key={groupName} justify="space-between" accessible>
            <AppText color="textSecondary" style={styles.name}>
              {t(`settings.records.${groupName}`)}
            </AppText>
            <AppText weight="semibold">
              {formatNumber(
                tableNames.reduce(
                  (sum, tableName) => sum + getRowCount(tableName),
                  0,
                ),
              )}
            </AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: {maxWidth: '100%'},
  name: {flexShrink: 1},
  counts: {marginTop: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1},
});

export default DataSummary;
