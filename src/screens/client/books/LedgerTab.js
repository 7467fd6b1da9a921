import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import PagedList from '../../../components/PagedList';
import { useFormat } from '../../../hooks/useFormat';
import { useTransactions } from '../../../hooks/useTransactions';
import TransactionRow from './TransactionRow';

export default function LedgerTab() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const transactions = useTransactions();

  function renderTransaction(transaction, index) {
    const isFirstOfDay =
      transactions.items[index - 1]?.date !== transaction.date;
    return (
      <>
        {isFirstOfDay && (
          <AppText variant="caption" weight="bold" secondary>
            {formatDate(transaction.date)}
          </AppText>
        )}
        <Card isList>
          <TransactionRow transaction={transaction} />
        </Card>
      </>
    );
  }

  return (
    <>
      <PagedList
        list={transactions}
        renderItem={renderTransaction}
        empty={
          <EmptyState
            icon="book-open-outline"
            title={t('books.emptyTitle')}
            message={t('books.emptyMessage')}
          />
        }
      />
      <FloatingButton
        label={t('books.addTransaction')}
        onPress={() => navigation.navigate('TransactionEditor')}
      />
    </>
  );
}
