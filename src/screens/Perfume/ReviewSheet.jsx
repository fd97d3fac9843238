import {useState} from 'react';
import {v4 as createId} from 'uuid';
import Button from '../../components/Button';
import Column from '../../components/Column';
import DiscardDialog from '../../components/DiscardDialog';
import ReviewFields from '../../components/ReviewFields';
import SheetPanel from '../../components/SheetPanel';
import {useLanguage} from '../../context/LanguageContext';
import {validateReview} from '../../domain/collection';
import {useForm} from '../../hooks/useForm';
import {saveCollectionItem} from '../../queries/collectionItems';

/** Edits item's rating and comment or, with no item, also asks which kind to add. */
function ReviewSheet({perfume, item, onClose}) {
  const {t, localize} = useLanguage();
  const [isNewItem] = useState(!item);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({
    initialValues: () => ({
      id: createId(),
      perfumeId: perfume.id,
      kind: null,
      rating: null,
      ...item,
      comment: item?.comment ?? '',
    }),
    validate: validateReview,
    saveFunction: saveCollectionItem,
    onSaved: onClose,
  });

  return (
    <>
      <SheetPanel
        title={localize(perfume)}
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
          <ReviewFields form={form} hasKindField={isNewItem} />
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

export default ReviewSheet;
