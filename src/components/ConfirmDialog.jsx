import {useLanguage} from '../context/LanguageContext';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}) {
  const {t} = useLanguage();

  return (
    <Dialog label={title} onClose={onCancel}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="paragraph" color="textSecondary">
        {message}
      </AppText>
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        title={cancelTitle ?? t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </Dialog>
  );
}

export default ConfirmDialog;
