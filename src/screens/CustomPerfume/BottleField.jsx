import {StyleSheet} from 'react-native';
import CatalogImage from '../../components/CatalogImage';
import Field from '../../components/Field';
import Row from '../../components/Row';
import Selectable from '../../components/Selectable';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';

function BottleField({value, onChange}) {
  const {t, localize} = useLanguage();
  const {unlabeledBottles} = useCatalog();

  return (
    <Field label={t('customPerfume.bottle')}>
      <Row role="radiogroup" aria-label={t('customPerfume.bottle')} isWrapped>
        {unlabeledBottles.map(bottle => (
          <Selectable
            key={bottle.id}
            label={localize(bottle)}
            isSelected={bottle.id === value}
            onPress={() => onChange(bottle.id)}
            style={styles.tile}>
            <CatalogImage imageKey={bottle.image} style={styles.image} />
          </Selectable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {flexBasis: '22%', flexGrow: 1, height: 92},
  image: {width: 64, height: 80},
});

export default BottleField;
