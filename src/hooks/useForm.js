import {useState} from 'react';
import {useLanguage} from '../context/LanguageContext';
import {useMutation} from './useMutation';

/**
 * Holds a form's values. validate(values) maps field names to {key, values}
 * errors or undefined; errors appear after the first submit. saveFunction is a
 * mutation that takes the values. Once finished, the form never saves again.
 */
export function useForm({initialValues, validate, saveFunction, onSaved}) {
  const {t} = useLanguage();
  const [storedValues, setStoredValues] = useState(initialValues);
  const [values, setValues] = useState(storedValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const isFinished = outcome !== null;
  const {mutate, isPending} = useMutation(saveFunction, {
    onSuccess(result, savedValues) {
      setOutcome({result});
      onSaved?.(result, savedValues);
    },
  });

  const errors = hasSubmitted && !isFinished ? validate(values) : {};

  function setValue(name, value) {
    setValues(current => ({...current, [name]: value}));
  }

  /** Takes over each field that another screen has saved since, so that this form does not write it back. */
  function adoptStoredValues(newStoredValues) {
    const changedEntries = Object.entries(newStoredValues).filter(
      ([name, value]) => value !== storedValues[name],
    );
    setStoredValues(newStoredValues);
    setValues(current => ({...current, ...Object.fromEntries(changedEntries)}));
  }

  function submit() {
    setHasSubmitted(true);
    const isValid = !Object.values(validate(values)).some(Boolean);
    if (isValid && !isPending && !isFinished) {
      mutate(values);
    }
  }

  return {
    values,
    setValue,
    adoptStoredValues,
    submit,
    /** Ends the form without saving, as after a delete. */
    finish: () => setOutcome({}),
    /** Returns the {value, onChange, error} props that every field component takes. */
    getFieldProps: name => ({
      value: values[name],
      onChange: value => setValue(name, value),
      error: errors[name] && t(errors[name].key, errors[name].values),
    }),
    hasErrors: Object.values(errors).some(Boolean),
    isDirty: JSON.stringify(values) !== JSON.stringify(storedValues),
    isSaving: isPending,
    /** What saveFunction returned, once the form is saved. */
    result: outcome?.result,
    isFinished,
  };
}
