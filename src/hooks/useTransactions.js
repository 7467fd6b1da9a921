import { listTransactions } from '../api/transactions';
import { useSyncedList, useSyncedWrites } from './useSyncedData';

export const useTransactions = filter =>
  useSyncedList('transactions', listTransactions, filter);

export const useTransactionWrites = () => useSyncedWrites('transactions');
