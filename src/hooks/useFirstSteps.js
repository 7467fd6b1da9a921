import { dismissFirstSteps, listFirstSteps } from '../api/firstSteps';
import { useCompanyMutation, useCompanyQuery } from './useCompanyData';

export const useFirstSteps = () =>
  useCompanyQuery(['firstSteps'], listFirstSteps, null);

export const useDismissFirstSteps = () => useCompanyMutation(dismissFirstSteps);
