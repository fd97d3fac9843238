import Chip from './Chip';
import Field from './Field';
import Row from './Row';

/** One choice among options, shown as chips titled by getTitle(option). */
function ChoiceField({label, options, getTitle, value, onChange, error}) {
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label} isWrapped>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            title={getTitle(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}

export default ChoiceField;
