import BooksScreen from './BooksScreen';
import TransactionEditorScreen from './editor/TransactionEditorScreen';
import AccountEntriesScreen from './entries/AccountEntriesScreen';
import CashFlowEntriesScreen from './entries/CashFlowEntriesScreen';
import UnpaidInvoicesScreen from './entries/UnpaidInvoicesScreen';

export const booksScreens = {
  ClientBooks: BooksScreen,
  TransactionEditor: TransactionEditorScreen,
  AccountEntries: AccountEntriesScreen,
  CashFlowEntries: CashFlowEntriesScreen,
  UnpaidInvoices: UnpaidInvoicesScreen,
};
