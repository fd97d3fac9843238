import {v4 as createId} from 'uuid';
import DateField from '../../../components/DateField';
import DeleteAction from '../../../components/DeleteAction';
import FormScreen from '../../../components/FormScreen';
import TextField from '../../../components/TextField';
import {useLanguage} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import {validateNutritionNote} from '../../../domain/nutrition';
import {useForm} from '../../../hooks/useForm';
import {
  deleteNutritionNote,
  saveNutritionNote,
} from '../../../queries/nutritionNotes';

/** Edits params.note, or creates a note without it. */
function NutritionNoteScreen({route}) {
  const note = route.params?.note;
  const {t} = useLanguage();
  const today = useToday();
  const form = useForm({
    initialValues: () => note ?? {id: createId(), date: today, text: ''},
    validate: validateNutritionNote,
    saveFunction: saveNutritionNote,
  });

  return (
    <FormScreen
      form={form}
      title={
        note
          ? t('wellbeing.nutrition.editTitle')
          : t('wellbeing.nutrition.newTitle')
      }
      headerActions={
        note && (
          <DeleteAction
            record={note}
            label={t('wellbeing.nutrition.delete')}
            deleteFunction={deleteNutritionNote}
            restoreFunction={saveNutritionNote}
            getMessage={() => t('wellbeing.nutrition.deleted')}
            onDeleted={form.finish}
          />
        )
      }>
      <TextField
        label={t('wellbeing.nutrition.text')}
        placeholder={t('wellbeing.nutrition.placeholder')}
        isMultiline
        {...form.getFieldProps('text')}
      />
      <DateField
        label={t('wellbeing.nutrition.date')}
        {...form.getFieldProps('date')}
      />
    </FormScreen>
  );
}

export default NutritionNoteScreen;
