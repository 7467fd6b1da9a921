import { useTranslation } from 'react-i18next';
import Notice from '../../../../components/Notice';
import { useCustomer } from '../../../../hooks/useCustomers';
import { useInvoiceHistory } from '../../../../hooks/useInvoices';
import { useSheet } from '../../../../hooks/useSheet';
import CustomerFormSheet from '../../customers/CustomerFormSheet';

const EMAIL_EVENT_TYPES = ['undeliverable', 'resent', 'reminder'];

function AddressNotice({ customerId, refusedEmail, resendAction }) {
  const { t } = useTranslation();
  const customer = useCustomer(customerId).data;
  const formSheet = useSheet();
  // A resend goes to the address that the server has, so a queued correction does not count yet.
  if (customer && !customer.syncState && customer.email !== refusedEmail) {
    const { label, isLoading, onPress } = resendAction;
    return (
      <Notice
        tone="primary"
        message={t('invoices.undeliverable.corrected')}
        action={{ label, isLoading, onPress }}
      />
    );
  }
  return (
    <>
      <Notice
        tone="danger"
        message={t('invoices.undeliverable.refused')}
        action={
          customer && {
            label: t('invoices.undeliverable.correct'),
            onPress: formSheet.open,
          }
        }
      />
      {formSheet.isOpen && (
        <CustomerFormSheet customer={customer} onClose={formSheet.close} />
      )}
    </>
  );
}

/** Shows while the invoice's latest e-mail is a refused one. It offers to correct the address, then to resend. */
export default function UndeliverableNotice({ invoice, resendAction }) {
  const latestEvent = useInvoiceHistory(invoice.id).data?.items.findLast(
    ({ type }) => EMAIL_EVENT_TYPES.includes(type),
  );
  return (
    latestEvent?.type === 'undeliverable' && (
      <AddressNotice
        customerId={invoice.customerId}
        refusedEmail={latestEvent.email}
        resendAction={resendAction}
      />
    )
  );
}
