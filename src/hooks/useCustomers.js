import {
  getCustomer,
  getCustomerBalance,
  listCustomers,
} from '../api/customers';
import { useCompanyQuery } from './useCompanyData';
import {
  useSyncedList,
  useSyncedRecord,
  useSyncedWrites,
} from './useSyncedData';

export const useCustomers = filter =>
  useSyncedList('customers', listCustomers, filter);

export const useCustomer = customerId =>
  useSyncedRecord('customers', getCustomer, customerId);

export const useCustomerBalance = customerId =>
  useCompanyQuery(['customers', 'balance'], getCustomerBalance, customerId);

export const useCustomerWrites = () => useSyncedWrites('customers');
