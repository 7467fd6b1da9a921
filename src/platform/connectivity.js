import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiUrl) {
  // The default reachability address belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Android would otherwise report the system's own check and ignore this address.
    useNativeReachability: false,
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
