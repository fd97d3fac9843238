import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Field from '../../components/Field';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import {useLanguage} from '../../context/LanguageContext';
import {parseYearRange} from '../../domain/years';

function YearRangeForm({onApply}) {
  const {t} = useLanguage();
  const [fromText, setFromText] = useState('');
  const [toText, setToText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const yearRange = parseYearRange(fromText, toText);

  function applyRange() {
    setHasSubmitted(true);
    if (yearRange) {
      onApply(yearRange);
    }
  }

  return (
    <Column isInset gap="lg">
      <Field
        hint={t('search.yearHint')}
        error={
          hasSubmitted && !yearRange ? t('common.errors.year') : undefined
        }>
        <Row gap="md" align="flex-end">
          <TextField
            label={t('search.yearFrom')}
            placeholder="2015"
            inputMode="numeric"
            value={fromText}
            onChange={setFromText}
            onSubmitEditing={applyRange}
            style={styles.field}
          />
          <TextField
            label={t('search.yearTo')}
            inputMode="numeric"
            value={toText}
            onChange={setToText}
            onSubmitEditing={applyRange}
            style={styles.field}
          />
        </Row>
      </Field>
      <Button title={t('search.apply')} onPress={applyRange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
});

export default YearRangeForm;
