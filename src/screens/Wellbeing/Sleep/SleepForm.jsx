import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {v4 as createId} from 'uuid';
import DateField from '../../../components/DateField';
import DeleteAction from '../../../components/DeleteAction';
import Field from '../../../components/Field';
import FormScreen from '../../../components/FormScreen';
import Row from '../../../components/Row';
import TimeField from '../../../components/TimeField';
import {useLanguage} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import {getSleepInterval, validateSleepInterval} from '../../../domain/sleep';
import {getLocalTime} from '../../../domain/times';
import {useForm} from '../../../hooks/useForm';
import {useQuery} from '../../../hooks/useQuery';
import {
  deleteSleepLog,
  listSleepLogsAround,
  saveSleepLog,
  saveSleepTimes,
} from '../../../queries/sleepLogs';
import SleepDurationCard from './SleepDurationCard';

const DEFAULT_TIMES = {bedTime: '23:00', wakeTime: '07:00'};

function getTimes(log) {
  return log
    ? {bedTime: getLocalTime(log.bedAt), wakeTime: getLocalTime(log.wakeAt)}
    : DEFAULT_TIMES;
}

/** Edits log, or, without it, creates one that starts from the times of latestLog. */
function SleepForm({log, latestLog}) {
  const {t} = useLanguage();
  const today = useToday();
  // Mirrors the form's date, because validation needs that date's logs first.
  const [date, setDate] = useState(log?.date ?? today);
  const {data: nearbyLogs = []} = useQuery(listSleepLogsAround, date);
  const form = useForm({
    initialValues: () => ({
      id: log?.id ?? createId(),
      date,
      ...getTimes(log ?? latestLog),
    }),
    validate: values => ({interval: validateSleepInterval(values, nearbyLogs)}),
    saveFunction: saveSleepTimes,
  });

  function changeDate(newDate) {
    setDate(newDate);
    form.setValue('date', newDate);
  }

  return (
    <FormScreen
      form={form}
      title={log ? t('wellbeing.sleep.edit') : t('wellbeing.sleep.add')}
      headerActions={
        log && (
          <DeleteAction
            record={log}
            label={t('wellbeing.sleep.delete')}
            deleteFunction={deleteSleepLog}
            restoreFunction={saveSleepLog}
            getMessage={() => t('wellbeing.sleep.deleted')}
            onDeleted={form.finish}
          />
        )
      }>
      <SleepDurationCard interval={getSleepInterval(form.values)} />
      <Field error={form.getFieldProps('interval').error}>
        <Row gap="md" align="flex-end">
          <TimeField
            label={t('wellbeing.sleep.bedTime')}
            icon={MoonStar}
            style={styles.time}
            {...form.getFieldProps('bedTime')}
          />
          <TimeField
            label={t('wellbeing.sleep.wakeTime')}
            icon={Sunrise}
            style={styles.time}
            {...form.getFieldProps('wakeTime')}
          />
        </Row>
      </Field>
      <DateField
        label={t('wellbeing.sleep.wakeDate')}
        value={date}
        onChange={changeDate}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  time: {flex: 1},
});

export default SleepForm;
