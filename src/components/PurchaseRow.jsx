import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useProfile} from '../context/ProfileContext';
import {useToday} from '../context/TodayContext';
import {formatAmount} from '../domain/money';
import {useMoneyFormatter} from '../hooks/useMoneyFormatter';
import {joinFacts} from '../i18n/createLocalizer';
import AppText from './AppText';
import ListRow from './ListRow';
import PurchaseImage from './PurchaseImage';

/** The amount names its currency only if that differs from the profile's. */
function PurchaseRow({purchase, isYearOmitted = false, onPress}) {
  const {t, formatDate, formatRelativeDate} = useLanguage();
  const {profile} = useProfile();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const {amountMinorUnits, currency} = purchase;
  const isCounted = currency === profile.currency;

  return (
    <ListRow
      title={purchase.title}
      subtitle={joinFacts([
        isYearOmitted
          ? formatDate(purchase.date, 'dayMonth')
          : formatRelativeDate(purchase.date, today),
        t(`budget.categories.${purchase.category}`),
      ])}
      leading={<PurchaseImage purchase={purchase} />}
      trailing={
        <AppText
          weight="semibold"
          color={isCounted ? 'textPrimary' : 'textSecondary'}
          style={styles.amount}>
          {isCounted
            ? formatAmount(amountMinorUnits, currency)
            : formatMoney(amountMinorUnits, currency)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  amount: {maxWidth: '45%'},
});

export default PurchaseRow;
