import { reachabilityChanged } from '../redux/slices/syncSlice';

const PROBE_INTERVAL_MS = 3000;

/** Returns `apiClient` with every outcome recorded in the store, so that a silent server counts as offline. */
export function trackReachability(apiClient, store) {
  function setReachable(isReachable) {
    if (store.getState().sync.isServerReachable !== isReachable) {
      store.dispatch(reachabilityChanged(isReachable));
    }
  }

  const trackRequest =
    sendRequest =>
    async (...args) => {
      try {
        const body = await sendRequest(...args);
        setReachable(true);
        return body;
      } catch (error) {
        setReachable(error.code !== 'offline');
        throw error;
      }
    };

  return Object.fromEntries(
    Object.entries(apiClient).map(([name, method]) => [
      name,
      trackRequest(method),
    ]),
  );
}

/** Requests /health, one request at a time, until the returned function is called. */
export function startHealthProbe(apiClient) {
  let isPending = false;
  const intervalId = setInterval(async () => {
    if (!isPending) {
      isPending = true;
      // trackReachability records the outcome.
      await Promise.allSettled([apiClient.get('/health')]);
      isPending = false;
    }
  }, PROBE_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
