import {useState} from 'react';
import {useLanguage} from '../../context/LanguageContext';

/**
 * A form for FormScreen whose values are never stored, such as a password. Unlike
 * useForm, it can be submitted again, and leaving it asks nothing.
 */
export function useUnsavedForm({initialValues, validate, isBusy, onSubmit}) {
  const {t} = useLanguage();
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = validate(values);
  const isValid = !Object.values(errors).some(Boolean);

  return {
    values,
    submit() {
      setHasSubmitted(true);
      if (isValid) {
        onSubmit(values);
      }
    },
    getFieldProps(name) {
      const error = hasSubmitted ? errors[name] : undefined;
      return {
        value: values[name],
        onChange: value => setValues(current => ({...current, [name]: value})),
        error: error && t(error.key, error.values),
      };
    },
    hasErrors: hasSubmitted && !isValid,
    isDirty: false,
    isSaving: isBusy,
    isFinished: false,
  };
}
