import { getCustomer, listCustomers } from '../api/customers';
import {
  useSyncedList,
  useSyncedRecord,
  useSyncedWrites,
} from './useSyncedData';

export const useCustomers = filter =>
  useSyncedList('customers', listCustomers, filter);

export const useCustomer = customerId =>
  useSyncedRecord('customers', getCustomer, customerId);

export const useCustomerWrites = () => useSyncedWrites('customers');
