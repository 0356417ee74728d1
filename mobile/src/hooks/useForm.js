import { getFieldErrors } from '@hoistbook/domain';
import { useFormik } from 'formik';
import { useCallback, useState } from 'react';

import { useAction } from './useAction';

/**
 * Connects Formik to a zod schema from `domain`.
 *
 * `initialValues` lists the fields in screen order. `parseValues(values)` converts typed text to the schema's input.
 * `onSubmit(data)` gets the schema's output. An error that it throws is shown beside its field or in a toast, and the
 * form keeps its values.
 */
export function useForm({ schema, initialValues, parseValues = (values) => values, onSubmit }) {
  const [inputsByName] = useState(() => new Map());
  const registerInput = useCallback(
    (name, input) => {
      inputsByName.set(name, input);
    },
    [inputsByName],
  );

  function validateValues(values) {
    const { error } = schema.safeParse(parseValues(values));
    return error ? getFieldErrors(error) : {};
  }

  // Formik's own validation is asynchronous, and would render the form twice for each keystroke. So `formik.errors`
  // holds only the errors of the last submit, until a value changes.
  const formik = useFormik({ initialValues, validateOnChange: false, validateOnBlur: false });
  const currentErrors = { ...formik.errors, ...validateValues(formik.values) };

  function setValues(changes) {
    formik.setFormikState((state) => ({ ...state, errors: {}, values: { ...state.values, ...changes } }));
  }

  function showErrors(errors) {
    const touchedFields = Object.fromEntries(Object.keys(errors).map((name) => [name, true]));
    formik.setFormikState((state) => ({ ...state, errors, touched: { ...state.touched, ...touchedFields } }));
    const firstInvalidName = Object.keys(formik.values).find((name) => errors[name] && inputsByName.get(name));
    inputsByName.get(firstInvalidName)?.focus();
  }

  const [submitForm, isSubmitting] = useAction(async (options) => {
    const errors = validateValues(formik.values);
    if (Object.keys(errors).length > 0) {
      showErrors(errors);
      return;
    }
    try {
      await onSubmit(schema.parse(parseValues(formik.values)), options);
    } catch (error) {
      const fieldErrors = error.details?.fieldErrors ?? {};
      if (!Object.keys(fieldErrors).some((name) => inputsByName.get(name))) {
        throw error;
      }
      showErrors(fieldErrors);
    }
  });

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting,
    /** Validates, then calls `onSubmit(data, options)`. */
    submitForm,
    setValue: (name, value) => setValues({ [name]: value }),
    setValues,
    resetForm: (values) => formik.resetForm({ values }),
    markTouched: (name) => formik.setFieldTouched(name),
    getError: (name) => (formik.touched[name] ? currentErrors[name] : undefined),
    registerInput,
    focusField: (name) => inputsByName.get(name)?.focus(),
  };
}
