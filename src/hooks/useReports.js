import {
  getBalanceSheet,
  getCashFlow,
  getCashPosition,
  getInvoiceAging,
  getProfitAndLoss,
  listAccountEntries,
  listUnpaidInvoices,
} from '../api/reports';
import { useCompanyList, useCompanyQuery } from './useCompanyData';

export const useProfitAndLoss = ({ startDate, endDate }) =>
  useCompanyQuery(['reports', 'profitAndLoss'], getProfitAndLoss, {
    startDate,
    endDate,
  });

export const useBalanceSheet = asOfDate =>
  useCompanyQuery(['reports', 'balanceSheet'], getBalanceSheet, { asOfDate });

export const useCashFlow = ({ startDate, endDate }) =>
  useCompanyQuery(['reports', 'cashFlow'], getCashFlow, { startDate, endDate });

export const useCashPosition = () =>
  useCompanyQuery(['reports', 'cashPosition'], getCashPosition, null);

export const useInvoiceAging = () =>
  useCompanyQuery(['reports', 'invoiceAging'], getInvoiceAging, null);

export const useAccountEntries = filter =>
  useCompanyList('accountEntries', listAccountEntries, filter);

export const useUnpaidInvoices = age =>
  useCompanyList('unpaidInvoices', listUnpaidInvoices, { age });
