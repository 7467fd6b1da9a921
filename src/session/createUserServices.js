import { entriesChanged, pauseChanged } from '../redux/slices/syncSlice';
import { applyEntryToCache } from '../sync/cache';
import { removeKeptFiles } from '../sync/keptFiles';
import { createQueryPersister } from '../sync/queryPersister';
import { sendEntry } from '../sync/resources';
import { createSyncQueue } from '../sync/syncQueue';
import { createQueryClient } from './createQueryClient';
import { getUserKey } from './storage';

/** Builds the objects that live as long as one session. */
export function createUserServices({ userId, platform, apiClient, store }) {
  const { storage, files, crashReporter } = platform;
  const { token } = store.getState().session;
  let isStopped = false;
  // By token, not by user: a request of an expired session may end after the same user has signed in again.
  const isSessionActive = () =>
    !isStopped && store.getState().session.token === token;

  const queryClient = createQueryClient();
  const queryPersister = createQueryPersister({
    queryClient,
    storage,
    keyPrefix: getUserKey(userId, 'query:'),
    isSessionActive,
  });
  const syncQueue = createSyncQueue({
    storage,
    storageKey: getUserKey(userId, 'syncQueue'),
    isOnline: () => store.getState().sync.isOnline,
    isSessionActive,
    sendEntry: entry => sendEntry(apiClient, entry),
    onChange: entries => store.dispatch(entriesChanged(entries)),
    onPauseChange: isPaused => store.dispatch(pauseChanged(isPaused)),
    onRemoved: entry => removeKeptFiles(files, [entry]),
    onSynced: (entry, record) => applyEntryToCache(queryClient, entry, record),
  });

  return {
    queryClient,
    syncQueue,
    /** Loads the stored cache and queue. The app still opens when the storage fails. */
    restore: () =>
      Promise.all([queryPersister.restore(), syncQueue.restore()]).catch(
        error => crashReporter.reportError(error),
      ),
    stop() {
      isStopped = true;
      syncQueue.cancelRetry();
      queryPersister.stop();
      queryClient.clear();
    },
  };
}
