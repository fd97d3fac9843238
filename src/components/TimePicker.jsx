import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {getTimeParts, joinTimeParts, padToTwoDigits} from '../domain/times';
import {useTimeFormats} from '../hooks/useTimeFormats';
import AppText from './AppText';
import Column from './Column';
import Field from './Field';
import Row from './Row';
import SegmentedControl from './SegmentedControl';
import Selectable from './Selectable';

const PERIODS = ['am', 'pm'];
const HOUR_ROWS = [
  [1, 2, 3, 4, 5, 6],
  [7, 8, 9, 10, 11, 12],
];
const MINUTE_ROWS = [
  [0, 5, 10, 15, 20, 25],
  [30, 35, 40, 45, 50, 55],
];

function NumberGrid({label, rows, getTitle, value, onChange}) {
  return (
    <Field label={label}>
      <Column role="radiogroup" aria-label={label} gap="sm">
        {rows.map(numbers => (
          <Row key={numbers[0]}>
            {numbers.map(number => (
              <Selectable
                key={number}
                isSelected={number === value}
                onPress={() => onChange(number)}
                style={styles.cell}>
                <AppText
                  weight={number === value ? 'semibold' : 'regular'}
                  color={number === value ? 'accent' : 'textPrimary'}>
                  {getTitle(number)}
                </AppText>
              </Selectable>
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

/** Picks an 'HH:mm' time on a 12-hour clock, to five minutes. */
function TimePicker({value, onChange}) {
  const {t} = useLanguage();
  const {formatTime} = useTimeFormats();
  const parts = getTimeParts(value);
  const getPartProps = partName => ({
    value: parts[partName],
    onChange: part => onChange(joinTimeParts({...parts, [partName]: part})),
  });

  return (
    <Column isInset gap="lg">
      <AppText variant="largeFigure" color="accent" isCentered>
        {formatTime(value)}
      </AppText>
      <SegmentedControl
        options={PERIODS}
        getTitle={period => t(`wellbeing.time.periodNames.${period}`)}
        {...getPartProps('period')}
      />
      <NumberGrid
        label={t('wellbeing.time.hour')}
        rows={HOUR_ROWS}
        getTitle={String}
        {...getPartProps('hour')}
      />
      <NumberGrid
        label={t('wellbeing.time.minute')}
        rows={MINUTE_ROWS}
        getTitle={padToTwoDigits}
        {...getPartProps('minute')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1},
});

export default TimePicker;
