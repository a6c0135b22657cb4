// 1.0.0.json was written by release 1.0.0. A failure here needs a change of the code, never of that file.
import { setMaxListeners } from 'node:events';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { unpackDrawing } from '@/domain/exchange/packedDrawing';
import { buildImportUndo, decodeReplacedPoints, splitChunkIds } from '@/domain/exchange/undoImport';
import { canChangeRecord } from '@/domain/records/changeRules';
import { parseFields } from '@/domain/records/recordFields';
import { ORGANIZATION_SCOPE } from '@/domain/records/scopes';
import { runTaskSync } from '@/domain/task';
import type { AppServices } from '@/services/appServices';
import { ChatSession } from '@/services/chat/ChatSession';
import { ParameterFileCache } from '@/services/measurement/ParameterFileCache';
import { MediaLibrary } from '@/services/media/MediaLibrary';
import { openMemberSession } from '@/services/sync/openMemberSession';
import { listTableAddresses } from '@/services/sync/RecordCache';
import type { Replica } from '@/services/sync/Replica';
import { listVisibleRecords } from '@/services/sync/visibleRecords';
import { createAppStore } from '@/store/createStore';
import { exportPreference } from '@/store/exchange/exportPreference';
import * as mapPreferences from '@/store/map/mapPreferences';
import * as measurementPreferences from '@/store/measurement/measurementPreferences';
import * as appPreferences from '@/store/preferences/appPreferences';
import { loadPreferences, parsePreference, type Preference } from '@/store/preferences/preferences';
import { alertSoundPreference } from '@/store/receiver/alertSoundPreference';
import { loadCasterPassword, receiverProfilesPreference } from '@/store/receiver/receiverProfiles';
import { fitDraftPreference } from '@/store/restoration/fitDraft';
import { markerTypePreference } from '@/store/stakeout/markerTypePreference';
import { createMemoryStore } from '../../support/memoryStore';
import { computeSha256 } from '../../support/photoFixtures';
import { EmulatorServer } from '../../support/sync/EmulatorServer';
import { SECTION_SCOPE, SITE_SCOPE } from '../../support/sync/fixtures';
import { restoreDataSet } from './restoreDataSet';

const SCOPES = [ORGANIZATION_SCOPE, SITE_SCOPE, SECTION_SCOPE];
const POLL_OPTIONS = { timeout: 60_000 };
const PREFERENCES = [
  ...[appPreferences, mapPreferences, measurementPreferences].flatMap((module) => Object.values(module)),
  alertSoundPreference,
  exportPreference,
  fitDraftPreference,
  markerTypePreference,
  receiverProfilesPreference,
] as Preference<unknown>[];

let server: EmulatorServer;
let controller: AbortController;
let device: Awaited<ReturnType<typeof restoreDataSet>>;
let services: AppServices;

beforeEach(async () => {
  server = new EmulatorServer();
  controller = new AbortController();
  setMaxListeners(0, controller.signal);
  device = await restoreDataSet('1.0.0', server);
  services = device.services as unknown as AppServices;
});
afterEach(() => {
  controller.abort();
  return server.close();
});

async function openSite(storage = services.storage) {
  const { signal } = controller;
  const session = await openMemberSession({ ...services, storage }, server.getMemberId('editor'), signal);
  await session.watchScopes(SCOPES, { signal });
  return session;
}

/** Through the current schemas, which an edit must pass and which drop an unknown field. */
function readRecords({ records }: Replica) {
  return Object.fromEntries(
    listTableAddresses(SCOPES).flatMap(({ table, scope }) =>
      listVisibleRecords(records, table, scope).map((record) => [
        `${table}/${record.id}`,
        parseFields(table, record),
      ]),
    ),
  );
}

async function readDrawings({ records, chunks }: Replica) {
  const drawings: Record<string, unknown> = {};
  for (const record of [
    ...listVisibleRecords(records, 'imports', SECTION_SCOPE),
    ...listVisibleRecords(records, 'backgrounds', SITE_SCOPE),
  ]) {
    const chunkIds = 'file_name' in record ? splitChunkIds(record).drawingChunkIds : record.chunk_ids!;
    if (chunkIds.length > 0)
      drawings[record.id] = runTaskSync(unpackDrawing(await chunks.readBytes(record, chunkIds)));
  }
  return JSON.parse(
    JSON.stringify(drawings, (_, value) => (ArrayBuffer.isView(value) ? Object.values(value) : value)),
  );
}

async function waitUntilSent({ queue }: Replica) {
  await expect.poll(() => queue.getValue().length, POLL_OPTIONS).toBe(0);
}

it('opens the session, directory, records, drawings, parameter file and notices without a connection', async () => {
  const { replica, directory } = await openSite();
  expect(services.auth.getSession()).toMatchObject({ memberId: server.getMemberId('editor') });
  expect(directory.getValue()).toMatchObject({ sites: [{ plane_zone: 9 }], sections: [{ name: 'Section' }] });
  expect(replica.scopeStatuses.areDownloaded(SCOPES)).toBe(true);
  expect(readRecords(replica)).toEqual(device.dataSet.expectedRecords);
  expect(await readDrawings(replica)).toEqual(device.dataSet.expectedDrawings);
  expect(replica.notices.getValue()).toMatchObject([
    { change: { record_name: 'K2' }, winner: 'remote' },
    { change: { record_name: 'K3' }, winner: 'local', remote: { fields: { note: 'tablet' } } },
    { change: { record_name: 'K5' }, reason: { code: 'sync:recordDeleted' } },
  ]);

  const [file] = listVisibleRecords(replica.records, 'deformation_files', ORGANIZATION_SCOPE);
  const cache = new ParameterFileCache();
  await cache.loadFile(file, () => replica.chunks.readBytes(file, file.chunk_ids));
  expect(cache.filesById.getValue().get(file.id)?.grid.get(53397655)).toEqual([-0.01, 0.02, 0.1]);
});

it('opens every preference and draft, and the NTRIP password', async () => {
  const store = createAppStore(services);
  await store.dispatch(loadPreferences());
  const { preferences } = store.getState();
  expect(Object.keys(preferences)).toHaveLength(16);
  for (const [storedKey, json] of Object.entries(preferences)) {
    const preference = PREFERENCES.find(({ key }) => key === storedKey.split('/')[0]);
    expect([preference && parsePreference(preference, json)], storedKey).toMatchObject([JSON.parse(json!)]);
  }
  const memberId = server.getMemberId('editor');
  const [profile] = JSON.parse(preferences[`receiverProfiles/${memberId}`]!);
  expect(await store.dispatch(loadCasterPassword(memberId, profile))).toBe('example');
});

it('finishes a half-sent import and the later saves, and a new device downloads the same data', async () => {
  const { replica } = await openSite();
  expect(replica.queue.getValue()).toHaveLength(6);
  device.restoreCredentials();
  await waitUntilSent(replica);
  const { replica: newReplica } = await openSite(createMemoryStore());
  await expect.poll(() => readRecords(newReplica), POLL_OPTIONS).toEqual(device.dataSet.expectedRecords);
  expect(await readDrawings(newReplica)).toEqual(device.dataSet.expectedDrawings);
  expect(replica.notices.getValue()).toHaveLength(3);
});

it('undoes both imports, retries the refusal and restores an overwritten edit', async () => {
  const { replica, directory } = await openSite();
  const { records, chunks, notices } = replica;
  for (const record of listVisibleRecords(records, 'imports', SECTION_SCOPE)) {
    const replacedPoints = decodeReplacedPoints(
      await chunks.readBytes(record, splitChunkIds(record).undoChunkIds),
    );
    const section = {
      points: listVisibleRecords(records, 'points', SECTION_SCOPE),
      features: listVisibleRecords(records, 'features', SECTION_SCOPE),
      coordinateSets: listVisibleRecords(records, 'coordinate_sets', SECTION_SCOPE),
    };
    const { changes } = buildImportUndo(record, replacedPoints, section, (candidate) =>
      canChangeRecord(directory.getValue().roles, candidate),
    );
    await replica.saveChanges(changes);
  }
  await replica.retryRefusals(notices.getValue().filter((notice) => notice.kind === 'refusal'));
  await replica.restoreOverwritten(notices.getValue().filter((notice) => notice.kind === 'conflict')[0]);
  device.restoreCredentials();
  await waitUntilSent(replica);
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toMatchObject([
    { name: 'K1', x: 0.05, fix: 'fix', observation: { antenna_height: 2 } },
    { name: 'K2', note: 'phone' },
    { name: 'K3', x: 20 },
    { name: 'K4', x: 30 },
    { name: 'K5', x: 40.5 },
    { name: 'K6', x: 50 },
  ]);
  for (const table of ['imports', 'features'])
    expect(await server.listDocuments(SECTION_SCOPE, table)).toEqual([]);
});

it('opens the cached chat, and sends the queued message', async () => {
  const { signal } = controller;
  const chat = new ChatSession(await openSite(), services);
  const { state } = await chat.openHistory('site', signal);
  const listIds = () => state.getValue().messages.map(({ id }) => id);
  expect(listIds()).toEqual(['read-message', 'unread-message']);
  const tracker = chat.getUnreadTracker('site');
  const tracking = tracker.startTracking(signal);
  await expect.poll(tracker.state.getValue, POLL_OPTIONS).toMatchObject({ mention_count: 1 });

  device.restoreCredentials();
  await Promise.all([tracking, chat.startSending(signal)]);
  await expect.poll(listIds, POLL_OPTIONS).toEqual(['read-message', 'unread-message', 'queued-message']);
});

it('opens the cached and the unsent photo, and sends the queued upload and removal', async () => {
  const library = new MediaLibrary(server.getMemberId('editor'), device.services);
  const photos = listVisibleRecords((await openSite()).replica.records, 'photos', SECTION_SCOPE);
  expect(photos).toHaveLength(2);
  for (const { storage_path, sha256 } of photos) {
    expect(computeSha256((await library.readLocalBytes(storage_path))!)).toBe(sha256);
  }
  await library.queue.reloadState();
  await library.queue.sendAll(() => true, controller.signal);
  const { put, remove } = device.services.mediaStore;
  const { storage_path, sha256 } = photos.find(({ id }) => id === 'queued-photo')!;
  expect(put.mock.calls.map(([path, bytes]) => [path, computeSha256(bytes)])).toEqual([
    [storage_path, sha256],
  ]);
  expect(remove.mock.calls).toEqual([[expect.stringContaining('/deleted-photo/')]]);
});
