import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import BottomSheet from '../../../components/sheets/BottomSheet';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useCustomerWrites } from '../../../hooks/useCustomers';
import { showSavedToast } from '../../../utils/toast';

/** Open while mounted. Asks before a deletion, or gives the reason why there can be none. */
export default function DeleteCustomerSheet({
  customer,
  hasInvoices,
  onDeleted,
  onClose,
}) {
  const { t } = useTranslation();
  const { deleteRecord } = useCustomerWrites();

  async function deleteCustomer() {
    showSavedToast(t, await deleteRecord(customer), t('customers.deleted'));
    onDeleted();
  }

  if (hasInvoices) {
    return (
      <BottomSheet
        isOpen
        label={t('customers.delete')}
        footer={
          <Button
            variant="secondary"
            label={t('common.close')}
            onPress={onClose}
          />
        }
        onClose={onClose}
      >
        <EmptyState
          isCompact
          icon="lock-outline"
          tone="neutral"
          title={t('customers.keptTitle')}
          message={t('errors.customer_has_invoices')}
        />
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      icon="trash-can-outline"
      title={t('customers.deleteTitle', { name: customer.name })}
      message={t('customers.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteCustomer}
      onClose={onClose}
    />
  );
}
