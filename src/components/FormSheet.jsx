import {useState} from 'react';
import {useLanguage} from '../context/LanguageContext';
import Button from './Button';
import Column from './Column';
import DiscardDialog from './DiscardDialog';
import SheetPanel from './SheetPanel';

/** The sheet around a useForm form, rendered inside an Overlay. It asks before discarding changes. */
function FormSheet({form, title, onClose, children}) {
  const {t} = useLanguage();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <SheetPanel
        title={title}
        onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <Button
            title={t('common.save')}
            isBusy={form.isSaving}
            isFlexible
            onPress={form.submit}
          />
        }>
        <Column isInset gap="lg">
          {children}
        </Column>
      </SheetPanel>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

export default FormSheet;
