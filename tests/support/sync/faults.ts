import type { KeyValueStore } from '@/services/storage/KeyValueStore';
import type { SyncBackend } from '@/services/sync/SyncBackend';
import type { RecordScope } from '@/types/records/table';
import { createMemoryStore } from '../memoryStore';
import type { TestServer } from './TestServer';

export class InjectedError extends Error {}

export const NETWORK_FAULTS = [
  'disconnect',
  'lostAcknowledgement',
  'delayedRequest',
  'duplicateTrigger',
  'interruptedPull',
] as const;

/** One device's storage and connection, which fail on demand. */
export class FaultInjector {
  /** The process terminates at the storage write after this many. */
  remainingWriteCount = Infinity;
  networkFault: (typeof NETWORK_FAULTS)[number] | undefined;
  /** Requests that timed out on the device, and that the server has yet to receive. */
  readonly delayedRequests: (() => Promise<unknown>)[] = [];

  get hasCrashed() {
    return this.remainingWriteCount < 0;
  }

  createStorage(): KeyValueStore {
    const storage = createMemoryStore();
    const countWrite = () => {
      this.remainingWriteCount -= 1;
      if (this.hasCrashed) throw new InjectedError('The process was killed');
    };
    return {
      ...storage,
      async setMany(entries) {
        countWrite();
        await storage.setMany(entries);
      },
      // One key at a time, like AsyncStorage on iOS.
      async removeMany(keys) {
        for (const key of keys) {
          countWrite();
          await storage.removeMany([key]);
        }
      },
    };
  }

  wrapBackend(backend: SyncBackend, server: TestServer): SyncBackend {
    let fetchCount = 0;
    const injectWriteFault =
      <Request extends RecordScope, Result>(
        write: (changesetId: string, request: Request) => Promise<Result>,
      ): typeof write =>
      async (changesetId, request) => {
        const fault = this.networkFault;
        const submitRequest = () => write(changesetId, request);
        if (fault === 'delayedRequest') this.delayedRequests.push(submitRequest);
        if (fault === 'disconnect' || fault === 'delayedRequest') throw new InjectedError(fault);
        const results = await submitRequest();
        if (fault === 'duplicateTrigger')
          this.delayedRequests.push(() => server.runTrigger(request, changesetId));
        if (fault === 'lostAcknowledgement') throw new InjectedError(fault);
        return results;
      };
    return {
      ...backend,
      submitChangeset: injectWriteFault(backend.submitChangeset),
      cancelChangeset: injectWriteFault(backend.cancelChangeset),
      uploadPart: injectWriteFault(backend.uploadPart),
      fetchRecords: async (...args) => {
        fetchCount += 1;
        const isInterrupted = this.networkFault === 'interruptedPull' && fetchCount % 3 === 0;
        if (this.networkFault === 'disconnect' || isInterrupted) throw new InjectedError(this.networkFault);
        return backend.fetchRecords(...args);
      },
    };
  }
}
