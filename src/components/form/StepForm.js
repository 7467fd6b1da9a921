import { parseInput } from '@marsa/domain/fields';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSheet } from '../../hooks/useSheet';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import AppText from '../AppText';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import Screen from '../Screen';
import SegmentedProgress from '../SegmentedProgress';
import EarlierAnswersSheet from './EarlierAnswersSheet';
import FormBody from './FormBody';
import { isEqualValue } from './repeatedRequest';
import ReviewStep from './ReviewStep';
import StepFormIntro from './StepFormIntro';
import { useForm } from './useForm';
import { useSavedProgress } from './useSavedProgress';

const isFieldOfStep = (step, path) =>
  step.fieldNames.includes(path.split(/[.[]/)[0]);

function LoadedStepForm({
  title,
  steps,
  schema,
  initialValues,
  savedProgress,
  onSubmit,
  getStoredValues,
  onSuccess,
}) {
  const { t } = useTranslation();
  const { progress, saveProgress, clearProgress } = savedProgress;
  const [requestId] = useState(progress?.requestId ?? createUuid);
  const [stepIndex, setStepIndex] = useState(progress?.stepIndex ?? 0);
  const [isEditingAnswer, setIsEditingAnswer] = useState(false);
  const [isResumed] = useState(Boolean(progress));
  const earlierAnswersSheet = useSheet();

  async function finishForm(result) {
    await clearProgress();
    onSuccess(result);
  }

  const form = useForm({
    schema,
    initialValues: { ...initialValues, ...progress?.values },
    async onSubmit(values) {
      const result = await onSubmit(values, requestId);
      const storedValues = getStoredValues(result);
      const unsavedSteps = steps.filter(({ fieldNames }) =>
        fieldNames.some(
          name => !isEqualValue(storedValues[name], values[name]),
        ),
      );
      return { result, unsavedSteps };
    },
    onSuccess: outcome =>
      outcome.unsavedSteps.length > 0
        ? earlierAnswersSheet.open(outcome)
        : finishForm(outcome.result),
  });
  const step = steps[stepIndex];
  const stepCount = steps.length + 1;

  const storeProgress = useEffectEvent(saveProgress);
  // Once changed, a form stays touched, so that undoing the change is stored too.
  const isTouchedRef = useRef(false);
  useEffect(() => {
    isTouchedRef.current ||= form.isDirty;
    if (isTouchedRef.current || isResumed) {
      storeProgress({ requestId, stepIndex, values: form.values });
    }
  }, [requestId, stepIndex, form.values, form.isDirty, isResumed]);

  function openStep(index, { isEditing = false } = {}) {
    form.hideErrors();
    setIsEditingAnswer(isEditing);
    setStepIndex(index);
  }

  const openPreviousStep = () => openStep(stepIndex - 1);
  useHardwareBack(stepIndex > 0, openPreviousStep);

  function openNextStep() {
    const { fieldErrors = {} } = parseInput(schema, form.values);
    const hasErrors = candidate =>
      Object.keys(fieldErrors).some(path => isFieldOfStep(candidate, path));
    if (hasErrors(step)) {
      form.showErrors(fieldErrors);
    } else if (isEditingAnswer) {
      // Returns to the review, unless the edit has invalidated another step.
      const invalidIndex = steps.findIndex(hasErrors);
      openStep(invalidIndex === -1 ? steps.length : invalidIndex, {
        isEditing: true,
      });
    } else {
      openStep(stepIndex + 1);
    }
  }

  const stepErrorText = step?.getErrorText?.(t, form);
  const footer = (
    <>
      {stepErrorText ? <Notice tone="danger" message={stepErrorText} /> : null}
      {!step && <ErrorNotice error={form.formError} />}
      <View style={layout.row}>
        {stepIndex > 0 && (
          <Button
            variant="secondary"
            label={t('common.previous')}
            onPress={openPreviousStep}
          />
        )}
        <Button
          label={t(step ? 'common.continue' : 'stepForm.submit')}
          isLoading={form.isSubmitting}
          onPress={step ? openNextStep : form.submit}
          style={layout.fill}
        />
      </View>
    </>
  );
  return (
    <Screen
      isPlain
      title={title}
      footer={footer}
      trailing={
        <AppText variant="caption" secondary>
          {t('stepForm.position', { step: stepIndex + 1, total: stepCount })}
        </AppText>
      }
      subheader={
        <View style={styles.progress}>
          <SegmentedProgress
            segmentCount={stepCount}
            filledCount={stepIndex + 1}
          />
        </View>
      }
    >
      <FormBody key={stepIndex} form={form}>
        <View>
          <AppText role="heading" variant="title">
            {t(`${step?.textKey ?? 'stepForm.review'}.title`)}
          </AppText>
          <AppText secondary>
            {t(`${step?.textKey ?? 'stepForm.review'}.description`)}
          </AppText>
        </View>
        {step ? (
          <step.Fields />
        ) : (
          <ReviewStep
            steps={steps}
            values={parseInput(schema, form.values).values ?? form.values}
            onEdit={index => openStep(index, { isEditing: true })}
          />
        )}
      </FormBody>
      {earlierAnswersSheet.isOpen && (
        <EarlierAnswersSheet
          unsavedSteps={earlierAnswersSheet.value.unsavedSteps}
          onConfirm={() => finishForm(earlierAnswersSheet.value.result)}
          onClose={earlierAnswersSheet.close}
        />
      )}
    </Screen>
  );
}

/**
 * A form in steps, after the page `intro` and before a final review. From its first change until it
 * is submitted, its values are stored unencrypted under `progressName`: no field may hold a passport number.
 *
 * A step is `{ textKey, fieldNames, Fields, summarize(t, values, format), getErrorText?(t, form) }`; a
 * `Summary` component replaces `summarize` when the answers need a query. `textKey` holds its `title`,
 * `description` and `label` strings. `onSubmit(values, requestId)` gets an id that stays the same across retries,
 * and `getStoredValues(result)` returns the values that the server holds under that id.
 */
export default function StepForm({ progressName, intro, ...props }) {
  const savedProgress = useSavedProgress(progressName);
  const [isStarted, setIsStarted] = useState(false);
  return isStarted ? (
    <LoadedStepForm {...props} savedProgress={savedProgress} />
  ) : (
    <StepFormIntro
      title={props.title}
      savedProgress={savedProgress}
      onStart={() => setIsStarted(true)}
    >
      {intro}
    </StepFormIntro>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
