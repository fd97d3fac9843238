import {useState} from 'react';
import {useFormFields} from './useFormFields';
import {useMutation} from './useMutation';

/**
 * Adds saving to useFormFields. saveFunction is a mutation that takes the
 * values. Once finished, the form shows no error and never saves again.
 */
export function useForm({initialValues, validate, saveFunction, onSaved}) {
  const [storedValues, setStoredValues] = useState(initialValues);
  const [outcome, setOutcome] = useState(null);
  const isFinished = outcome !== null;
  const fields = useFormFields(storedValues, values =>
    isFinished ? {} : validate(values),
  );
  const {mutate, isPending} = useMutation(saveFunction, {
    onSuccess(result, savedValues) {
      setOutcome({result});
      onSaved?.(result, savedValues);
    },
  });

  /** Takes over each field that another screen has saved since, so that this form does not write it back. */
  function adoptStoredValues(newStoredValues) {
    const changedEntries = Object.entries(newStoredValues).filter(
      ([name, value]) => value !== storedValues[name],
    );
    setStoredValues(newStoredValues);
    fields.updateValues(Object.fromEntries(changedEntries));
  }

  function submit() {
    if (fields.validateFields() && !isPending && !isFinished) {
      mutate(fields.values);
    }
  }

  return {
    ...fields,
    adoptStoredValues,
    submit,
    /** Ends the form without saving, as after a delete. */
    finish: () => setOutcome({}),
    isDirty: JSON.stringify(fields.values) !== JSON.stringify(storedValues),
    isSaving: isPending,
    /** What saveFunction returned, once the form is saved. */
    result: outcome?.result,
    isFinished,
  };
}
