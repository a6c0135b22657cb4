import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { buildChunkInserts } from '@/domain/records/chunks';
import { buildInsert } from '@/domain/records/recordChanges';
import { createSingleTabCoordinator } from '@/services/storage/TabCoordinator';
import { MemberSession } from '@/services/sync/MemberSession';
import { prefetchSites } from '@/services/sync/prefetchSites';
import type { LiveSyncBackend } from '@/services/sync/SyncBackend';
import type { SequenceCounter } from '@/types/sync';
import { createMemoryStore } from '../../support/memoryStore';
import { buildDirectory, buildPointInsert, SECTION_SCOPE, SITE_SCOPE } from '../../support/sync/fixtures';
import { MemoryServer } from '../../support/sync/MemoryServer';
import { TestDevice } from '../../support/sync/TestDevice';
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

async function openSiteList({ session, signal }: { session: MemberSession; signal: AbortSignal }) {
  session.connection.setValue('online');
  await prefetchSites(session, signal);
  await session.watchScopes([SITE_SCOPE, SECTION_SCOPE], { signal, tables: ['processes'] });
  await vi.advanceTimersByTimeAsync(0);
}

async function listPointNames({ session, signal }: { session: MemberSession; signal: AbortSignal }) {
  await session.watchScopes([SECTION_SCOPE], { signal });
  await vi.advanceTimersByTimeAsync(0);
  return session.replica.records.listRecords('points', SECTION_SCOPE).map(({ name }) => name);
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

it('downloads a site from the site list, again after a change, and not while it is unchanged', async () => {
  const { server, colleague } = await setUpDevices(buildPointInsert('K1'));
  const storage = createMemoryStore();
  const listOfflinePoints = async () =>
    listPointNames(await startSession(server, { storage, hasCredentials: false }));
  const recordPrefetchStates = async () => {
    const online = await startSession(server, { storage });
    const states: boolean[] = [];
    online.session.isPrefetching.subscribe((state) => states.push(state));
    await openSiteList(online);
    expect(online.session.staleScopes.getValue()).toEqual([]);
    return states;
  };
  expect(await recordPrefetchStates()).toEqual([true, false]);
  expect(await listOfflinePoints()).toEqual(['K1']);
  expect(await recordPrefetchStates()).toEqual([]);
  await colleague.syncChanges(buildPointInsert('K2'));
  expect(await recordPrefetchStates()).toEqual([true, false]);
  expect(await listOfflinePoints()).toEqual(['K1', 'K2']);
});

it.each([
  ['is empty', [], 0],
  ['was restored from an earlier backup', ['A'], 0],
  ['was recreated with more records', ['A', 'B', 'C'], 1],
])('replaces the cache, and sends unsent work, when the database %s', async (_, names, creationDelayMs) => {
  const createServer = async (pointNames: string[], time: number) => {
    const server = new MemoryServer(() => time);
    await (
      await TestDevice.create(server, 'colleague')
    ).syncChanges(...pointNames.map((name) => buildPointInsert(name)));
    return server;
  };
  const storage = createMemoryStore();
  await listPointNames(await startSession(await createServer(['K1', 'K2'], 0), { storage }));
  const server = await createServer(names, creationDelayMs);
  const offline = await startSession(server, { storage, hasCredentials: false });
  await offline.session.replica.saveChanges([buildPointInsert('Unsent')]);

  const online = await startSession(server, { storage });
  vi.spyOn(online.backend, 'submitChangeset').mockRejectedValueOnce(new Error('unavailable'));
  await Promise.all([openSiteList(online), listPointNames(online)]);
  await vi.advanceTimersByTimeAsync(1_000);
  const restarted = await startSession(server, { storage, hasCredentials: false });
  for (const device of [online, restarted]) {
    expect((await listPointNames(device)).sort()).toEqual([...names, 'Unsent']);
  }
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toHaveLength(names.length + 1);
});
