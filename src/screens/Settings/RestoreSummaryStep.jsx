import PackageOpen from 'lucide-react-native/icons/package-open';
import {useState} from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {getLocalDate} from '../../domain/dates';
import DataSummary from './DataSummary';
import FailureNotice from './FailureNotice';
import StepHeading from './StepHeading';
import StepScreen from './StepScreen';
import {useRestore} from './useRestore';

function RestoreSummaryStep({payload: {createdAt, tables}}) {
  const {t, formatDate, joinList} = useLanguage();
  const {profiles} = useProfile();
  const [replacedNames] = useState(() => profiles.map(({name}) => name));
  const [isConfirming, setIsConfirming] = useState(false);
  const restoration = useRestore();
  const isReplacing = replacedNames.length > 0;

  function restoreTables() {
    setIsConfirming(false);
    restoration.run(tables);
  }

  return (
    <StepScreen
      title={t('profiles.restore')}
      footer={
        <>
          <FailureNotice error={restoration.error} kind="restore" />
          <Button
            title={t('settings.restore.submit')}
            isBusy={restoration.isRunning}
            onPress={isReplacing ? () => setIsConfirming(true) : restoreTables}
          />
        </>
      }>
      <StepHeading
        icon={PackageOpen}
        stepNumber={3}
        stepCount={3}
        title={t('settings.restore.summaryHeading')}
        message={t('settings.restore.summaryMessage', {
          date: formatDate(getLocalDate(createdAt)),
        })}
      />
      <DataSummary
        profiles={tables.profiles}
        getRowCount={tableName => tables[tableName].length}
      />
      {isReplacing && (
        <Notice
          tone="warning"
          title={t('settings.restore.warningTitle')}
          message={t('settings.restore.warningMessage')}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.restore.confirmTitle')}
          message={t('settings.restore.confirmMessage', {
            names: joinList(replacedNames),
          })}
          confirmTitle={t('settings.restore.confirm')}
          isDestructive
          onConfirm={restoreTables}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </StepScreen>
  );
}

export default RestoreSummaryStep;
