import Fuse from 'fuse.js';
import {useState} from 'react';
import {normalizeText} from '../catalog/normalizeText';
import {useLanguage} from '../context/LanguageContext';
import {CURRENCIES} from '../domain/currencies';
import {joinFacts} from '../i18n/createLocalizer';
import OptionRow from './OptionRow';
import PickerField from './PickerField';
import SearchableList from './SearchableList';
import Sheet from './Sheet';

const MAXIMUM_QUERY_LENGTH = 32;
// Equal matches keep the list's order, which has the Gulf currencies first.
const FUSE_OPTIONS = {
  keys: ['names'],
  threshold: 0.25,
  ignoreLocation: true,
  ignoreFieldNorm: true,
};

function CurrencyField({label, hint, value, onChange}) {
  const {t} = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const getName = (code, options) => t(`currencies.${code}`, options);

  function findCurrencies(text) {
    const currencies = CURRENCIES.map(code => ({
      id: code,
      names: [code, getName(code, {lng: 'en'}), getName(code, {lng: 'ar'})].map(
        normalizeText,
      ),
    }));
    if (text === '') {
      return currencies;
    }
    const matches = new Fuse(currencies, FUSE_OPTIONS).search(
      normalizeText(text.slice(0, MAXIMUM_QUERY_LENGTH)),
    );
    return matches.map(match => match.item);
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
