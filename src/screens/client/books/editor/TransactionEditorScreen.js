import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import QueryView from '../../../../components/QueryView';
import Screen from '../../../../components/Screen';
import ScrollContent from '../../../../components/ScrollContent';
import { useIsOwner } from '../../../../hooks/useSession';
import { useTransaction } from '../../../../hooks/useTransactions';
import { getCurrentDate } from '../../../../utils/currentDate';
import TransactionDetails from './TransactionDetails';
import TransactionForm from './TransactionForm';

function createEmptyTransaction() {
  return {
    id: createUuid(),
    direction: 'expense',
    date: getCurrentDate(),
    amount: '',
    taxTreatment: null,
  };
}

/** Edits the transaction `transactionId`, or a new one. It only shows one that this user cannot change. */
export default function TransactionEditorScreen({ route }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const transactionId = route.params?.transactionId;
  const query = useTransaction(transactionId);
  // Kept once loaded, so that the form stays mounted whatever happens to the query.
  const [editedTransaction, setEditedTransaction] = useState(() =>
    transactionId ? undefined : createEmptyTransaction(),
  );
  const { source = 'manual' } = query.data ?? {};
  const isEditable = isOwner && source === 'manual';
  if (!editedTransaction && query.data && isEditable) {
    setEditedTransaction(query.data);
  }
  if (editedTransaction) {
    return <TransactionForm transaction={editedTransaction} />;
  }
  return (
    <Screen title={t('books.transaction')}>
      <ScrollContent>
        <QueryView query={query}>
          {transaction => <TransactionDetails transaction={transaction} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
