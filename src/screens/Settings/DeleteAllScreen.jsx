import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useDeviceQuery} from '../../hooks/useQuery';
import {countAllRows} from '../../queries/allTables';
import DataSummary from './DataSummary';
import StepHeading from './StepHeading';
import StepScreen from './StepScreen';
import {useLastBackupText} from './useLastBackupText';

function DeleteAllScreen({navigation}) {
  const {t} = useLanguage();
  const {profiles} = useProfile();
  const rowCountQuery = useDeviceQuery(countAllRows);
  const lastBackupText = useLastBackupText();

  return (
    <StepScreen
      title={t('settings.deleteAll.title')}
      footer={
        <>
          <Button
            variant="tinted"
            title={t('settings.deleteAll.backUpFirst')}
            onPress={() => navigation.navigate('Backup')}
          />
          <Button
            variant="dangerOutline"
            title={t('settings.deleteAll.continue')}
            onPress={() => navigation.navigate('DeleteAllConfirmation')}
          />
        </>
      }>
      <StepHeading
        icon={TriangleAlert}
        tone="danger"
        stepNumber={1}
        stepCount={2}
        title={t('settings.deleteAll.warningHeading')}
        message={t('settings.deleteAll.warningMessage')}
      />
      <QueryView query={rowCountQuery} skeletonHeight={250}>
        {rowCounts => (
          <DataSummary
            profiles={profiles}
            getRowCount={tableName => rowCounts[tableName]}
          />
        )}
      </QueryView>
      <Notice
        tone="warning"
        title={lastBackupText}
        message={t('settings.deleteAll.backupMessage')}
      />
    </StepScreen>
  );
}

export default DeleteAllScreen;
