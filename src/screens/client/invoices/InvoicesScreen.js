import { INVOICE_STATUSES } from '@marsa/domain/invoices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import Tabs from '../../../components/Tabs';
import { useInvoices } from '../../../hooks/useInvoices';
import InvoiceCard from './InvoiceCard';

export default function InvoicesScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const status = filter === 'all' ? undefined : filter;
  const filterOptions = [
    { value: 'all', label: t('common.all') },
    ...INVOICE_STATUSES.map(value => ({
      value,
      label: t(`invoices.statuses.${value}`),
    })),
  ];
  const emptyState = status ? (
    <EmptyState
      icon="filter-outline"
      tone="neutral"
      title={t('invoices.noMatchesTitle')}
      message={t('invoices.noMatchesMessage')}
    />
  ) : (
    <EmptyState
      icon="receipt-text-outline"
      title={t('invoices.emptyTitle')}
      message={t('invoices.emptyMessage')}
    />
  );
  return (
    <Screen
      title={t('invoices.title')}
      trailing={
        <Button
          isCompact
          variant="secondary"
          icon="account-multiple-outline"
          label={t('customers.title')}
          onPress={() => navigation.navigate('Customers')}
        />
      }
      subheader={
        <Tabs options={filterOptions} value={filter} onChange={setFilter} />
      }
    >
      <PagedList
        key={filter}
        list={useInvoices({ status })}
        renderItem={invoice => <InvoiceCard invoice={invoice} />}
        empty={emptyState}
      />
      <FloatingButton
        label={t('invoices.new')}
        onPress={() => navigation.navigate('InvoiceEditor')}
      />
    </Screen>
  );
}
