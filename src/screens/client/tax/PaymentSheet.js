import { isNegativeAmount } from '@marsa/domain/money';
import { taxPaymentSchema } from '@marsa/domain/taxForms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import DateField from '../../../components/form/DateField';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { useRecordTaxPayment } from '../../../hooks/useTax';
import { getCurrentDate } from '../../../utils/currentDate';
import { showToast } from '../../../utils/toast';
import { getUnsignedAmount } from './periodStatus';

export default function PaymentSheet({ summary, onClose }) {
  const { t } = useTranslation();
  const recordPayment = useRecordTaxPayment();
  const currentDate = getCurrentDate();
  // Fixed when the sheet opens, so that a retry after a lost response passes validation again.
  const [outstandingAmount] = useState(summary.outstandingAmount);
  const isRefund = isNegativeAmount(outstandingAmount);
  const maxAmount = getUnsignedAmount(outstandingAmount);
  const form = useForm({
    schema: taxPaymentSchema,
    context: { maxAmount, periodStart: summary.start, currentDate },
    initialValues: { id: createUuid(), amount: maxAmount, date: currentDate },
    onSubmit: values =>
      recordPayment.mutateAsync({
        ...values,
        id: form.values.id,
        taxPeriodId: summary.id,
      }),
    onSuccess: () => {
      showToast(t(isRefund ? 'tax.refundRecorded' : 'tax.paymentRecorded'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(isRefund ? 'tax.recordRefund' : 'tax.recordPayment')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        name="amount"
        kind="decimal"
        label={t('tax.amount')}
        hint={t('tax.paymentHint')}
        suffix={t('common.currency')}
        onDone={form.submit}
      />
      <DateField
        name="date"
        label={t('common.date')}
        minDate={summary.start}
        maxDate={currentDate}
      />
    </FormSheet>
  );
}
