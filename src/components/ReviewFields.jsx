import {useLanguage} from '../context/LanguageContext';
import {COLLECTION_KINDS} from '../domain/collection';
import ChoiceField from './ChoiceField';
import RatingField from './RatingField';
import TextField from './TextField';

/** The kind, rating and comment fields of a collection item's useForm form. */
function ReviewFields({form, hasKindField = true}) {
  const {t} = useLanguage();

  return (
    <>
      {hasKindField && (
        <ChoiceField
          label={t('collection.kind')}
          options={COLLECTION_KINDS}
          getTitle={kind => t(`collection.kinds.${kind}`)}
          {...form.getFieldProps('kind')}
        />
      )}
      <RatingField {...form.getFieldProps('rating')} />
      <TextField
        label={t('collection.comment')}
        placeholder={t('collection.commentPlaceholder')}
        isMultiline
        {...form.getFieldProps('comment')}
      />
    </>
  );
}

export default ReviewFields;
