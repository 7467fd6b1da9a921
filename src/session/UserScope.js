import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import SplashScreen from '../components/SplashScreen';
import { useApiClient } from '../hooks/useSession';
import { usePlatform } from '../platform/PlatformContext';
import { useConnectivity } from '../sync/useConnectivity';
import { SyncQueueContext } from './contexts';
import { createUserServices } from './createUserServices';

/** Owns one user's query cache and sync queue. Key it by user id, so that neither outlives the session. */
export default function UserScope({ userId, children }) {
  const platform = usePlatform();
  const apiClient = useApiClient();
  const store = useStore();
  const [services, setServices] = useState(null);

  useEffect(() => {
    const userServices = createUserServices({
      userId,
      platform,
      apiClient,
      store,
    });
    userServices.restore().then(() => setServices(userServices));
    return userServices.stop;
  }, [apiClient, platform, store, userId]);
  useConnectivity(services?.syncQueue);

  if (!services) {
    return <SplashScreen />;
  }
  return (
    <QueryClientProvider client={services.queryClient}>
      <SyncQueueContext value={services.syncQueue}>{children}</SyncQueueContext>
    </QueryClientProvider>
  );
}
