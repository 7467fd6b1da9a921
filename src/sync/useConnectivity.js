import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsForeground } from '../hooks/useIsForeground';
import { useApiClient } from '../hooks/useSession';
import { usePlatform } from '../platform/PlatformContext';
import { connectivityChanged } from '../redux/slices/syncSlice';
import { startHealthProbe } from './reachability';

/** Follows the network and the server, and resumes queries and `syncQueue` when both are back. */
export function useConnectivity(syncQueue) {
  const { connectivity } = usePlatform();
  const apiClient = useApiClient();
  const dispatch = useDispatch();
  const isForeground = useIsForeground();
  const isOnline = useSelector(state => state.sync.isOnline);
  const shouldProbe = useSelector(
    state => state.sync.hasNetwork && !state.sync.isServerReachable,
  );

  useEffect(
    () =>
      connectivity.subscribe(hasNetwork =>
        dispatch(connectivityChanged(hasNetwork)),
      ),
    [connectivity, dispatch],
  );

  useEffect(
    () =>
      shouldProbe && isForeground ? startHealthProbe(apiClient) : undefined,
    [apiClient, isForeground, shouldProbe],
  );

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(isForeground);
    syncQueue?.flush();
  }, [isForeground, isOnline, syncQueue]);
}
