import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {useMemo} from 'react';
import {View} from 'react-native';
import {
  findRecurringNotes,
  MINIMUM_HEADACHE_DAY_COUNT,
} from '../../catalog/wearPatterns';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import QueryView from '../../components/QueryView';
import Section from '../../components/Section';
import {useCatalog, useTriggerNoteIds} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useQuery} from '../../hooks/useQuery';
import {listHeadacheDayGroups} from '../../queries/insights';
import NoteActionRow from './NoteActionRow';

const NOTE_COUNT = 8;

function getExplanation(t, {headacheDayCount, notes}) {
  if (headacheDayCount < MINIMUM_HEADACHE_DAY_COUNT) {
    return t('triggers.notEnough', {
      minimumCount: MINIMUM_HEADACHE_DAY_COUNT,
      headacheDayCount,
    });
  }
  return notes.length > 0
    ? t('triggers.recurringHint')
    : t('triggers.noneRecur');
}

function RecurringNotes({onMark}) {
  const {t, localize} = useLanguage();
  const catalog = useCatalog();
  const triggerNoteIds = useTriggerNoteIds();
  const groupsQuery = useQuery(listHeadacheDayGroups);
  const recurrence = useMemo(
    () => findRecurringNotes(catalog, groupsQuery.data ?? []),
    [catalog, groupsQuery.data],
  );

  const renderRow = ({note, headacheDayCount, otherDayCount}) => (
    <NoteActionRow
      key={note.id}
      note={note}
      subtitle={[
        t('triggers.headacheDays', {
          part: headacheDayCount,
          total: recurrence.headacheDayCount,
        }),
        t('triggers.otherDays', {
          part: otherDayCount,
          total: recurrence.otherDayCount,
        }),
      ].join('\n')}
      action={
        !triggerNoteIds.includes(note.id) && {
          icon: CirclePlus,
          color: 'accent',
          label: t('triggers.mark', {name: localize(note)}),
          onPress: () => onMark(note.id),
        }
      }
    />
  );

  return (
    <Section title={t('triggers.recurring')}>
      <QueryView query={groupsQuery}>
        {() => (
          <>
            <Column isInset>
              <AppText variant="label" weight="regular" color="textSecondary">
                {getExplanation(t, recurrence)}
              </AppText>
            </Column>
            <View>{recurrence.notes.slice(0, NOTE_COUNT).map(renderRow)}</View>
          </>
        )}
      </QueryView>
    </Section>
  );
}

export default RecurringNotes;
