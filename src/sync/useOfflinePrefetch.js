import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { listCompanies } from '../api/companies';
import { listCustomers } from '../api/customers';
import { getInvoice, listInvoices } from '../api/invoices';
import { listTransactions } from '../api/transactions';
import { COMPANY_LIST_KEY, getCompanyKey } from '../hooks/queryKeys';
import { buildPagedOptions } from '../hooks/useCompanyData';
import { useApiClient, useCompanyId, useIsOwner } from '../hooks/useSession';

const LIST_REQUESTS = {
  invoices: listInvoices,
  transactions: listTransactions,
  customers: listCustomers,
};
const PREFETCH_PAGE_COUNT = 4;

async function prefetchList(queryClient, queryKey, requestPage) {
  if (queryClient.getQueryCache().find({ queryKey })?.isActive()) {
    return;
  }
  await queryClient.prefetchInfiniteQuery({
    ...buildPagedOptions(queryKey, requestPage),
    pages: PREFETCH_PAGE_COUNT,
  });
  // No screen observes it yet, so the one that opens it must still refetch.
  queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

/** A list row lacks a draft's lines, without which the draft cannot be edited offline. */
async function prefetchDrafts(
  { queryClient, client, signal },
  companyId,
  list,
) {
  const drafts = list.pages
    .flatMap(page => page.items)
    .filter(({ status }) => status === 'draft');
  for (const { id, version } of drafts) {
    if (signal.aborted) {
      return;
    }
    const queryKey = [...getCompanyKey(companyId), 'invoices', 'detail', id];
    const cachedDraft = queryClient.getQueryData(queryKey);
    if (!cachedDraft || cachedDraft.version < version) {
      await queryClient.prefetchQuery({
        queryKey,
        queryFn: () => getInvoice(client, companyId, id),
        staleTime: 0,
      });
    }
  }
}

/** Loads what the owner needs offline, so that it is there even when its screen was never opened. */
export function useOfflinePrefetch() {
  const queryClient = useQueryClient();
  const client = useApiClient();
  const companyId = useCompanyId();
  const isOnline = useSelector(state => state.sync.isOnline);
  const isEnabled = useIsOwner() && isOnline && Boolean(companyId);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    prefetchList(queryClient, COMPANY_LIST_KEY, cursor =>
      listCompanies(client, { cursor }),
    );
    for (const [resource, request] of Object.entries(LIST_REQUESTS)) {
      prefetchList(
        queryClient,
        [...getCompanyKey(companyId), resource, 'list', {}],
        cursor => request(client, companyId, { cursor }),
      );
    }
    const abortController = new AbortController();
    const context = { queryClient, client, signal: abortController.signal };
    const unsubscribe = queryClient
      .getQueryCache()
      .subscribe(({ action, query }) => {
        const [, queryCompanyId, resource, kind] = query.queryKey;
        if (
          action?.type === 'success' &&
          !action.manual &&
          resource === 'invoices' &&
          kind === 'list'
        ) {
          prefetchDrafts(context, queryCompanyId, query.state.data);
        }
      });
    return () => {
      unsubscribe();
      abortController.abort();
    };
  }, [client, companyId, isEnabled, queryClient]);
}
