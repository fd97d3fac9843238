import {useNavigation} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import {useLanguage} from '../context/LanguageContext';
import IconButton from './IconButton';

function ExportCardButton({subjectKind, subjectId}) {
  const navigation = useNavigation();
  const {t} = useLanguage();

  return (
    <IconButton
      icon={Share}
      label={t('common.exportCard')}
      onPress={() =>
        navigation.navigate('ExportCard', {subjectKind, subjectId})
      }
    />
  );
}

export default ExportCardButton;
