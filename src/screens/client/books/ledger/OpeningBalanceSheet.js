import { transactionSchema } from '@marsa/domain/transactions';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import AppText from '../../../../components/AppText';
import DateField from '../../../../components/form/DateField';
import FormSheet from '../../../../components/form/FormSheet';
import TextField from '../../../../components/form/TextField';
import { useForm } from '../../../../components/form/useForm';
import { useCompany } from '../../../../hooks/useCompanies';
import { useTransactionWrites } from '../../../../hooks/useTransactions';
import { getCurrentDate } from '../../../../utils/currentDate';
import { showSavedToast } from '../../../../utils/toast';

/** Records the opening bank balance as owners' capital, so that it is neither revenue nor taxed. */
export default function OpeningBalanceSheet({ onClose }) {
  const { t } = useTranslation();
  const { saveRecord } = useTransactionWrites();
  const form = useForm({
    schema: transactionSchema,
    context: { company: useCompany() },
    initialValues: {
      id: createUuid(),
      direction: 'income',
      category: 'equity',
      description: t('books.openingBalance'),
      date: getCurrentDate(),
      amount: '',
    },
    onSubmit: values => saveRecord({ ...values, id: form.values.id }),
    onSuccess: result => {
      showSavedToast(t, result, t('books.transactionSaved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('books.openingBalance')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <AppText secondary>{t('books.openingBalanceMessage')}</AppText>
      <TextField
        name="amount"
        kind="decimal"
        label={t('books.bankBalance')}
        suffix={t('common.currency')}
        onDone={form.submit}
      />
      <DateField
        name="date"
        label={t('common.date')}
        maxDate={getCurrentDate()}
      />
    </FormSheet>
  );
}
