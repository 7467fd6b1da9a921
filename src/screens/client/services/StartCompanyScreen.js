import { useTranslation } from 'react-i18next';
import { startCompany } from '../../../api/cases';
import { getCompany } from '../../../api/companies';
import StepForm from '../../../components/form/StepForm';
import { useApiClient } from '../../../hooks/useSession';
import { showToast } from '../../../utils/toast';
import { useOpenCompany } from '../companies/useOpenCompany';
import { freeZoneSetupForm } from './forms/freeZoneSetupForm';

export default function StartCompanyScreen() {
  const { t } = useTranslation();
  const client = useApiClient();
  const openCompany = useOpenCompany();

  async function submitSetup(formData, id) {
    const setupCase = await startCompany(client, {
      id,
      type: 'free_zone_setup',
      formData,
    });
    return {
      setupCase,
      company: await getCompany(client, setupCase.companyId),
    };
  }

  return (
    <StepForm
      {...freeZoneSetupForm}
      title={t('services.types.free_zone_setup.title')}
      progressName="startCompany"
      onSubmit={submitSetup}
      onSuccess={({ setupCase, company }) => {
        showToast(t('cases.submitted'));
        openCompany(company, [
          { name: 'CaseDetail', params: { caseId: setupCase.id } },
        ]);
      }}
    />
  );
}
