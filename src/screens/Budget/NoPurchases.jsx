import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {useLanguage} from '../../context/LanguageContext';

function NoPurchases({month, hasOtherPurchases, onAdd}) {
  const {t, formatMonth} = useLanguage();

  if (hasOtherPurchases) {
    return (
      <EmptyState
        icon={Wallet}
        title={t('budget.emptyMonth', {month: formatMonth(month)})}
        message={t('budget.emptyHint')}
      />
    );
  }
  return (
    <EmptyState
      icon={Wallet}
      title={t('budget.empty')}
      message={t('budget.emptyHint')}>
      <Button
        icon={Plus}
        title={t('budget.addFirstPurchase')}
        onPress={onAdd}
      />
    </EmptyState>
  );
}

export default NoPurchases;
