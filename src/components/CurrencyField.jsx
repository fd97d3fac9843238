import {useState} from 'react';
import {normalizeText} from '../catalog/normalizeText';
import {useLanguage} from '../context/LanguageContext';
import {CURRENCIES} from '../domain/currencies';
import {joinFacts} from '../i18n/createLocalizer';
import OptionRow from './OptionRow';
import PickerField from './PickerField';
import SearchableList from './SearchableList';
import Sheet from './Sheet';

function CurrencyField({label, hint, value, onChange}) {
  const {t} = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const getName = (code, options) => t(`currencies.${code}`, options);

  function findCurrencies(text) {
    const words = normalizeText(text).split(' ');
    return CURRENCIES.filter(code => {
      const names = normalizeText(
        [code, getName(code, {lng: 'en'}), getName(code, {lng: 'ar'})].join(
          ' ',
        ),
      );
      return words.every(word => names.includes(word));
    }).map(code => ({id: code}));
  }

  function selectCurrency(code) {
    setIsOpen(false);
    onChange(code);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        valueText={joinFacts([getName(value), value])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} isTall onClose={() => setIsOpen(false)}>
          <SearchableList
            placeholder={t('common.searchCurrencies')}
            findRecords={findCurrencies}
            renderRecord={({id}) => (
              <OptionRow
                title={getName(id)}
                subtitle={id}
                isSelected={id === value}
                onPress={() => selectCurrency(id)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

export default CurrencyField;
