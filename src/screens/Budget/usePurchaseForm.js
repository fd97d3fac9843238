import {v4 as createId} from 'uuid';
import {getPerfume} from '../../catalog/lookups';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useToday} from '../../context/TodayContext';
import {validatePurchase} from '../../domain/budget';
import {formatAmountInput, parseAmount} from '../../domain/money';
import {useForm} from '../../hooks/useForm';
import {savePurchase} from '../../queries/purchases';

function saveFormValues(database, profileId, values, timestamp) {
  const {minorUnits} = parseAmount(values.amountText, values.currency);
  return savePurchase(
    database,
    profileId,
    {...values, amountMinorUnits: minorUnits},
    timestamp,
  );
}

/**
 * Returns {form, linkPerfume}. The form edits purchase or, if that is null, a new
 * purchase, prefilled from item if it is given.
 */
export function usePurchaseForm(purchase, item) {
  const {localize} = useLanguage();
  const {profile} = useProfile();
  const catalog = useCatalog();
  const today = useToday();
  const getPerfumeName = perfumeId =>
    perfumeId ? localize(getPerfume(catalog, perfumeId)) : '';

  function getInitialValues() {
    if (purchase) {
      return {
        ...purchase,
        amountText: formatAmountInput(
          purchase.amountMinorUnits,
          purchase.currency,
        ),
      };
    }
    return {
      id: createId(),
      title: getPerfumeName(item?.perfumeId),
      amountText: '',
      currency: profile.currency,
      date: today,
      category: item?.kind === 'sample' ? 'sample' : 'perfume',
      perfumeId: item?.perfumeId ?? null,
      itemIds: item ? [item.id] : [],
    };
  }

  const form = useForm({
    initialValues: getInitialValues,
    validate: validatePurchase,
    saveFunction: saveFormValues,
  });

  /** perfume may be null. Its name becomes the title unless the user has typed one. */
  function linkPerfume(perfume) {
    const {title, perfumeId, itemIds} = form.values;
    if (perfume?.id === perfumeId) {
      return;
    }
    if (perfume && ['', getPerfumeName(perfumeId)].includes(title.trim())) {
      form.setValue('title', localize(perfume));
    }
    form.setValue('perfumeId', perfume?.id ?? null);
    // Unsaved links belong to the previous perfume, whose items are no longer listed.
    form.setValue(
      'itemIds',
      itemIds.filter(itemId => purchase?.itemIds.includes(itemId)),
    );
  }

  return {form, linkPerfume};
}
