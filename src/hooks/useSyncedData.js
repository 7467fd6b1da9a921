import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { SyncQueueContext } from '../session/contexts';
import {
  filterCachedRecords,
  findListedRecord,
  mergePendingEntries,
} from '../sync/cache';
import { getPendingRecord, isConflict } from '../sync/entries';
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
  const queryClient = useQueryClient();
  const companyId = useCompanyId();
  const list = useCompanyList(resource, request, filter);
  const entries = usePendingEntries(resource);
  const isOnline = useSelector(state => state.sync.isOnline);
  const filterJson = JSON.stringify(filter);
  const items = useMemo(() => {
    const stableFilter = JSON.parse(filterJson);
    const knownItems =
      list.items ??
      (isOnline
        ? undefined
        : filterCachedRecords(
            queryClient,
            { companyId, resource },
            stableFilter,
          ));
    const mergedItems = mergePendingEntries(
      knownItems ?? [],
      entries,
      resource,
      stableFilter,
    );
    return knownItems || mergedItems.length > 0 ? mergedItems : undefined;
  }, [
    companyId,
    entries,
    filterJson,
    isOnline,
    list.items,
    queryClient,
    resource,
  ]);
  return { ...list, items };
}

/** Returns the newest known state of a record: from the queue, from its own query, or from a list. */
export function useSyncedRecord(resource, request, recordId) {
  const queryClient = useQueryClient();
  const companyId = useCompanyId();
  const isOnline = useSelector(state => state.sync.isOnline);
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
  if (pendingRecord || !recordId) {
    return { ...query, data: pendingRecord };
  }
  const listedRecord = findListedRecord(
    queryClient,
    { companyId, resource },
    recordId,
  );
  const isListNewer = listedRecord?.version > (query.data?.version ?? 0);
  if (!isListNewer) {
    return query;
  }
  if (resource !== 'invoices') {
    return { ...query, data: listedRecord };
  }
  // An invoice's list row has no lines. The editor keeps the first data it gets, so an outdated draft is withheld.
  const shouldWait =
    query.data?.status === 'draft' && query.isFetching && isOnline;
  return shouldWait ? { ...query, data: undefined } : query;
}

export const useSyncQueue = () => useContext(SyncQueueContext);

/**
 * Returns, by record id, the base version of each conflict seen while the caller is mounted. A form
 * opened on a pending record holds a predicted version, which a conflict proves to be another device's.
 */
function useConflictVersions() {
  const [conflictVersions] = useState(() => new Map());
  const conflicts = useSelector(
    state => state.sync.entries.filter(entry => isConflict(entry.error)),
    shallowEqual,
  );
  useEffect(() => {
    conflicts.forEach(({ record }) =>
      conflictVersions.set(record.id, record.version),
    );
  }, [conflicts, conflictVersions]);
  return conflictVersions;
}

/** A record without a `version` is created. Both functions resolve to `{ record, isSynced }`. */
export function useSyncedWrites(resource) {
  const syncQueue = useSyncQueue();
  const companyId = useCompanyId();
  const conflictVersions = useConflictVersions();
  return {
    saveRecord(record) {
      const version = conflictVersions.get(record.id) ?? record.version;
      return syncQueue.submitChange({
        resource,
        companyId,
        record: { ...record, version },
      });
    },
    deleteRecord: record =>
      syncQueue.submitChange({ resource, companyId, record, isDeletion: true }),
  };
}
