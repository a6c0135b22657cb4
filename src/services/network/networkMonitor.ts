import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../observable';

/** Whether the device has a link. A link does not prove that the backend is reachable. */
export interface NetworkMonitor {
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe contacts a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isConnected = true;
  const { subscribe, emit } = createEmitter<boolean>();
  NetInfo.addEventListener((state) => {
    isConnected = state.isConnected !== false;
    emit(isConnected);
  });
  return { isConnected: () => isConnected, subscribe };
}
