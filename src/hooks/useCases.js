import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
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

/** One stage change per mount: every attempt repeats its id, so a retry after a timeout succeeds. */
export function useChangeCaseStage() {
  const [id] = useState(() => createUuid());
  return useCaseMutation((client, companyId, change) =>
    changeCaseStage(client, companyId, { ...change, id }),
  );
}

export const useSetVisaStep = () => useCaseMutation(setVisaStep);
