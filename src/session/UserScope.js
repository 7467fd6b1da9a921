import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useApiClient } from '../hooks/useSession';
import { usePlatform } from '../platform/PlatformContext';
import { connectivityChanged, entriesChanged } from '../redux/slices/syncSlice';
import { applyEntryToCache } from '../sync/cache';
import { sendEntry } from '../sync/resources';
import { createSyncQueue } from '../sync/syncQueue';
import { SyncQueueContext } from './contexts';
import { createQueryClient } from './createQueryClient';
import { getUserKey } from './storage';

/** Owns one user's query cache and sync queue. Key it by user id, so that neither outlives the session. */
export default function UserScope({ userId, children }) {
  const { storage, connectivity, files } = usePlatform();
  const apiClient = useApiClient();
  const store = useStore();
  const [queryClient] = useState(createQueryClient);
  const [syncQueue] = useState(() =>
    createSyncQueue({
      storage,
      storageKey: getUserKey(userId, 'syncQueue'),
      isOnline: () => store.getState().sync.isOnline,
      isSessionActive: () => store.getState().session.user?.id === userId,
      sendEntry: entry => sendEntry(apiClient, entry),
      onChange: entries => store.dispatch(entriesChanged(entries)),
      onSynced: (entry, record) => {
        applyEntryToCache(queryClient, entry, record);
        if (entry.record.receiptFile) {
          // A copy that cannot be deleted must not stop the queue.
          Promise.allSettled([files.remove(entry.record.receiptFile)]);
        }
      },
    }),
  );

  useEffect(() => {
    syncQueue.flush();
    const unsubscribeConnectivity = connectivity.subscribe(isOnline => {
      store.dispatch(connectivityChanged(isOnline));
      onlineManager.setOnline(isOnline);
      syncQueue.flush();
    });
    const appStateSubscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
      syncQueue.cancelRetry();
      queryClient.clear();
    };
  }, [connectivity, queryClient, store, syncQueue]);

  return (
    <QueryClientProvider client={queryClient}>
      <SyncQueueContext value={syncQueue}>{children}</SyncQueueContext>
    </QueryClientProvider>
  );
}
