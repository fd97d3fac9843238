import AppText from '../../components/AppText';
import BudgetLimitBar from '../../components/BudgetLimitBar';
import Column from '../../components/Column';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {getBudgetUsage} from '../../domain/budget';
import {formatAmount} from '../../domain/money';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';

const MAXIMUM_LARGE_FIGURE_LENGTH = 14;

function MonthTotal({totalMinorUnits}) {
  const {t} = useLanguage();
  const {currency, monthlyBudgetMinorUnits: limitMinorUnits} =
    useProfile().profile;
  const formatMoney = useMoneyFormatter();
  const totalText = formatMoney(totalMinorUnits, currency);
  const usage =
    limitMinorUnits && getBudgetUsage(totalMinorUnits, limitMinorUnits);

  return (
    <Column gap="md">
      <AppText
        variant={
          totalText.length > MAXIMUM_LARGE_FIGURE_LENGTH
            ? 'figure'
            : 'largeFigure'
        }
        isCentered
        maxFontSizeMultiplier={1}>
        {totalText}
      </AppText>
      {usage && (
        <BudgetLimitBar
          usage={usage}
          caption={t('budget.limit.usage', {percent: usage.percent})}>
          <AppText variant="detail" color="textOnTint">
            {t(
              usage.level === 'exceeded'
                ? 'budget.limit.exceeded'
                : 'budget.limit.remaining',
              {
                amount: formatAmount(
                  Math.abs(limitMinorUnits - totalMinorUnits),
                  currency,
                ),
              },
            )}
          </AppText>
        </BudgetLimitBar>
      )}
    </Column>
  );
}

export default MonthTotal;
