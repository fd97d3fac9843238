import {useLanguage} from '../context/LanguageContext';
import {getArabicSymbol} from '../domain/currencyLabels';
import {formatAmount} from '../domain/money';

/**
 * Returns formatMoney(minorUnits, currency, {isCompact}), which gives
 * 'SAR 850.00' or '850.00 ر.س'. isCompact omits a fraction of zero.
 */
export function useMoneyFormatter() {
  const {t} = useLanguage();

  return (minorUnits, currency, options) =>
    t('budget.money', {
      amount: formatAmount(minorUnits, currency, options),
      currency,
      arabicSymbol: getArabicSymbol(currency),
    });
}
