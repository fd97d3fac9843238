import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useLanguage} from '../context/LanguageContext';
import Button from './Button';
import EmptyState from './EmptyState';

/** kind is a key of common.failures. */
function ErrorState({kind, onRetry}) {
  const {t} = useLanguage();

  return (
    <EmptyState
      icon={TriangleAlert}
      title={t(`common.failures.${kind}.title`)}
      message={t(`common.failures.${kind}.message`)}>
      <Button title={t('common.retry')} icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}

export default ErrorState;
