import type { NetworkMonitor } from './networkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  return {
    isConnected: () => navigator.onLine,
    subscribe(listener) {
      const controller = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
      }
      return () => controller.abort();
    },
  };
}
