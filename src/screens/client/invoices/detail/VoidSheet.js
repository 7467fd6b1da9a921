import { voidSchema } from '@marsa/domain/creditNotes';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import FormSheet from '../../../../components/form/FormSheet';
import TextField from '../../../../components/form/TextField';
import { useForm } from '../../../../components/form/useForm';
import { useVoidInvoice } from '../../../../hooks/useInvoices';
import { showToast } from '../../../../utils/toast';

export default function VoidSheet({ invoice, onClose }) {
  const { t } = useTranslation();
  const voidInvoice = useVoidInvoice();
  const { number, isTaxInvoice } = invoice;
  const form = useForm({
    schema: voidSchema,
    initialValues: { reason: '' },
    onSubmit: values =>
      voidInvoice.mutateAsync({ ...values, invoiceId: invoice.id }),
    onSuccess: () => {
      showToast(t('invoices.void.done', { number }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('invoices.void.title', { number })}
      submitLabel={t('invoices.actions.void')}
      submitVariant="danger"
      secondaryAction={{ label: t('invoices.void.keep'), onPress: onClose }}
      onClose={onClose}
    >
      <AppText secondary>
        {t(isTaxInvoice ? 'invoices.void.taxMessage' : 'invoices.void.message')}
      </AppText>
      {isTaxInvoice && (
        <TextField
          name="reason"
          label={t('invoices.void.reason')}
          hint={t('invoices.creditNote.reasonHint')}
        />
      )}
    </FormSheet>
  );
}
