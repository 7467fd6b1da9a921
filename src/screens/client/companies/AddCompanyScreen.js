import {
  companySchema,
  DEFAULT_FINANCIAL_YEAR_END,
} from '@marsa/domain/companies';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { createCompany } from '../../../api/companies';
import FormScreen from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { useApiClient } from '../../../hooks/useSession';
import LicenceFields from './LicenceFields';
import TaxFields from './TaxFields';
import { useOpenCompany } from './useOpenCompany';

export default function AddCompanyScreen() {
  const { t } = useTranslation();
  const client = useApiClient();
  const openCompany = useOpenCompany();
  const form = useForm({
    schema: companySchema,
    initialValues: {
      id: createUuid(),
      jurisdictionType: 'freezone',
      financialYearEnd: DEFAULT_FINANCIAL_YEAR_END,
    },
    onSubmit: values =>
      createCompany(client, { ...values, id: form.values.id }),
    onSuccess: company => openCompany(company),
  });
  return (
    <FormScreen
      form={form}
      title={t('company.addExisting')}
      submitLabel={t('company.add')}
    >
      <LicenceFields />
      <TaxFields />
    </FormScreen>
  );
}
