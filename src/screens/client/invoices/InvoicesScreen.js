import { INVOICE_STATUSES } from '@marsa/domain/invoices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import Tabs from '../../../components/Tabs';
import { useInvoices } from '../../../hooks/useInvoices';
import { useSearch } from '../../../hooks/useSearch';
import { useIsOwner } from '../../../hooks/useSession';
import ExportButton from '../books/ExportButton';
import FormationNotice from './FormationNotice';
import InvoiceCard from './InvoiceCard';

function InvoicesEmptyState({ status, search }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  if (search) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('common.noMatches')}
        message={t('common.noMatchesHint')}
      />
    );
  }
  if (status) {
    return (
      <EmptyState
        icon="filter-outline"
        tone="neutral"
        title={t('invoices.noMatchesTitle')}
        message={t('invoices.noMatchesMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-text-outline"
      title={t('invoices.emptyTitle')}
      message={t(
        isOwner ? 'invoices.emptyMessage' : 'invoices.emptyAdvisorMessage',
      )}
    />
  );
}

export default function InvoicesScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const [filter, setFilter] = useState('all');
  const { text, setText, search } = useSearch();
  const status = filter === 'all' ? undefined : filter;
  const filterOptions = [
    { value: 'all', label: t('common.all') },
    ...INVOICE_STATUSES.map(value => ({
      value,
      label: t(`invoices.statuses.${value}`),
    })),
  ];
  return (
    <Screen
      title={t('invoices.title')}
      trailing={
        <>
          <ExportButton name="invoices" query={{ status, search }} />
          <Button
            isCompact
            variant="secondary"
            icon={isOwner ? 'account-multiple-outline' : undefined}
            label={t('customers.title')}
            onPress={() => navigation.navigate('Customers')}
          />
        </>
      }
      subheader={
        <Tabs options={filterOptions} value={filter} onChange={setFilter} />
      }
    >
      <PagedList
        key={filter}
        list={useInvoices({ status, search })}
        header={
          <>
            <FormationNotice />
            <SearchBar
              label={t('invoices.search')}
              value={text}
              onChangeText={setText}
            />
          </>
        }
        renderItem={invoice => <InvoiceCard invoice={invoice} />}
        empty={<InvoicesEmptyState status={status} search={search} />}
      />
      {isOwner && (
        <FloatingButton
          label={t('invoices.new')}
          onPress={() => navigation.navigate('InvoiceEditor')}
        />
      )}
    </Screen>
  );
}
