import {useState} from 'react';
import {useLanguage} from '../context/LanguageContext';
import {useTimeFormats} from '../hooks/useTimeFormats';
import Button from './Button';
import PickerField from './PickerField';
import Sheet from './Sheet';
import TimePicker from './TimePicker';

/** value is an 'HH:mm' time. Closing the sheet without "Done" keeps it. */
function TimeField({label, value, onChange, ...fieldProps}) {
  const {t} = useLanguage();
  const {formatTime} = useTimeFormats();
  const [draftTime, setDraftTime] = useState(null);

  function confirmTime() {
    setDraftTime(null);
    onChange(draftTime);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={formatTime(value)}
        onPress={() => setDraftTime(value)}
        {...fieldProps}
      />
      {draftTime && (
        <Sheet
          title={label}
          onClose={() => setDraftTime(null)}
          footer={
            <Button title={t('common.done')} isFlexible onPress={confirmTime} />
          }>
          <TimePicker value={draftTime} onChange={setDraftTime} />
        </Sheet>
      )}
    </>
  );
}

export default TimeField;
