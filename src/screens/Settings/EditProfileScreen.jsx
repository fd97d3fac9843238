import {useState} from 'react';
import AmountField from '../../components/AmountField';
import FormScreen from '../../components/FormScreen';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {ThemeProvider} from '../../context/ThemeContext';
import {formatAmount, parseAmount, validateAmount} from '../../domain/money';
import {validateProfile} from '../../domain/profile';
import {useForm} from '../../hooks/useForm';
import {updateProfile} from '../../queries/profiles';
import ProfileFields from '../Profiles/ProfileFields';

function EditProfileScreen() {
  const {t} = useLanguage();
  const [profile] = useState(useProfile().profile);
  const hasNewCurrency = values => values.currency !== profile.currency;

  function saveValues(database, profileId, values) {
    const monthlyBudgetMinorUnits = hasNewCurrency(values)
      ? (parseAmount(values.limitText, values.currency).minorUnits ?? null)
      : profile.monthlyBudgetMinorUnits;
    return updateProfile(database, profileId, {
      ...values,
      monthlyBudgetMinorUnits,
    });
  }

  const form = useForm({
    initialValues: {...profile, limitText: ''},
    validate: values => ({
      ...validateProfile(values),
      limitText: hasNewCurrency(values)
        ? validateAmount(values.limitText, values.currency)
        : undefined,
    }),
    saveFunction: saveValues,
  });
  const limitHint = profile.monthlyBudgetMinorUnits
    ? t('settings.profile.previousLimitHint', {
        amount: formatAmount(
          profile.monthlyBudgetMinorUnits,
          profile.currency,
          {isCompact: true},
        ),
        currency: t(`currencies.${profile.currency}`),
      })
    : t('settings.profile.limitHint');

  return (
    <ThemeProvider profileColor={form.values.color}>
      <FormScreen form={form} title={t('settings.profile.edit')}>
        <ProfileFields form={form} />
        {hasNewCurrency(form.values) && (
          <AmountField
            label={t('settings.profile.limit')}
            hint={limitHint}
            currency={form.values.currency}
            // Focus scrolls the field into view, so that a limit is not dropped unnoticed.
            autoFocus={profile.monthlyBudgetMinorUnits !== null}
            {...form.getFieldProps('limitText')}
          />
        )}
      </FormScreen>
    </ThemeProvider>
  );
}

export default EditProfileScreen;
