import {
  changeCaseStage,
  createCase,
  getCase,
  listCases,
  setVisaStep,
} from '../api/cases';
import {
  useCompanyList,
  useCompanyMutation,
  useCompanyQuery,
} from './useCompanyData';

const getCaseKey = serviceCase => ['cases', 'detail', serviceCase.id];

export const useCases = filter => useCompanyList('cases', listCases, filter);

export const useCase = caseId =>
  useCompanyQuery(['cases', 'detail'], getCase, caseId);

/** Wraps a request that responds with the changed case. */
export const useCaseMutation = request =>
  useCompanyMutation(request, getCaseKey);

export const useCreateCase = () => useCaseMutation(createCase);

export const useChangeCaseStage = () => useCaseMutation(changeCaseStage);

export const useSetVisaStep = () => useCaseMutation(setVisaStep);
