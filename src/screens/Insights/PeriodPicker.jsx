import Column from '../../components/Column';
import MonthSwitcher from '../../components/MonthSwitcher';
import PeriodStepper from '../../components/PeriodStepper';
import SegmentedControl from '../../components/SegmentedControl';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {addMonths, getDateParts, getMonth} from '../../domain/dates';

const PERIOD_UNITS = ['month', 'year', 'all'];

/** value is the {unit, month} of getPeriodRange. */
function PeriodPicker({value: {unit, month}, onChange}) {
  const {t} = useLanguage();
  const today = useToday();
  const currentMonth = getMonth(today);
  const {year} = getDateParts(`${month}-01`);
  const showMonth = newMonth => onChange({unit, month: newMonth});

  return (
    <Column isInset gap="xs">
      <SegmentedControl
        options={PERIOD_UNITS}
        getTitle={option => t(`insights.periods.${option}`)}
        value={unit}
        onChange={newUnit => onChange({unit: newUnit, month: currentMonth})}
      />
      {unit === 'month' && (
        <MonthSwitcher
          month={month}
          lastMonth={currentMonth}
          onChange={showMonth}
        />
      )}
      {unit === 'year' && (
        <PeriodStepper
          title={year}
          previousLabel={t('insights.previousYear')}
          nextLabel={t('insights.nextYear')}
          isLast={year >= getDateParts(today).year}
          onStep={step => showMonth(addMonths(month, 12 * step))}
        />
      )}
    </Column>
  );
}

export default PeriodPicker;
