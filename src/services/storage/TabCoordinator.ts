/** Coordinates the browser tabs that share one KeyValueStore. A phone app is a single tab. */
export interface TabCoordinator {
  /** Runs `operation` while no other caller in any tab holds `lockName`. Not reentrant. */
  runExclusive<Result>(lockName: string, operation: () => Promise<Result>): Promise<Result>;
  /** Calls the listeners of `topic` in the other tabs. */
  broadcast(topic: string): void;
  subscribe(topic: string, listener: () => void): () => void;
}

export function createSingleTabCoordinator(): TabCoordinator {
  const lastOperations = new Map<string, Promise<unknown>>();
  return {
    runExclusive(lockName, operation) {
      const result = (lastOperations.get(lockName) ?? Promise.resolve()).then(operation, operation);
      lastOperations.set(lockName, result);
      return result;
    },
    broadcast: () => undefined,
    subscribe: () => () => undefined,
  };
}
