import NetInfo from '@react-native-community/netinfo';

/** Whether the device has a link. A link does not prove that the backend is reachable. */
export interface NetworkMonitor {
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe contacts a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isConnected = true;
  const listeners = new Set<(isConnected: boolean) => void>();
  NetInfo.addEventListener((state) => {
    isConnected = state.isConnected !== false;
    listeners.forEach((listener) => listener(isConnected));
  });
  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
