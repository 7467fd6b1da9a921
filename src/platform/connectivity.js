import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiUrl) {
  // The default reachability address belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });
  return {
    // Both fields are null until they are known, which counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}
