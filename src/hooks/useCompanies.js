import { useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { getCompany, listCompanies, updateCompany } from '../api/companies';
import { removeLogo, uploadLogo } from '../api/logo';
import { selectCompany } from '../session/thunks';
import { COMPANY_LIST_KEY, getCompanyKey } from './queryKeys';
import {
  useCompanyMutation,
  useCompanyQuery,
  usePagedQuery,
} from './useCompanyData';
import { useApiClient } from './useSession';

const PROFILE_KEY = ['profile', null];

export function useCompanies() {
  const client = useApiClient();
  return usePagedQuery(
    COMPANY_LIST_KEY,
    cursor => listCompanies(client, { cursor }),
    { staleTime: 0 },
  );
}

export const useCompanyProfile = () =>
  useCompanyQuery(['profile'], getCompany, null);

/** Returns the active company. Screens under CompanyGate can rely on it being loaded. */
export const useCompany = () => useCompanyProfile().data;

export const useUpdateCompany = () =>
  useCompanyMutation(updateCompany, () => PROFILE_KEY);

export const useUploadLogo = () =>
  useCompanyMutation(uploadLogo, () => PROFILE_KEY);

export const useRemoveLogo = () =>
  useCompanyMutation(removeLogo, () => PROFILE_KEY);

/** Returns a function that makes a company the active one, with its profile already cached. */
export function useActivateCompany() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return company => {
    queryClient.setQueryData(
      [...getCompanyKey(company.id), ...PROFILE_KEY],
      company,
    );
    return dispatch(selectCompany(company.id));
  };
}
