import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  // On iOS, NetInfo probes a Google address unless it is configured before the first listener is added.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async (response) => response.ok });

  return {
    /** Calls `listener(isConnected)` with the current state and on each change. Returns a function that removes it. */
    addConnectionListener(listener) {
      return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  };
}
