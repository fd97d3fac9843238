import {useState} from 'react';
import {v4 as createId} from 'uuid';
import FormSheet from '../../components/FormSheet';
import ReviewFields from '../../components/ReviewFields';
import {useLanguage} from '../../context/LanguageContext';
import {validateReview} from '../../domain/collection';
import {useForm} from '../../hooks/useForm';
import {saveCollectionItem} from '../../queries/collectionItems';

/** Edits item's rating and comment or, with no item, also asks which kind to add. */
function ReviewSheet({perfume, item, onClose}) {
  const {localize} = useLanguage();
  const [isNewItem] = useState(!item);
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
    <FormSheet form={form} title={localize(perfume)} onClose={onClose}>
      <ReviewFields form={form} hasKindField={isNewItem} />
    </FormSheet>
  );
}

export default ReviewSheet;
