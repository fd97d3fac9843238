import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Overlay from '../../components/Overlay';
import TextButton from '../../components/TextButton';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import MonthlyLimitSheet from './MonthlyLimitSheet';

function MonthlyLimitButton() {
  const {t} = useLanguage();
  const {currency, monthlyBudgetMinorUnits} = useProfile().profile;
  const formatMoney = useMoneyFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLimit = monthlyBudgetMinorUnits !== null;

  return (
    <>
      <TextButton
        icon={hasLimit ? Pencil : Gauge}
        title={
          hasLimit
            ? t('budget.limit.edit', {
                amount: formatMoney(monthlyBudgetMinorUnits, currency, {
                  isCompact: true,
                }),
              })
            : t('budget.limit.set')
        }
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <Overlay>
          <MonthlyLimitSheet onClose={() => setIsSheetOpen(false)} />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {justifyContent: 'center'},
});

export default MonthlyLimitButton;
