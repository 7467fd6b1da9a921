import { customerSchema } from '@marsa/domain/customers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { useCustomerWrites } from '../../../hooks/useCustomers';
import { isQueuedConflict } from '../../../sync/entries';
import { showSavedToast } from '../../../utils/toast';

/** Edits `customer`, or creates one from its prefilled fields when it has no id. */
export default function CustomerFormSheet({ customer, onSaved, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveRecord } = useCustomerWrites();
  const form = useForm({
    schema: customerSchema,
    initialValues: { id: createUuid(), ...customer },
    onSubmit: values =>
      saveRecord({
        ...values,
        id: form.values.id,
        version: form.values.version,
      }),
    onSuccess: result => {
      showSavedToast(t, result, t('customers.saved'));
      onSaved?.(result.record);
      onClose();
    },
    onError: error => {
      if (isQueuedConflict(error)) {
        onClose();
        navigation.navigate('PendingChanges');
      }
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(customer?.id ? 'customers.edit' : 'customers.new')}
      submitLabel={t('customers.save')}
      onClose={onClose}
    >
      <TextField name="name" kind="name" label={t('customers.name')} />
      <TextField name="email" kind="email" label={t('common.email')} />
      <TextField name="address" label={t('customers.address')} />
      <TextField
        name="trn"
        kind="digits"
        label={t('company.optionalTrn')}
        hint={t('customers.trnHint')}
        onDone={form.submit}
      />
    </FormSheet>
  );
}
