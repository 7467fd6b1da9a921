import { isCaseOpen, VISA_STEPS } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useAction } from '../../../hooks/useAction';
import { useSetVisaStep } from '../../../hooks/useCases';
import { useIsOwner } from '../../../hooks/useSession';
import { colors } from '../../../styles/colors';
import { getErrorText } from '../../../utils/errorText';
import { showErrorToast } from '../../../utils/toast';
import TimelineItem from './TimelineItem';

function StepCheckbox({ caseId, step, isDone }) {
  const { t } = useTranslation();
  const setVisaStep = useSetVisaStep();
  const toggle = useAction(
    () => setVisaStep.mutateAsync({ caseId, step, isDone: !isDone }),
    {
      onError: error => showErrorToast(getErrorText(t, error)),
    },
  );
  const checkbox = (
    <Icon
      name={isDone ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      color={isDone ? colors.success : colors.textSecondary}
    />
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isDone}
      leading={
        toggle.isRunning ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          checkbox
        )
      }
      title={t(`cases.visaSteps.${step}.title`)}
      trailing={null}
      onPress={toggle.run}
    />
  );
}

/** The advisor ticks the steps; the client reads them with their guidance. */
export default function VisaStepsSection({ serviceCase }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const { id, completedSteps } = serviceCase;
  const isOpen = isCaseOpen(serviceCase);
  const currentStep =
    isOpen && VISA_STEPS.find(step => !completedSteps.includes(step));

  function getStepState(step) {
    if (completedSteps.includes(step)) {
      return 'done';
    }
    return step === currentStep ? 'current' : 'upcoming';
  }

  if (!isOpen && completedSteps.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('cases.visaSteps.title')}
      note={t('cases.visaSteps.progress', {
        doneCount: completedSteps.length,
        total: VISA_STEPS.length,
      })}
    >
      {!isOwner && isOpen ? (
        <Card isList>
          {VISA_STEPS.map(step => (
            <StepCheckbox
              key={step}
              caseId={id}
              step={step}
              isDone={completedSteps.includes(step)}
            />
          ))}
        </Card>
      ) : (
        <Card style={styles.timeline}>
          {VISA_STEPS.map(step => (
            <TimelineItem
              key={step}
              state={getStepState(step)}
              title={t(`cases.visaSteps.${step}.title`)}
              caption={completedSteps.includes(step) && t('common.done')}
              isLast={step === VISA_STEPS.at(-1)}
            >
              {isOpen && (
                <AppText variant="caption" secondary>
                  {t(`cases.visaSteps.${step}.guidance`)}
                </AppText>
              )}
            </TimelineItem>
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ timeline: { gap: 0 } });
