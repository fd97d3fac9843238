import {useLanguage} from '../context/LanguageContext';
import ConfirmDialog from './ConfirmDialog';

function DiscardDialog({onDiscard, onCancel}) {
  const {t} = useLanguage();

  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmTitle={t('common.discard.confirm')}
      cancelTitle={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

export default DiscardDialog;
