import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import {
  claimCompany,
  getQueueCounts,
  handOverCompany,
  listAdvisors,
  listQueueCases,
  listUnassignedCompanies,
} from '../api/advisors';
import { selectCompany } from '../session/thunks';
import { COMPANY_LIST_KEY } from './queryKeys';
import { usePagedQuery } from './useCompanyData';
import { useApiClient } from './useSession';

const ADVISOR_KEY = ['advisor'];
// Work on a case changes the queue, so returning to the queue always refetches it.
const ALWAYS_STALE = { staleTime: 0 };

function useAdvisorList(name, request, filter = {}) {
  const client = useApiClient();
  return usePagedQuery(
    [...ADVISOR_KEY, name, filter],
    cursor => request(client, { ...filter, cursor }),
    ALWAYS_STALE,
  );
}

function useAdvisorMutation(request) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => request(client, variables),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: ADVISOR_KEY });
      queryClient.invalidateQueries({ queryKey: COMPANY_LIST_KEY });
    },
  });
}

export const useAdvisors = () =>
  useAdvisorList('advisors', listAdvisors, { limit: 100 });

export const useQueueCases = filter =>
  useAdvisorList('cases', listQueueCases, filter);

export const useUnassignedCompanies = () =>
  useAdvisorList('unassignedCompanies', listUnassignedCompanies);

export function useQueueCounts() {
  const client = useApiClient();
  return useQuery({
    queryKey: [...ADVISOR_KEY, 'queueCounts'],
    queryFn: () => getQueueCounts(client),
    ...ALWAYS_STALE,
  });
}

export const useClaimCompany = () => useAdvisorMutation(claimCompany);

export const useHandOverCompany = () => useAdvisorMutation(handOverCompany);

/** Returns a function that makes a client's company the active one and opens one of its screens. */
export function useOpenClientScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (companyId, routeName, params) => {
    dispatch(selectCompany(companyId));
    navigation.navigate(routeName, params);
  };
}
