import { parseInput } from '@marsa/domain/fields';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { createFieldRegistry } from './fieldRegistry';

/**
 * Formik with a schema of @marsa/domain. `errors` holds codes by field path, from the schema or from
 * a 422, and is shown after the first submit.
 *
 * `submit(intent)` calls `onSubmit(normalisedValues, intent)`, then `onSuccess(result, intent)`.
 * Navigate in `onSuccess`: by then the form no longer asks before leaving.
 */
export function useForm({
  schema,
  context,
  initialValues,
  onSubmit,
  onSuccess,
}) {
  const [fieldRegistry] = useState(createFieldRegistry);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [intent, setIntent] = useState();
  const canLeaveRef = useRef(false);
  // Formik resets when `initialValues` changes identity; a refetch must never replace typed input.
  const [firstValues] = useState(initialValues);
  const formik = useFormik({
    initialValues: firstValues,
    validateOnChange: areErrorsVisible,
    validateOnBlur: false,
    validate: values => parseInput(schema, values, context).fieldErrors ?? {},
  });

  const latestValuesRef = useRef(formik.values);
  useEffect(() => {
    latestValuesRef.current = formik.values;
  });

  /** Makes the submitted values the ones that `isDirty` compares with. Input typed during the request stays. */
  function markSaved() {
    formik.resetForm({ values: formik.values });
    formik.setValues(latestValuesRef.current);
  }

  function showErrors(fieldErrors) {
    formik.setErrors(fieldErrors);
    setAreErrorsVisible(true);
    fieldRegistry.scrollToFirst(Object.keys(fieldErrors));
  }

  const submission = useAction(
    async submittedIntent => {
      const { values, fieldErrors } = parseInput(
        schema,
        formik.values,
        context,
      );
      if (fieldErrors) {
        showErrors(fieldErrors);
        return;
      }
      setIntent(submittedIntent);
      const result = await onSubmit(values, submittedIntent);
      canLeaveRef.current = true;
      await onSuccess?.(result, submittedIntent);
    },
    { onError: error => showErrors(error.fields ?? {}) },
  );

  const errors = areErrorsVisible ? formik.errors : {};
  const serverFieldNames = Object.keys(submission.error?.fields ?? {});
  return {
    values: formik.values,
    isDirty: formik.dirty,
    setValue: formik.setFieldValue,
    setValues: changes =>
      formik.setValues(values => ({ ...values, ...changes })),
    markSaved,
    /** Replaces the input with `values`, which `isDirty` then compares with. */
    resetValues: values => formik.resetForm({ values }),
    /** The values that `isDirty` compares with. */
    savedValues: formik.initialValues,
    errors,
    showErrors,
    hideErrors: () => setAreErrorsVisible(false),
    /** The error that no visible field shows: a failed request, or the code of a field that is not on screen. */
    formError:
      serverFieldNames.length === 0 && submission.error
        ? submission.error
        : errors[Object.keys(errors).find(name => !fieldRegistry.has(name))],
    submit: submission.run,
    isSubmitting: submission.isRunning,
    intent,
    canLeaveRef,
    fieldRegistry,
  };
}
