import { createOfflineError } from '../api/client';
import { reachabilityChanged } from '../redux/slices/syncSlice';

const PROBE_INTERVAL_MS = 3000;

/** A proxy in front of a stopped server answers 502, 503 or 504 without one of the API's error codes. */
const isGatewayError = ({ status, code }) =>
  [502, 503, 504].includes(status) && code === 'internal_error';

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
      } catch (cause) {
        const error = isGatewayError(cause)
          ? createOfflineError(cause.message)
          : cause;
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
