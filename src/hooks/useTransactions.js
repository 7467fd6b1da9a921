import { getTransaction, listTransactions } from '../api/transactions';
import {
  useSyncedList,
  useSyncedRecord,
  useSyncedWrites,
} from './useSyncedData';

export const useTransactions = filter =>
  useSyncedList('transactions', listTransactions, filter);

export const useTransaction = transactionId =>
  useSyncedRecord('transactions', getTransaction, transactionId);

export const useTransactionWrites = () => useSyncedWrites('transactions');
