import ShieldCheck from 'lucide-react-native/icons/shield-check';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';

function PrivacyNote() {
  const {t} = useLanguage();

  return (
    <Row justify="center">
      <Icon glyph={ShieldCheck} size={16} color="textSecondary" />
      <AppText variant="detail" color="textSecondary">
        {t('profiles.privacy')}
      </AppText>
    </Row>
  );
}

export default PrivacyNote;
