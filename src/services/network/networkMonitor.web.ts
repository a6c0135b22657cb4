import { createObservable } from '../observable';
import type { NetworkMonitor } from './networkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // `navigator.onLine` can be false while the backend is reachable, as behind some VPNs, so only its changes count.
  const { getValue, setValue, subscribe } = createObservable(true);
  window.addEventListener('online', () => setValue(true));
  window.addEventListener('offline', () => setValue(false));
  return { isConnected: getValue, subscribe };
}
