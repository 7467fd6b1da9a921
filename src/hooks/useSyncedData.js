import { useContext, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { SyncQueueContext } from '../session/contexts';
import { mergePendingEntries } from '../sync/cache';
import { getPendingRecord } from '../sync/entries';
import { useCompanyList, useCompanyQuery } from './useCompanyData';
import { useCompanyId } from './useSession';

/** Hooks for the resources that go through the sync queue. */

function usePendingEntries(resource) {
  const companyId = useCompanyId();
  return useSelector(
    state =>
      state.sync.entries.filter(
        entry => entry.resource === resource && entry.companyId === companyId,
      ),
    shallowEqual,
  );
}

export function useSyncedList(resource, request, filter = {}) {
  const list = useCompanyList(resource, request, filter);
  const entries = usePendingEntries(resource);
  const filterJson = JSON.stringify(filter);
  const items = useMemo(() => {
    const mergedItems = mergePendingEntries(
      list.items ?? [],
      entries,
      resource,
      JSON.parse(filterJson),
    );
    return list.items || mergedItems.length > 0 ? mergedItems : undefined;
  }, [list.items, entries, resource, filterJson]);
  return { ...list, items };
}

export function useSyncedRecord(resource, request, recordId) {
  const entry = usePendingEntries(resource).findLast(
    ({ record }) => record.id === recordId,
  );
  const query = useCompanyQuery([resource, 'detail'], request, recordId, {
    enabled: Boolean(recordId) && !entry,
  });
  const pendingRecord = useMemo(
    () => entry && getPendingRecord(entry),
    [entry],
  );
  return { ...query, data: pendingRecord ?? query.data };
}

/** A record without a `version` is created. Both functions resolve to `{ record, isSynced }`. */
export function useSyncedWrites(resource) {
  const syncQueue = useContext(SyncQueueContext);
  const companyId = useCompanyId();
  return {
    saveRecord: record =>
      syncQueue.submitChange({ resource, companyId, record }),
    deleteRecord: record =>
      syncQueue.submitChange({ resource, companyId, record, isDeletion: true }),
  };
}
