import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import FloatingButton from '../../../components/FloatingButton';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import { useCustomers } from '../../../hooks/useCustomers';
import { useSearch } from '../../../hooks/useSearch';
import { useIsOwner } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import CustomerFormSheet from './CustomerFormSheet';
import CustomerRow from './CustomerRow';
import CustomersEmptyState from './CustomersEmptyState';

export default function CustomersScreen({ navigation }) {
  const { t } = useTranslation();
  const { text, setText, search } = useSearch();
  const isOwner = useIsOwner();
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
              onPress={() =>
                navigation.navigate('CustomerDetail', {
                  customerId: customer.id,
                })
              }
            />
          </Card>
        )}
        empty={<CustomersEmptyState search={search} />}
      />
      {isOwner && (
        <FloatingButton label={t('customers.new')} onPress={formSheet.open} />
      )}
      {formSheet.isOpen && <CustomerFormSheet onClose={formSheet.close} />}
    </Screen>
  );
}
