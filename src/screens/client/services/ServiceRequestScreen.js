import { useTranslation } from 'react-i18next';
import StepForm from '../../../components/form/StepForm';
import { useCreateCase } from '../../../hooks/useCases';
import { useCompanyId } from '../../../hooks/useSession';
import { showToast } from '../../../utils/toast';
import { freeZoneSetupForm } from './forms/freeZoneSetupForm';

export default function ServiceRequestScreen({ navigation, route }) {
  const { type } = route.params;
  const { t } = useTranslation();
  const createCase = useCreateCase();
  return (
    <StepForm
      {...freeZoneSetupForm}
      title={t(`services.types.${type}.title`)}
      progressName={`${useCompanyId()}:${type}`}
      onSubmit={(formData, id) =>
        createCase.mutateAsync({ id, type, formData })
      }
      onSuccess={serviceCase => {
        showToast(t('cases.submitted'));
        navigation.replace('CaseDetail', { caseId: serviceCase.id });
      }}
    />
  );
}
