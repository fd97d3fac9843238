import {useState} from 'react';
import {useLanguage} from '../context/LanguageContext';

/**
 * Holds a form's values. validate(values) maps field names to {key, values}
 * errors or undefined; the errors appear once validateFields has been called.
 */
export function useFormFields(initialValues, validate) {
  const {t} = useLanguage();
  const [values, setValues] = useState(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const errors = areErrorsVisible ? validate(values) : {};

  const updateValues = changes =>
    setValues(current => ({...current, ...changes}));
  const setValue = (name, value) => updateValues({[name]: value});

  return {
    values,
    setValue,
    updateValues,
    /** Shows the errors, and returns whether there are none. */
    validateFields() {
      setAreErrorsVisible(true);
      return !Object.values(validate(values)).some(Boolean);
    },
    /** Returns the {value, onChange, error} props that every field component takes. */
    getFieldProps: name => ({
      value: values[name],
      onChange: value => setValue(name, value),
      error: errors[name] && t(errors[name].key, errors[name].values),
    }),
    hasErrors: Object.values(errors).some(Boolean),
  };
}
