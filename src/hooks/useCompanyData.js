import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { getCompanyKey } from './queryKeys';
import { useApiClient, useCompanyId } from './useSession';

/** Reads `request(client, companyId, parameter)` of the active company. `parameter` ends the query key. */
export function useCompanyQuery(key, request, parameter, options) {
  const client = useApiClient();
  const companyId = useCompanyId();
  return useQuery({
    queryKey: [...getCompanyKey(companyId), ...key, parameter],
    queryFn: () => request(client, companyId, parameter),
    ...options,
  });
}

export const buildPagedOptions = (queryKey, requestPage) => ({
  queryKey,
  queryFn: ({ pageParam }) => requestPage(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
});

/** Pages through `requestPage(cursor)`. The result is an infinite query with all loaded `items`. */
export function usePagedQuery(queryKey, requestPage, options) {
  const query = useInfiniteQuery({
    ...buildPagedOptions(queryKey, requestPage),
    ...options,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data],
  );
  return { ...query, items };
}

/** Pages through `request(client, companyId, { ...filter, cursor })` of the active company. */
export function useCompanyList(resource, request, filter = {}, options) {
  const client = useApiClient();
  const companyId = useCompanyId();
  return usePagedQuery(
    [...getCompanyKey(companyId), resource, 'list', filter],
    cursor => request(client, companyId, { ...filter, cursor }),
    options,
  );
}

/**
 * Wraps `request(client, companyId, variables)`, a write that needs the network, and refreshes the
 * company's queries afterwards. `getResultKey(result)` names a query that the result replaces at once.
 */
export function useCompanyMutation(request, getResultKey) {
  const client = useApiClient();
  const companyId = useCompanyId();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => request(client, companyId, variables),
    onSuccess: result => {
      if (getResultKey) {
        queryClient.setQueryData(
          [...getCompanyKey(companyId), ...getResultKey(result)],
          result,
        );
      }
    },
    // Also after a failure: a refusal often means that the cached data is out of date.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: getCompanyKey(companyId) });
    },
  });
}
