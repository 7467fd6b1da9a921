import { readJson } from '../session/storage';
import { isEvictedFirst, selectPersistedData } from './persistedQueries';

// Raise it when the shape of a persisted response changes: other versions are dropped.
const FORMAT_VERSION = 1;
const MAX_QUERY_COUNT = 200;
// Android's AsyncStorage holds about 6 MB by default, and the sync queue must always fit.
const MAX_TOTAL_LENGTH = 2_000_000;

/** Stores each allowed query under its own key, within a bound on their number and total length. */
export function createQueryPersister({
  queryClient,
  storage,
  keyPrefix,
  isSessionActive,
}) {
  /** `{ length, updatedAt, isEvictedFirst }` by storage key. */
  const storedItems = new Map();

  function trackItem(key, { queryKey, data, updatedAt }, length) {
    storedItems.set(key, {
      length,
      updatedAt,
      isEvictedFirst: isEvictedFirst(queryKey, data),
    });
  }

  /** Returns the keys that no longer fit, and stops tracking them. */
  function evictItems() {
    const itemsByPriority = [...storedItems].sort(
      ([, left], [, right]) =>
        left.isEvictedFirst - right.isEvictedFirst ||
        right.updatedAt - left.updatedAt,
    );
    let totalLength = 0;
    const evictedKeys = itemsByPriority
      .filter(([, { length }], index) => {
        totalLength += length;
        return index >= MAX_QUERY_COUNT || totalLength > MAX_TOTAL_LENGTH;
      })
      .map(([key]) => key);
    evictedKeys.forEach(key => storedItems.delete(key));
    return evictedKeys;
  }

  function saveQuery({ queryKey, queryHash, state }) {
    const data = state.data && selectPersistedData(queryKey, state.data);
    if (!data || !isSessionActive()) {
      return;
    }
    const key = keyPrefix + queryHash;
    const item = {
      formatVersion: FORMAT_VERSION,
      queryKey,
      data,
      updatedAt: state.dataUpdatedAt,
    };
    const json = JSON.stringify(item);
    trackItem(key, item, json.length);
    const removals = evictItems().map(evictedKey =>
      storage.removeItem(evictedKey),
    );
    // A failed write only leaves an older copy of what the server still has.
    Promise.allSettled([
      ...removals,
      storedItems.has(key) && storage.setItem(key, json),
    ]);
  }

  async function restoreQuery(key) {
    const item = await readJson(storage, key).catch(() => null);
    if (item?.formatVersion !== FORMAT_VERSION) {
      await storage.removeItem(key);
    } else if (isSessionActive()) {
      trackItem(key, item, JSON.stringify(item).length);
      queryClient.setQueryData(item.queryKey, item.data, {
        updatedAt: item.updatedAt,
      });
    }
  }

  let unsubscribe;
  return {
    /** Fills the cache from storage, then stores every later result. */
    async restore() {
      const keys = await storage.getAllKeys();
      await Promise.all(
        keys.filter(key => key.startsWith(keyPrefix)).map(restoreQuery),
      );
      queryClient.invalidateQueries();
      unsubscribe = queryClient
        .getQueryCache()
        .subscribe(({ action, query }) => {
          if (action?.type === 'success') {
            saveQuery(query);
          }
        });
    },
    stop: () => unsubscribe?.(),
  };
}
