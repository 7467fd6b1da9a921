import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../../components/EmptyState';
import FloatingButton from '../../../../components/FloatingButton';
import { useCashPosition } from '../../../../hooks/useReports';
import { useIsOwner } from '../../../../hooks/useSession';
import { useSheet } from '../../../../hooks/useSheet';
import { useTransactions } from '../../../../hooks/useTransactions';
import CashCard from './CashCard';
import LedgerFilters from './LedgerFilters';
import OpeningBalanceSheet from './OpeningBalanceSheet';
import TransactionList from './TransactionList';

export default function LedgerTab({ ledgerFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const transactions = useTransactions(ledgerFilter.query);
  const cashPosition = useCashPosition();
  const openingBalanceSheet = useSheet();
  const hasNoMatches =
    ledgerFilter.isActive && transactions.items?.length === 0;
  const isLedgerEmpty =
    !ledgerFilter.isActive && transactions.items?.length === 0;

  const header = isLedgerEmpty ? null : (
    <>
      <CashCard query={cashPosition} />
      <LedgerFilters filter={ledgerFilter} />
    </>
  );
  const empty = isLedgerEmpty ? (
    <EmptyState
      icon="book-open-outline"
      title={t('books.emptyTitle')}
      message={t(isOwner ? 'books.emptyMessage' : 'books.emptyAdvisorMessage')}
      action={
        isOwner && {
          label: t('books.addOpeningBalance'),
          variant: 'secondary',
          onPress: openingBalanceSheet.open,
        }
      }
    />
  ) : (
    <EmptyState
      isCompact
      icon="magnify"
      tone="neutral"
      title={t('common.noMatches')}
      message={t('books.noMatchesMessage')}
      action={{
        label: t('books.clearFilters'),
        variant: 'secondary',
        onPress: ledgerFilter.clear,
      }}
    />
  );

  return (
    <>
      <TransactionList list={transactions} header={header} empty={empty} />
      {isOwner && !hasNoMatches && (
        <FloatingButton
          label={t('books.addTransaction')}
          onPress={() => navigation.navigate('TransactionEditor')}
        />
      )}
      {openingBalanceSheet.isOpen && (
        <OpeningBalanceSheet onClose={openingBalanceSheet.close} />
      )}
    </>
  );
}
