import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {addMonths} from '../domain/dates';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

function MonthSwitcher({month, lastMonth, variant = 'title', onChange}) {
  const {t, formatMonth} = useLanguage();

  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        isDirectional
        label={t('dates.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant={variant}
        isCentered
        style={styles.title}>
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        isDirectional
        label={t('dates.nextMonth')}
        isDisabled={month >= lastMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
});

export default MonthSwitcher;
