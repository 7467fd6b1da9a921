import { companySchema } from '@marsa/domain/companies';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { useCompany, useUpdateCompany } from '../../../hooks/useCompanies';
import { showToast } from '../../../utils/toast';

const detailsSchema = companySchema.pick(['address', 'iban']);

export default function InvoiceDetailsSheet({ onClose }) {
  const { t } = useTranslation();
  const { address, iban } = useCompany();
  const updateCompany = useUpdateCompany();
  const form = useForm({
    schema: detailsSchema,
    initialValues: { address, iban },
    onSubmit: values => updateCompany.mutateAsync(values),
    onSuccess: () => {
      showToast(t('company.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('company.invoicingSection')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <AppText secondary>{t('firstSteps.invoiceDetailsMessage')}</AppText>
      <TextField name="address" kind="multiline" label={t('company.address')} />
      <TextField
        name="iban"
        kind="identifier"
        label={t('company.iban')}
        hint={t('company.ibanHint')}
        onDone={form.submit}
      />
    </FormSheet>
  );
}
