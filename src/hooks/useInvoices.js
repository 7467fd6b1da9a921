import {
  getInvoice,
  getUnpaidTotals,
  listInvoices,
  sendInvoice,
} from '../api/invoices';
import { useCompanyMutation, useCompanyQuery } from './useCompanyData';
import {
  useSyncedList,
  useSyncedRecord,
  useSyncedWrites,
} from './useSyncedData';

const getInvoiceKey = invoice => ['invoices', 'detail', invoice.id];

export const useInvoices = filter =>
  useSyncedList('invoices', listInvoices, filter);

export const useInvoice = invoiceId =>
  useSyncedRecord('invoices', getInvoice, invoiceId);

export const useUnpaidTotals = () =>
  useCompanyQuery(['unpaidTotals'], getUnpaidTotals, null);

export const useDraftWrites = () => useSyncedWrites('invoices');

export const useSendInvoice = () =>
  useCompanyMutation(sendInvoice, getInvoiceKey);
