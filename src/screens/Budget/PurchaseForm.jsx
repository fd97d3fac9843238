import AmountField from '../../components/AmountField';
import ChoiceField from '../../components/ChoiceField';
import CurrencyField from '../../components/CurrencyField';
import DateField from '../../components/DateField';
import DeleteAction from '../../components/DeleteAction';
import FormScreen from '../../components/FormScreen';
import TextField from '../../components/TextField';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {PURCHASE_CATEGORIES} from '../../domain/budget';
import {deletePurchase, savePurchase} from '../../queries/purchases';
import CollectionItemsField from './CollectionItemsField';
import LinkedPerfumeField from './LinkedPerfumeField';
import {usePurchaseForm} from './usePurchaseForm';

/** onFinished receives the saved purchase, or undefined after a delete. */
function PurchaseForm({purchase, item, onFinished}) {
  const {t} = useLanguage();
  const {profile} = useProfile();
  const {form, linkPerfume} = usePurchaseForm(purchase, item);
  const {id, currency, perfumeId} = form.values;

  return (
    <FormScreen
      form={form}
      title={t(purchase ? 'budget.form.editTitle' : 'budget.form.newTitle')}
      headerActions={
        purchase && (
          <DeleteAction
            record={purchase}
            label={t('budget.form.delete')}
            deleteFunction={deletePurchase}
            restoreFunction={savePurchase}
            getMessage={() => t('budget.form.deleted')}
            onDeleted={form.finish}
          />
        )
      }
      onFinished={() => onFinished(form.result)}>
      <TextField
        label={t('budget.form.title')}
        placeholder={t('budget.form.titlePlaceholder')}
        {...form.getFieldProps('title')}
      />
      <AmountField
        label={t('budget.form.amount')}
        currency={currency}
        {...form.getFieldProps('amountText')}
      />
      <CurrencyField
        label={t('budget.form.currency')}
        hint={
          currency !== profile.currency &&
          t('budget.form.otherCurrencyHint', {currency: profile.currency})
        }
        {...form.getFieldProps('currency')}
      />
      <DateField
        label={t('budget.form.date')}
        {...form.getFieldProps('date')}
      />
      <ChoiceField
        label={t('budget.form.category')}
        options={PURCHASE_CATEGORIES}
        getTitle={category => t(`budget.categories.${category}`)}
        {...form.getFieldProps('category')}
      />
      <LinkedPerfumeField perfumeId={perfumeId} onChange={linkPerfume} />
      <CollectionItemsField
        purchaseId={id}
        perfumeId={perfumeId}
        {...form.getFieldProps('itemIds')}
      />
    </FormScreen>
  );
}

export default PurchaseForm;
