import { partialMatchKey } from '@tanstack/react-query';
import {
  COMPANY_LIST_KEY,
  getCompanyKey,
  NOTIFICATIONS_KEY,
} from '../hooks/queryKeys';

const THROTTLE_MS = 250;
const ALL_QUERIES_KEY = [];
const CROSS_COMPANY_KEYS = [['advisor'], COMPANY_LIST_KEY, NOTIFICATIONS_KEY];

function listAffectedKeys(event) {
  switch (event.type) {
    case 'ready':
      return [ALL_QUERIES_KEY];
    case 'company':
      return [getCompanyKey(event.companyId), ...CROSS_COMPANY_KEYS];
    case 'notifications':
      return CROSS_COMPANY_KEYS;
    default:
      return [];
  }
}

/** Turns live events into refetches: the first at once, and those that follow it as one batch. */
export function createInvalidator(queryClient) {
  let pendingKeys = [];
  let isBusy = false;
  let timeoutId;
  let isStopped = false;

  async function flush() {
    const keys = pendingKeys;
    pendingKeys = [];
    isBusy = keys.length > 0;
    if (!isBusy) {
      return;
    }
    timeoutId = setTimeout(flush, THROTTLE_MS);
    const filters = {
      // A query that never goes stale, such as a downloaded file, is left alone.
      predicate: query =>
        query.options.staleTime !== Infinity &&
        keys.some(key => partialMatchKey(query.queryKey, key)),
    };
    // A first load in flight may predate the event, and invalidation does not restart one.
    const firstLoads = queryClient
      .getQueryCache()
      .findAll({ ...filters, fetchStatus: 'fetching' })
      .filter(query => query.state.data === undefined);
    await queryClient.invalidateQueries(filters);
    if (!isStopped && firstLoads.length > 0) {
      queryClient.invalidateQueries({
        predicate: query => firstLoads.includes(query),
      });
    }
  }

  return {
    handleEvent(event) {
      pendingKeys.push(...listAffectedKeys(event));
      if (!isBusy) {
        flush();
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(timeoutId);
    },
  };
}
