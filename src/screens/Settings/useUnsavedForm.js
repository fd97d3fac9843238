import {useFormFields} from '../../hooks/useFormFields';

/**
 * A form for FormScreen whose values are never stored, such as a password. Unlike
 * useForm, it can be submitted again, and leaving it asks nothing.
 */
export function useUnsavedForm({initialValues, validate, isBusy, onSubmit}) {
  const fields = useFormFields(initialValues, validate);

  return {
    ...fields,
    submit() {
      if (fields.validateFields()) {
        onSubmit(fields.values);
      }
    },
    isDirty: false,
    isSaving: isBusy,
    isFinished: false,
  };
}
