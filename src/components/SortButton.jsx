import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import {useState} from 'react';
import {useLanguage} from '../context/LanguageContext';
import OptionRow from './OptionRow';
import Sheet from './Sheet';
import TextButton from './TextButton';

/** options are keys of common.sortOrders. */
function SortButton({options, value, onChange}) {
  const {t} = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const getTitle = option => t(`common.sortOrders.${option}`);

  function selectOption(option) {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <TextButton
        icon={ArrowDownUp}
        title={getTitle(value)}
        label={`${t('common.sortBy')}: ${getTitle(value)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.sortBy')} onClose={() => setIsOpen(false)}>
          {options.map(option => (
            <OptionRow
              key={option}
              title={getTitle(option)}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

export default SortButton;
