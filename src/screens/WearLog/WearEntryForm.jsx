import {v4 as createId} from 'uuid';
import AppText from '../../components/AppText';
import ChoiceField from '../../components/ChoiceField';
import DeleteAction from '../../components/DeleteAction';
import FormScreen from '../../components/FormScreen';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import Toggle from '../../components/Toggle';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {CUSTOM_OCCASION, OCCASIONS, validateWearEntry} from '../../domain/wear';
import {useForm} from '../../hooks/useForm';
import {deleteWearEntry, saveWearEntry} from '../../queries/wearEntries';
import MoodField from './MoodField';
import WornPerfumesField from './WornPerfumesField';

function getInitialValues(entry, date, addedPerfumeId) {
  return {
    id: entry?.id ?? createId(),
    date,
    perfumeIds: [
      ...new Set([...(entry?.perfumeIds ?? []), addedPerfumeId]),
    ].filter(Boolean),
    mood: entry?.mood ?? null,
    occasion: entry?.occasion ?? OCCASIONS[0],
    customOccasion: entry?.customOccasion ?? '',
    note: entry?.note ?? '',
    hadHeadache: entry?.hadHeadache ?? false,
  };
}

function WearEntryForm({entry, date, addedPerfumeId}) {
  const {t, formatDate} = useLanguage();
  const today = useToday();
  const form = useForm({
    initialValues: () => getInitialValues(entry, date, addedPerfumeId),
    validate: values =>
      validateWearEntry(values, {today, hasEntry: entry !== null}),
    saveFunction: saveWearEntry,
  });
  const dateError = form.getFieldProps('date').error;

  return (
    <FormScreen
      form={form}
      title={formatDate(date, 'weekdayDayMonth')}
      headerActions={
        entry && (
          <DeleteAction
            record={entry}
            label={t('wear.delete')}
            deleteFunction={deleteWearEntry}
            restoreFunction={saveWearEntry}
            getMessage={() => t('wear.deleted')}
            onDeleted={form.finish}
          />
        )
      }>
      {dateError && (
        <AppText role="alert" color="danger">
          {dateError}
        </AppText>
      )}
      <WornPerfumesField {...form.getFieldProps('perfumeIds')} />
      <MoodField {...form.getFieldProps('mood')} />
      <ChoiceField
        label={t('wear.occasion')}
        options={OCCASIONS}
        getTitle={occasion => t(`wear.occasions.${occasion}`)}
        {...form.getFieldProps('occasion')}
      />
      {form.values.occasion === CUSTOM_OCCASION && (
        <TextField
          label={t('wear.customOccasion')}
          {...form.getFieldProps('customOccasion')}
        />
      )}
      <TextField
        label={t('wear.note')}
        placeholder={t('wear.notePlaceholder')}
        isMultiline
        {...form.getFieldProps('note')}
      />
      <Row justify="space-between">
        <AppText weight="semibold">{t('wear.hadHeadache')}</AppText>
        <Toggle
          label={t('wear.hadHeadache')}
          {...form.getFieldProps('hadHeadache')}
        />
      </Row>
    </FormScreen>
  );
}

export default WearEntryForm;
