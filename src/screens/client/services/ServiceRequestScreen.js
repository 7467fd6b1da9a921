import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useCases, useCreateCase } from '../../../hooks/useCases';
import { useCompany } from '../../../hooks/useCompanies';
import { showToast } from '../../../utils/toast';
import { findDuplicateCase, getUnavailableReason } from './availability';
import ServiceForm from './ServiceForm';
import { SERVICE_ICONS } from './serviceIcons';

/** Route parameters: `type`, and an optional `prefill` of partial form data. */
export default function ServiceRequestScreen({ navigation, route }) {
  const { type, prefill } = route.params;
  const { t } = useTranslation();
  const company = useCompany();
  const openCases = useCases({ isOpen: true }).items ?? [];
  const createCase = useCreateCase();
  // After a submit, the open case is this form's own: the form must stay to finish or retry.
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const unavailableReason =
    !hasSubmitted && getUnavailableReason(company, openCases, type);
  const openCase = serviceCase =>
    navigation.replace('CaseDetail', { caseId: serviceCase.id });

  function getUnavailableAction() {
    if (unavailableReason === 'registered') {
      return {
        label: t('company.settings'),
        onPress: () => navigation.replace('CompanySettings'),
      };
    }
    const duplicateCase = findDuplicateCase(company, openCases, type);
    return (
      duplicateCase && {
        label: t('services.openCase'),
        onPress: () => openCase(duplicateCase),
      }
    );
  }

  if (unavailableReason) {
    return (
      <Screen title={t(`services.types.${type}.title`)}>
        <ScrollContent>
          <EmptyState
            {...SERVICE_ICONS[type]}
            title={t(`services.unavailable.${unavailableReason}.title`)}
            message={t(`services.unavailable.${unavailableReason}.message`)}
            action={getUnavailableAction()}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <ServiceForm
      type={type}
      company={company}
      prefill={prefill}
      progressName={[company.id, type, prefill?.personId]
        .filter(Boolean)
        .join(':')}
      onSubmit={(formData, id) => {
        setHasSubmitted(true);
        return createCase.mutateAsync({ id, type, formData });
      }}
      getStoredValues={serviceCase => serviceCase.formData}
      onSuccess={serviceCase => {
        showToast(t('cases.submitted'));
        openCase(serviceCase);
      }}
    />
  );
}
