import Apple from 'lucide-react-native/icons/apple';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import {useLanguage} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import {listLatestNutritionNotes} from '../../../queries/nutritionNotes';
import {SCREEN_MARGIN, spacing} from '../../../theme/metrics';
import HistoryList from '../HistoryList';

const PREVIEW_LINE_COUNT = 4;

function NutritionScreen({navigation}) {
  const {t, formatRelativeDate} = useLanguage();
  const today = useToday();

  const renderNote = note => (
    <Card
      style={styles.note}
      onPress={() => navigation.navigate('NutritionNote', {note})}>
      <AppText variant="detail" weight="semibold" color="accent">
        {formatRelativeDate(note.date, today)}
      </AppText>
      <AppText
        variant="paragraph"
        isVerbatim
        numberOfLines={PREVIEW_LINE_COUNT}>
        {note.text}
      </AppText>
    </Card>
  );

  return (
    <Screen>
      <Header title={t('wellbeing.nutrition.title')} />
      <HistoryList
        queryFunction={listLatestNutritionNotes}
        renderRecord={renderNote}
        emptyState={
          <EmptyState
            icon={Apple}
            title={t('wellbeing.nutrition.empty')}
            message={t('wellbeing.nutrition.emptyHint')}
          />
        }
      />
      <BottomBar>
        <Button
          title={t('wellbeing.nutrition.add')}
          icon={Plus}
          isFlexible
          onPress={() => navigation.navigate('NutritionNote')}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: spacing.xs,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
  },
});

export default NutritionScreen;
