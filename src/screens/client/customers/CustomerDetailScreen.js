import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import IconButton from '../../../components/IconButton';
import PagedList from '../../../components/PagedList';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import SyncBadge from '../../../components/SyncBadge';
import ValueRow from '../../../components/ValueRow';
import { useCustomer } from '../../../hooks/useCustomers';
import { useInvoices } from '../../../hooks/useInvoices';
import { useIsOwner } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import InvoiceCard from '../invoices/InvoiceCard';
import CustomerBalanceCard from './CustomerBalanceCard';
import CustomerFormSheet from './CustomerFormSheet';
import DeleteCustomerSheet from './DeleteCustomerSheet';

function CustomerProfile({ customer }) {
  const { t } = useTranslation();
  return (
    <>
      {customer.syncState ? (
        <SyncBadge syncState={customer.syncState} />
      ) : (
        <CustomerBalanceCard customerId={customer.id} />
      )}
      <Card isList>
        <ValueRow label={t('common.email')} value={customer.email} />
        <ValueRow label={t('customers.address')} value={customer.address} />
        {customer.trn ? (
          <ValueRow label={t('company.trn')} value={customer.trn} />
        ) : null}
      </Card>
      <Section title={t('invoices.title')} />
    </>
  );
}

export default function CustomerDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const isOwner = useIsOwner();
  const query = useCustomer(customerId);
  const invoices = useInvoices({ customerId });
  const formSheet = useSheet();
  const deleteSheet = useSheet();
  const customer = query.data;
  if (!customer) {
    return (
      <Screen title={t('customers.customer')}>
        <ScrollContent>
          <QueryView query={query} />
        </ScrollContent>
      </Screen>
    );
  }
  const ownerActions = (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('customers.edit')}
        onPress={formSheet.open}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('customers.delete')}
        onPress={deleteSheet.open}
      />
    </>
  );
  return (
    <Screen title={customer.name} trailing={isOwner && ownerActions}>
      <PagedList
        list={invoices}
        header={<CustomerProfile customer={customer} />}
        renderItem={invoice => <InvoiceCard invoice={invoice} />}
        empty={
          <EmptyState
            isCompact
            icon="receipt-text-outline"
            title={t('invoices.emptyTitle')}
            message={t('customers.noInvoicesMessage')}
          />
        }
      />
      {isOwner && (
        <FloatingButton
          label={t('invoices.new')}
          onPress={() => navigation.push('InvoiceEditor', { customer })}
        />
      )}
      {formSheet.isOpen && (
        <CustomerFormSheet customer={customer} onClose={formSheet.close} />
      )}
      {deleteSheet.isOpen && (
        <DeleteCustomerSheet
          customer={customer}
          hasInvoices={invoices.items?.length > 0}
          onDeleted={navigation.goBack}
          onClose={deleteSheet.close}
        />
      )}
    </Screen>
  );
}
