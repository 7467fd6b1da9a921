import { getPostingDate } from '@marsa/domain/invoices';
import { negateAmount } from '@marsa/domain/money';
import {
  MANUAL_PAYMENT_METHODS,
  manualPaymentSchema,
  REFUND_METHODS,
  refundSchema,
} from '@marsa/domain/payments';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import AppText from '../../../../components/AppText';
import ChipsField from '../../../../components/form/ChipsField';
import DateField from '../../../../components/form/DateField';
import FormSheet from '../../../../components/form/FormSheet';
import SwitchField from '../../../../components/form/SwitchField';
import TextField from '../../../../components/form/TextField';
import { useForm } from '../../../../components/form/useForm';
import { useFormat } from '../../../../hooks/useFormat';
import {
  useRecordPayment,
  useRecordRefund,
} from '../../../../hooks/useInvoices';
import { getCurrentDate } from '../../../../utils/currentDate';
import { showToast } from '../../../../utils/toast';

/** Records money that was received (`kind` "payment") or paid back ("refund") outside the app. */
export default function CashMovementSheet({ kind, invoice, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isPayment = kind === 'payment';
  const mutation = { payment: useRecordPayment(), refund: useRecordRefund() }[
    kind
  ];
  const maxAmount = isPayment ? invoice.balance : negateAmount(invoice.balance);
  const currentDate = getCurrentDate();
  const form = useForm({
    schema: isPayment ? manualPaymentSchema : refundSchema,
    context: { invoice, currentDate },
    initialValues: {
      id: createUuid(),
      amount: maxAmount,
      method: 'bank',
      date: currentDate,
    },
    onSubmit: values =>
      mutation.mutateAsync({
        ...values,
        id: form.values.id,
        invoiceId: invoice.id,
      }),
    onSuccess: ({ amount }) => {
      showToast(t(`invoices.${kind}.done`, { amount: formatMoney(amount) }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(`invoices.${kind}.title`)}
      submitLabel={t(`invoices.${kind}.save`)}
      onClose={onClose}
    >
      {!isPayment && (
        <AppText secondary>{t('invoices.refund.message')}</AppText>
      )}
      <TextField
        name="amount"
        kind="decimal"
        label={t('invoices.amount')}
        suffix={t('common.currency')}
        hint={t('invoices.upTo', { amount: formatMoney(maxAmount) })}
      />
      <ChipsField
        name="method"
        label={t('invoices.method')}
        options={(isPayment ? MANUAL_PAYMENT_METHODS : REFUND_METHODS).map(
          value => ({ value, label: t(`invoices.methods.${value}`) }),
        )}
      />
      <DateField
        name="date"
        label={t('common.date')}
        minDate={getPostingDate(invoice)}
        maxDate={currentDate}
      />
      <TextField
        name="externalRef"
        label={t('invoices.optionalReference')}
        onDone={form.submit}
      />
      {isPayment && (
        <SwitchField
          name="shouldEmailReceipt"
          label={t('invoices.payment.emailReceipt')}
        />
      )}
    </FormSheet>
  );
}
