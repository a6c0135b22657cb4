import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { buildChunkInserts } from '@/domain/records/chunks';
import { buildInsert } from '@/domain/records/recordChanges';
import { createSingleTabCoordinator } from '@/services/storage/TabCoordinator';
import { MemberSession } from '@/services/sync/MemberSession';
import type { LiveSyncBackend } from '@/services/sync/SyncBackend';
import type { SequenceCounter } from '@/types/sync';
import { createMemoryStore } from '../../support/memoryStore';
import { buildDirectory, buildPointInsert, SECTION_SCOPE } from '../../support/sync/fixtures';
import type { TestServer } from '../../support/sync/TestServer';
import { setUpDevices } from './setUpDevices';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startSession(
  server: TestServer,
  { storage = createMemoryStore(), hasCredentials = true } = {},
) {
  const controller = new AbortController();
  setMaxListeners(50, controller.signal);
  onTestFinished(() => controller.abort());
  const backend: LiveSyncBackend = {
    ...(await server.connectBackend('editor')),
    reconnect: async () => undefined,
    watchCounter(scope, onCounter) {
      void server.listDocuments<SequenceCounter>(scope, 'counters').then(([counter]) => onCounter(counter));
      return () => undefined;
    },
  };
  const session = new MemberSession(buildDirectory(server.orgId, 'editor', 'editor'), {
    storage,
    backend,
    tabs: createSingleTabCoordinator(),
    waitForCredentials: () => new Promise<void>((resolve) => hasCredentials && resolve()),
    readClock: () => ({ timestamp: Date.now(), monotonic: { clock_id: 'clock', elapsed_ms: Date.now() } }),
    createId: randomUUID,
  });
  await session.startSending(controller.signal);
  return { session, backend, storage, signal: controller.signal };
}

it('retries a failed send after a growing delay, and clears the error on success', async () => {
  const { server } = await setUpDevices();
  const { session, backend } = await startSession(server);
  const error = new Error('unavailable');
  vi.spyOn(backend, 'submitChangeset').mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await session.replica.saveChanges([buildPointInsert('K1')]);
  await vi.advanceTimersByTimeAsync(2_999);
  expect([...session.errors.getValue().values()]).toEqual([error]);
  await vi.advanceTimersByTimeAsync(1);
  expect(session.errors.getValue().size).toBe(0);
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toHaveLength(1);
});

it('opens a downloaded site, chunks included, and sends nothing while the credentials are blocked', async () => {
  const { chunkIds, changes } = buildChunkInserts(SECTION_SCOPE, 'plan', Uint8Array.of(1, 2, 3));
  const plan = buildInsert(
    'imports',
    SECTION_SCOPE,
    { file_name: 'plan.dxf', imported_at: 0, chunk_ids: chunkIds },
    'plan',
  );
  const { server } = await setUpDevices(buildPointInsert('K1'), plan, ...changes);
  const online = await startSession(server);
  await online.session.watchScopes([SECTION_SCOPE], online);
  await vi.advanceTimersByTimeAsync(0);
  expect(online.session.staleScopes.getValue()).toEqual([]);

  const { session, signal } = await startSession(server, { storage: online.storage, hasCredentials: false });
  await session.watchScopes([SECTION_SCOPE], { signal, tables: ['processes'] });
  await session.requestSync();
  await vi.advanceTimersByTimeAsync(0);
  await session.watchScopes([SECTION_SCOPE], { signal });
  await session.replica.saveChanges([buildPointInsert('K2')]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(session.replica.records.listRecords('points', SECTION_SCOPE)).toHaveLength(2);
  expect(await online.storage.listKeys('v1/members/org-editor/chunks/')).toHaveLength(1);
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toHaveLength(1);
});

it('opens a site that was never downloaded once the device is known to be offline', async () => {
  const { server } = await setUpDevices(buildPointInsert('K1'));
  const { session, signal } = await startSession(server, { hasCredentials: false });
  const handleOpened = vi.fn();
  void session.watchScopes([SECTION_SCOPE], { signal }).then(handleOpened);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(handleOpened).not.toHaveBeenCalled();
  session.connection.setValue('offline');
  await session.requestSync();
  await vi.advanceTimersByTimeAsync(0);
  expect(handleOpened).toHaveBeenCalled();
  expect(session.replica.scopeStatuses.areDownloaded([SECTION_SCOPE])).toBe(false);
});

it('reports a download that a full disk could not store, and stores it once there is space', async () => {
  const { server } = await setUpDevices(buildPointInsert('K1'));
  const { session, storage, signal } = await startSession(server);
  const setMany = vi.spyOn(storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));
  await session.watchScopes([SECTION_SCOPE], { signal });
  await vi.advanceTimersByTimeAsync(0);
  expect([...session.errors.getValue().values()]).toMatchObject([{ code: 'sync:cacheWriteFailed' }]);
  setMany.mockRestore();
  await vi.advanceTimersByTimeAsync(1_000);
  expect(session.errors.getValue().size).toBe(0);
  expect(await storage.listKeys('v1/members/org-editor/records/')).toHaveLength(1);
});
