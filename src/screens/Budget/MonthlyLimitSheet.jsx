import AmountField from '../../components/AmountField';
import FormSheet from '../../components/FormSheet';
import TextButton from '../../components/TextButton';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {WARNING_PERCENT} from '../../domain/budget';
import {
  formatAmountInput,
  parseAmount,
  validateAmount,
} from '../../domain/money';
import {useForm} from '../../hooks/useForm';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import {setMonthlyBudget} from '../../queries/profiles';

function saveLimit(database, profileId, {amountText, currency}) {
  return setMonthlyBudget(
    database,
    profileId,
    parseAmount(amountText, currency).minorUnits,
  );
}

function MonthlyLimitSheet({onClose}) {
  const {t} = useLanguage();
  const {currency, monthlyBudgetMinorUnits} = useProfile().profile;
  const form = useForm({
    initialValues: {
      currency,
      amountText: formatAmountInput(monthlyBudgetMinorUnits, currency),
    },
    validate: ({amountText}) => ({
      amountText: validateAmount(amountText, currency, {isRequired: true}),
    }),
    saveFunction: saveLimit,
    onSaved: onClose,
  });
  const removeLimit = useUndoableDelete({
    deleteFunction: (database, profileId) =>
      setMonthlyBudget(database, profileId, null),
    restoreFunction: setMonthlyBudget,
    getMessage: () => t('budget.limit.removed'),
    onDeleted: onClose,
  });

  return (
    <FormSheet form={form} title={t('budget.limit.title')} onClose={onClose}>
      <AmountField
        label={t('budget.form.amount')}
        hint={t('budget.limit.hint', {percent: WARNING_PERCENT, currency})}
        currency={currency}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('amountText')}
      />
      {monthlyBudgetMinorUnits !== null && (
        <TextButton
          color="danger"
          title={t('budget.limit.remove')}
          onPress={() => removeLimit(monthlyBudgetMinorUnits)}
        />
      )}
    </FormSheet>
  );
}

export default MonthlyLimitSheet;
