import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import PagedList from '../../../components/PagedList';
import SearchBar from '../../../components/SearchBar';
import BottomSheet from '../../../components/sheets/BottomSheet';
import { useCustomers } from '../../../hooks/useCustomers';
import { useSearch } from '../../../hooks/useSearch';
import CustomerRow from './CustomerRow';
import CustomersEmptyState from './CustomersEmptyState';

/** Open while mounted. `onCreate` receives the search text as the new customer's name. */
export default function CustomerPickerSheet({ onSelect, onCreate, onClose }) {
  const { t } = useTranslation();
  const { text, setText, search } = useSearch();
  return (
    <BottomSheet
      isOpen
      isTall
      title={t('customers.choose')}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('customers.new')}
          onPress={() => onCreate(text)}
        />
      }
      onClose={onClose}
    >
      <SearchBar
        isOnSurface
        label={t('customers.search')}
        value={text}
        onChangeText={setText}
      />
      <PagedList
        list={useCustomers({ search })}
        renderItem={customer => (
          <CustomerRow customer={customer} onPress={() => onSelect(customer)} />
        )}
        empty={<CustomersEmptyState search={search} />}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, padding: 0, paddingBottom: 0 },
});
