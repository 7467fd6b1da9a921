import TransactionEditorScreen from './TransactionEditorScreen';

export const booksScreens = { TransactionEditor: TransactionEditorScreen };
