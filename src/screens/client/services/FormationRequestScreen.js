import { useTranslation } from 'react-i18next';
import { startCompany } from '../../../api/cases';
import { getCompany } from '../../../api/companies';
import { useApiClient } from '../../../hooks/useSession';
import { showToast } from '../../../utils/toast';
import { useOpenCompany } from '../companies/useOpenCompany';
import ServiceForm from './ServiceForm';

/** A setup request that also creates its company. */
export default function FormationRequestScreen({ route }) {
  const { type } = route.params;
  const { t } = useTranslation();
  const client = useApiClient();
  const openCompany = useOpenCompany();

  async function submitSetup(formData, id) {
    const setupCase = await startCompany(client, { id, type, formData });
    return {
      setupCase,
      company: await getCompany(client, setupCase.companyId),
    };
  }

  return (
    <ServiceForm
      type={type}
      progressName={`formation:${type}`}
      onSubmit={submitSetup}
      getStoredValues={({ setupCase }) => setupCase.formData}
      onSuccess={({ setupCase, company }) => {
        showToast(t('cases.submitted'));
        openCompany(company, [
          { name: 'CaseDetail', params: { caseId: setupCase.id } },
        ]);
      }}
    />
  );
}
