import {
  deleteTaxPayment,
  getTaxSummary,
  getVatThreshold,
  listTaxEntries,
  listTaxPeriods,
  listTurnoverEntries,
  markFiledElsewhere,
  recordDisclosure,
  recordTaxPayment,
  setCorporateTaxInputs,
  unmarkFiledElsewhere,
  updateFilingSnapshot,
} from '../api/tax';
import {
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
} from './useCompanyData';

const SUMMARY_KEY = ['tax', 'summary'];

const useSummaryMutation = request =>
  useCompanyMutation(request, summary => [...SUMMARY_KEY, summary.id]);

export const useTaxPeriods = () =>
  useCompanyQuery(['tax', 'periods'], listTaxPeriods, null);
export const useTaxSummary = taxPeriodId =>
  useCompanyQuery(SUMMARY_KEY, getTaxSummary, taxPeriodId);
export const useTaxEntries = filter =>
  useCompanyList('taxEntries', listTaxEntries, filter);
export const useTurnoverEntries = () =>
  useCompanyList('turnoverEntries', listTurnoverEntries, {});
export const useVatThreshold = () =>
  useCompanyQuery(['tax', 'vatThreshold'], getVatThreshold, null);

export const useSetCorporateTaxInputs = () =>
  useSummaryMutation(setCorporateTaxInputs);
export const useMarkFiledElsewhere = () =>
  useSummaryMutation(markFiledElsewhere);
export const useUnmarkFiledElsewhere = () =>
  useSummaryMutation(unmarkFiledElsewhere);
export const useRecordDisclosure = () => useSummaryMutation(recordDisclosure);
export const useRecordTaxPayment = () => useSummaryMutation(recordTaxPayment);
export const useDeleteTaxPayment = () => useSummaryMutation(deleteTaxPayment);
export const useUpdateFilingSnapshot = () =>
  useCompanyMutation(updateFilingSnapshot);
