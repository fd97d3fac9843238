import {useLanguage} from '../context/LanguageContext';
import {addMonths} from '../domain/dates';
import PeriodStepper from './PeriodStepper';

function MonthSwitcher({month, lastMonth, variant, onChange}) {
  const {t, formatMonth} = useLanguage();

  return (
    <PeriodStepper
      title={formatMonth(month)}
      variant={variant}
      previousLabel={t('dates.previousMonth')}
      nextLabel={t('dates.nextMonth')}
      isLast={month >= lastMonth}
      onStep={step => onChange(addMonths(month, step))}
    />
  );
}

export default MonthSwitcher;
