import { createSingleTabCoordinator, type TabCoordinator } from './TabCoordinator';

export function createTabCoordinator(): TabCoordinator {
  // Web Locks exist only on HTTPS and localhost.
  if (!window.isSecureContext) return createSingleTabCoordinator();
  const channel = new BroadcastChannel('kuimori');
  return {
    runExclusive: async (lockName, operation) => navigator.locks.request(lockName, () => operation()),
    broadcast: (topic) => channel.postMessage(topic),
    subscribe(topic, listener) {
      const controller = new AbortController();
      channel.addEventListener('message', ({ data }) => data === topic && listener(), {
        signal: controller.signal,
      });
      return () => controller.abort();
    },
  };
}
