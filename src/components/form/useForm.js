import { parseInput } from '@marsa/domain/fields';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { showErrorToast } from '../../utils/toast';
import { createFieldRegistry } from './fieldRegistry';
import { hasEarlierValue } from './repeatedRequest';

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
  onError,
}) {
  const { t } = useTranslation();
  const [fieldRegistry] = useState(createFieldRegistry);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [intent, setIntent] = useState();
  const canLeaveRef = useRef(false);
  const unansweredValuesRef = useRef([]);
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

  /** Remembers the values of a request without an answer, which the server may have applied. */
  async function sendValues(values, submittedIntent) {
    try {
      return await onSubmit(values, submittedIntent);
    } catch (error) {
      if (isTransientError(error)) {
        unansweredValuesRef.current.push(values);
      }
      throw error;
    }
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
      const result = await sendValues(values, submittedIntent);
      canLeaveRef.current = true;
      await onSuccess?.(result, submittedIntent);
      if (
        unansweredValuesRef.current
          .splice(0)
          .some(earlierValues => hasEarlierValue(result, earlierValues, values))
      ) {
        showErrorToast(t('sync.earlierAttemptSaved'));
      }
    },
    {
      onError(error) {
        showErrors(error.fields ?? {});
        onError?.(error);
      },
    },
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
