import {useLanguage} from '../context/LanguageContext';
import {getDecimalCount} from '../domain/currencies';
import {getArabicSymbol} from '../domain/currencyLabels';
import {formatAmount} from '../domain/money';
import AppText from './AppText';
import TextField from './TextField';

/** value is the text as typed; validateAmount and parseAmount read it. */
function AmountField({currency, ...fieldProps}) {
  const {language} = useLanguage();

  return (
    <TextField
      placeholder={formatAmount(0, currency)}
      inputMode={getDecimalCount(currency) > 0 ? 'decimal' : 'numeric'}
      autoCorrect={false}
      trailing={
        <AppText variant="label" color="textSecondary">
          {language === 'ar' ? getArabicSymbol(currency) : currency}
        </AppText>
      }
      {...fieldProps}
    />
  );
}

export default AmountField;
