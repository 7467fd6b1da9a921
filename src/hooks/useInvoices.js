import {
  emailInvoice,
  getInvoice,
  getInvoiceHistory,
  getUnpaidTotals,
  issueCreditNote,
  listInvoices,
  listLineSuggestions,
  recordPayment,
  recordRefund,
  reversePayment,
  sendInvoice,
  voidInvoice,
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

export const useInvoiceHistory = invoiceId =>
  useCompanyQuery(['invoices', 'history'], getInvoiceHistory, invoiceId);

export const useLineSuggestions = () =>
  useCompanyQuery(['invoices', 'lineSuggestions'], listLineSuggestions, null);

export const useDraftWrites = () => useSyncedWrites('invoices');

export const useSendInvoice = () =>
  useCompanyMutation(sendInvoice, getInvoiceKey);

export const useVoidInvoice = () =>
  useCompanyMutation(voidInvoice, getInvoiceKey);

export const useRecordPayment = () => useCompanyMutation(recordPayment);

export const useReversePayment = () => useCompanyMutation(reversePayment);

export const useRecordRefund = () => useCompanyMutation(recordRefund);

export const useIssueCreditNote = () => useCompanyMutation(issueCreditNote);

export const useEmailInvoice = () => useCompanyMutation(emailInvoice);
