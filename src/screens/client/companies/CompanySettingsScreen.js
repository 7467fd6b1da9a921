import { companySchema } from '@marsa/domain/companies';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { useCompany, useUpdateCompany } from '../../../hooks/useCompanies';
import { showToast } from '../../../utils/toast';
import InvoicingFields from './InvoicingFields';
import LicenceFields from './LicenceFields';
import TaxFields from './TaxFields';

export default function CompanySettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const updateCompany = useUpdateCompany();
  const form = useForm({
    schema: companySchema,
    initialValues: useCompany(),
    onSubmit: values => updateCompany.mutateAsync(values),
    onSuccess: () => {
      showToast(t('company.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('company.settings')}
      submitLabel={t('common.save')}
    >
      <LicenceFields />
      <InvoicingFields />
      <TaxFields>
        {form.values.ctRegistered && (
          <TextField
            name="ctTrn"
            kind="digits"
            label={t('company.ctTrn')}
            hint={t('company.ctTrnHint')}
          />
        )}
      </TaxFields>
    </FormScreen>
  );
}
