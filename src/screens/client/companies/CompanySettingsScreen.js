import { companySchema } from '@marsa/domain/companies';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { showToast } from '../../../utils/toast';
import InvoicingFields from './InvoicingFields';
import LicenceFields from './LicenceFields';
import TaxFields from './TaxFields';
import { useCompanyForm } from './useCompanyForm';

export default function CompanySettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useCompanyForm(companySchema, () => {
    showToast(t('company.saved'));
    navigation.goBack();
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
