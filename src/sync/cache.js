import { getCompanyKey } from '../hooks/queryKeys';
import { getPendingRecord } from './entries';
import { RESOURCES } from './resources';

/** Returns `items` with `record` added, replaced or, when it is not to be listed, removed. */
function mergeRecord(items, recordId, record) {
  if (!record) {
    return items.filter(item => item.id !== recordId);
  }
  return items.some(item => item.id === recordId)
    ? items.map(item => (item.id === recordId ? record : item))
    : [record, ...items];
}

/** A refused deletion leaves its record listed, so that the user can find it. */
const isRemoval = entry => entry.operation === 'delete' && !entry.error;

function getListedRecord(entry, record, filter) {
  return !isRemoval(entry) &&
    RESOURCES[entry.resource].matchesFilter(record, filter)
    ? record
    : null;
}

/** Returns a cached list as the user expects it: with the queue's entries of that resource applied. */
export function mergePendingEntries(items, entries, resource, filter) {
  const mergeEntry = (merged, entry) =>
    mergeRecord(
      merged,
      entry.record.id,
      getListedRecord(entry, getPendingRecord(entry), filter),
    );
  return [...entries.reduce(mergeEntry, items)].sort(
    RESOURCES[resource].compare,
  );
}

const listItems = list => list?.pages.flatMap(page => page.items) ?? [];

/** Returns the record's highest version in any cached list, or undefined. */
export function findListedRecord(
  queryClient,
  { companyId, resource },
  recordId,
) {
  return queryClient
    .getQueriesData({
      queryKey: [...getCompanyKey(companyId), resource, 'list'],
    })
    .flatMap(([, list]) => listItems(list).filter(({ id }) => id === recordId))
    .sort((left, right) => right.version - left.version)[0];
}

/**
 * Applies `filter` to the cached unfiltered list, for offline use. Returns undefined when nothing matches
 * and that list is incomplete, because a match may be on a page that is not cached.
 */
export function filterCachedRecords(
  queryClient,
  { companyId, resource },
  filter,
) {
  const list = queryClient.getQueryData([
    ...getCompanyKey(companyId),
    resource,
    'list',
    {},
  ]);
  const matches = listItems(list).filter(record =>
    RESOURCES[resource].matchesFilter(record, filter),
  );
  const isComplete = list?.pages.at(-1).nextCursor === null;
  return matches.length > 0 || isComplete ? matches : undefined;
}

/** Writes the server's answer into the cache before its entry leaves the queue, so that no list flickers. */
export function applyEntryToCache(queryClient, entry, record) {
  const resourceKey = [...getCompanyKey(entry.companyId), entry.resource];
  const recordId = entry.record.id;
  for (const [queryKey, list] of queryClient.getQueriesData({
    queryKey: [...resourceKey, 'list'],
  })) {
    if (list) {
      const listedRecord = getListedRecord(entry, record, queryKey.at(-1));
      const pageIndex = Math.max(
        0,
        list.pages.findIndex(page =>
          page.items.some(item => item.id === recordId),
        ),
      );
      const pages = list.pages.map((page, index) =>
        index === pageIndex
          ? { ...page, items: mergeRecord(page.items, recordId, listedRecord) }
          : page,
      );
      queryClient.setQueryData(queryKey, { ...list, pages });
    }
  }
  if (record) {
    queryClient.setQueryData([...resourceKey, 'detail', recordId], record);
  }
  // Refetching a deleted record would only show a 404 on the screen that is closing.
  queryClient.invalidateQueries({
    queryKey: getCompanyKey(entry.companyId),
    predicate: query => query.queryKey.at(-1) !== recordId,
  });
}
