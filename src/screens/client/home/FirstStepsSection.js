import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import SegmentedProgress from '../../../components/SegmentedProgress';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {
  useDismissFirstSteps,
  useFirstSteps,
} from '../../../hooks/useFirstSteps';
import { useSheet } from '../../../hooks/useSheet';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';
import OpeningBalanceSheet from '../books/ledger/OpeningBalanceSheet';
import { SERVICE_ICONS } from '../services/serviceIcons';
import InvoiceDetailsSheet from './InvoiceDetailsSheet';

/** A step opens either a `Sheet` or a `route`. */
const STEPS = {
  invoice_details: {
    icon: 'map-marker-outline',
    tone: 'primary',
    Sheet: InvoiceDetailsSheet,
  },
  opening_balance: {
    icon: 'wallet-outline',
    tone: 'success',
    Sheet: OpeningBalanceSheet,
  },
  first_invoice: {
    icon: 'receipt-text-outline',
    tone: 'primary',
    route: ['InvoiceEditor'],
  },
  ct_registration: {
    ...SERVICE_ICONS.ct_registration,
    route: ['ServiceRequest', { type: 'ct_registration' }],
  },
  people: { ...SERVICE_ICONS.visa, route: ['Services', { tab: 'visas' }] },
};

function StepList({ steps, onOpenStep }) {
  const { t } = useTranslation();
  const openSteps = steps.filter(step => !step.isDone);
  const doneCount = steps.length - openSteps.length;
  return (
    <Card isList>
      <View style={[layout.row, styles.progress]}>
        <View style={layout.fill}>
          <SegmentedProgress
            segmentCount={steps.length}
            filledCount={doneCount}
          />
        </View>
        <AppText variant="caption" secondary>
          {t('firstSteps.progress', { doneCount, total: steps.length })}
        </AppText>
      </View>
      {openSteps.map(({ name }) => (
        <ListRow
          key={name}
          icon={STEPS[name].icon}
          tone={STEPS[name].tone}
          title={t(`firstSteps.steps.${name}.title`)}
          subtitle={t(`firstSteps.steps.${name}.summary`)}
          onPress={() => onOpenStep(STEPS[name])}
        />
      ))}
    </Card>
  );
}

/** The checklist of a new company. It is optional, so it has no loading or error state. */
export default function FirstStepsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = useFirstSteps().data?.items ?? [];
  const dismissal = useDismissFirstSteps();
  const stepSheet = useSheet();
  const dismissSheet = useSheet();
  const openStep = step =>
    step.Sheet ? stepSheet.open(step) : navigation.navigate(...step.route);
  return (
    <>
      {steps.some(step => !step.isDone) && (
        <Section
          title={t('firstSteps.title')}
          action={{ label: t('firstSteps.hide'), onPress: dismissSheet.open }}
        >
          <StepList steps={steps} onOpenStep={openStep} />
        </Section>
      )}
      {stepSheet.isOpen && <stepSheet.value.Sheet onClose={stepSheet.close} />}
      <ConfirmSheet
        isOpen={dismissSheet.isOpen}
        icon="eye-off-outline"
        title={t('firstSteps.hideTitle')}
        message={t('firstSteps.hideMessage')}
        confirmLabel={t('firstSteps.hide')}
        onConfirm={() => dismissal.mutateAsync()}
        onClose={dismissSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.md },
});
