import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { NOTIFICATIONS_KEY } from '../hooks/queryKeys';
import { useIsForeground } from '../hooks/useIsForeground';
import { usePlatform } from '../platform/PlatformContext';
import { startLiveConnection } from './connection';
import { createInvalidator } from './invalidator';

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveUpdates() {
  const { openSocket, apiUrl } = usePlatform();
  const queryClient = useQueryClient();
  const token = useSelector(state => state.session.token);
  const isOnline = useSelector(state => state.sync.isOnline);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isOnline || !isForeground) {
      return undefined;
    }
    const invalidator = createInvalidator(queryClient);
    const disconnect = startLiveConnection({
      openSocket,
      apiUrl,
      token,
      onEvent: invalidator.handleEvent,
      // A slow handshake closes the socket in the same way, so only a request's 401 ends the session.
      onUnauthenticated: () =>
        queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
    });
    return () => {
      disconnect();
      invalidator.stop();
    };
  }, [apiUrl, isForeground, isOnline, openSocket, queryClient, token]);
}
