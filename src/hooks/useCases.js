import { createCase, getCase, listCases } from '../api/cases';
import {
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
} from './useCompanyData';

const getCaseKey = serviceCase => ['cases', 'detail', serviceCase.id];

export const useCases = filter => useCompanyList('cases', listCases, filter);

export const useCase = caseId =>
  useCompanyQuery(['cases', 'detail'], getCase, caseId);

export const useCreateCase = () => useCompanyMutation(createCase, getCaseKey);
