import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import FloatingButton from '../../../components/FloatingButton';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import { useCustomers } from '../../../hooks/useCustomers';
import { useSearch } from '../../../hooks/useSearch';
import { useSheet } from '../../../hooks/useSheet';
import CustomerFormSheet from './CustomerFormSheet';
import CustomerRow from './CustomerRow';
import CustomersEmptyState from './CustomersEmptyState';

export default function CustomersScreen() {
  const { t } = useTranslation();
  const { text, setText, search } = useSearch();
  const formSheet = useSheet();
  return (
    <Screen title={t('customers.title')}>
      <PagedList
        list={useCustomers({ search })}
        header={
          <SearchBar
            label={t('customers.search')}
            value={text}
            onChangeText={setText}
          />
        }
        renderItem={customer => (
          <Card isList>
            <CustomerRow
              customer={customer}
              onPress={() => formSheet.open(customer)}
            />
          </Card>
        )}
        empty={<CustomersEmptyState search={search} />}
      />
      <FloatingButton label={t('customers.new')} onPress={formSheet.open} />
      {formSheet.isOpen && (
        <CustomerFormSheet
          customer={formSheet.value}
          onClose={formSheet.close}
        />
      )}
    </Screen>
  );
}
