import { getBalanceSheet, getProfitAndLoss } from '../api/reports';
import { useCompanyQuery } from './useCompanyData';

export const useProfitAndLoss = ({ startDate, endDate }) =>
  useCompanyQuery(['reports', 'profitAndLoss'], getProfitAndLoss, {
    startDate,
    endDate,
  });

export const useBalanceSheet = asOfDate =>
  useCompanyQuery(['reports', 'balanceSheet'], getBalanceSheet, { asOfDate });
