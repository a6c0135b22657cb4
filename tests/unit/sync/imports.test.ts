import { expect, it, vi } from 'vitest';
import { buildChunkInserts } from '@/domain/records/chunks';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { buildLineInsert, buildPointInsert, SECTION_SCOPE } from '../../support/sync/fixtures';
import { listRefusalCodes, setUpDevices } from './setUpDevices';

const POINT_COUNT = 1_500;
const DRAWING_BYTES = Buffer.alloc(600_001, 'drawing');

function buildImportRecord(id: string, chunkIds: string[]) {
  return buildInsert(
    'imports',
    SECTION_SCOPE,
    { file_name: 'plan.dxf', imported_at: 0, chunk_ids: chunkIds },
    id,
  );
}

/** The phone has saved, and not sent, an import that also replaces X of the existing point K1. */
async function setUpImport() {
  const devices = await setUpDevices(buildPointInsert('K1'));
  const { chunkIds, changes } = buildChunkInserts(SECTION_SCOPE, 'plan', DRAWING_BYTES);
  await devices.phone.saveChanges(
    buildImportRecord('plan', chunkIds),
    buildUpdate('points', devices.phone.getPoint('K1'), { x: 1 }),
    buildLineInsert('Fence', ['P0', 'K1']),
    ...Array.from({ length: POINT_COUNT }, (_, index) =>
      buildPointInsert(`P${index}`, { import_id: 'plan', note: '境界標'.repeat(30) }),
    ),
    ...changes,
  );
  return { ...devices, chunkIds };
}

async function setUpRefusedImport() {
  const devices = await setUpImport();
  await devices.tablet.syncChanges(buildDelete('points', devices.tablet.getPoint('K1')));
  await devices.phone.syncChanges();
  await devices.colleague.pullChanges();
  return devices;
}

it('shows another device nothing of an import until its last changeset', async () => {
  const { phone, colleague, chunkIds } = await setUpImport();
  const submitChangeset = vi.spyOn(phone.options.backend, 'submitChangeset');
  expect(phone.listRecords('points')).toHaveLength(POINT_COUNT + 1);
  while (phone.replica.queue.getValue().length > 0) {
    expect(colleague.listRecords('points')).toMatchObject([{ name: 'K1', x: 100 }]);
    expect(colleague.listRecords('features')).toEqual([]);
    await phone.replica.sendNextChangeset();
    await colleague.pullChanges();
  }
  expect(colleague.listRecords('points')).toHaveLength(POINT_COUNT + 1);
  expect(colleague.getPoint('K1').x).toBe(1);
  expect(DRAWING_BYTES.equals(await colleague.replica.chunks.readBytes(SECTION_SCOPE, chunkIds))).toBe(true);

  const payloadSizes = submitChangeset.mock.calls.map(([, { payload }]) => Buffer.byteLength(payload));
  expect(payloadSizes.length).toBeGreaterThan(3);
  expect(Math.max(...payloadSizes)).toBeLessThanOrEqual(400 * 1024);
  const { storage } = colleague.options;
  const values = await storage.getMany(await storage.listKeys(''));
  expect(Math.max(...values.map((value) => Buffer.byteLength(value!)))).toBeLessThan(1_000_000);
});

it('shows nothing of an import whose last changeset is refused, and all of it after a retry', async () => {
  const { phone, colleague } = await setUpRefusedImport();
  expect([...phone.listRecords('points'), ...colleague.listRecords('points')]).toEqual([]);
  await phone.replica.retryRefusals(phone.listRefusals());
  await phone.syncChanges();
  await colleague.pullChanges();
  expect(colleague.listRecords('points')).toHaveLength(POINT_COUNT + 1);
});

it('leaves nothing on the server when a refused import is discarded', async () => {
  const { server, phone } = await setUpRefusedImport();
  await phone.replica.discardRefusals(phone.listRefusals());
  await phone.syncChanges();
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toEqual([]);
  expect(await server.listDocuments(SECTION_SCOPE, 'chunks')).toEqual([]);
  expect(phone.listRefusals()).toEqual([]);
});

it('deletes the chunks with their record, and keeps showing the points that outlive it', async () => {
  const { server, phone, colleague } = await setUpImport();
  await phone.syncChanges();
  await phone.syncChanges(buildDelete('imports', phone.listRecords('imports')[0]));
  await colleague.pullChanges();
  expect(await server.listDocuments(SECTION_SCOPE, 'chunks')).toEqual([]);
  expect(colleague.listRecords('points')).toHaveLength(POINT_COUNT + 1);
});

it('refuses a record that lists the chunks of a colleague', async () => {
  const { chunkIds, changes } = buildChunkInserts(SECTION_SCOPE, 'plan', new Uint8Array(3));
  const { colleague } = await setUpDevices(...changes, buildImportRecord('plan', chunkIds));
  await colleague.syncChanges(buildImportRecord('copy', chunkIds));
  expect(listRefusalCodes(colleague)).toEqual(['sync:chunkMissing']);
});

it('refuses a delayed request that arrives after its denial, when the role is back', async () => {
  const { server, phone } = await setUpImport();
  const { backend } = phone.options;
  const submissions = vi.spyOn(backend, 'submitChangeset').mockRejectedValueOnce(new Error('timeout'));
  await expect(phone.sendChanges()).rejects.toThrow('timeout');
  await server.setRole('editor', 'viewer');
  await phone.sendChanges();
  await server.setRole('editor', 'editor');
  expect(await backend.submitChangeset(...submissions.mock.calls[0])).toMatchObject([{ status: 'refused' }]);

  await phone.replica.retryRefusals(phone.listRefusals());
  await phone.syncChanges();
  expect(phone.listRecords('points')).toHaveLength(POINT_COUNT + 1);
});

it('keeps an import whole if a tab that has not seen it is interrupted while it pulls its undo', async () => {
  const { phone, colleague } = await setUpDevices();
  colleague.options.pageSize = 1;
  const staleTab = await colleague.openTab();
  const importPoint = (import_id: string) =>
    phone.syncChanges(
      buildPointInsert(`${import_id}-point`, { import_id }),
      buildImportRecord(import_id, []),
    );
  await importPoint('first');
  await colleague.pullChanges();
  await phone.syncChanges(
    buildDelete('points', phone.getPoint('first-point')),
    buildDelete('imports', phone.listRecords('imports')[0]),
  );
  await importPoint('second');
  vi.spyOn(colleague.options.backend, 'fetchCounter').mockRejectedValueOnce(new Error('offline'));
  await expect(colleague.pullChanges(staleTab)).rejects.toThrow('offline');
  await colleague.restartApp();
  expect(colleague.listRecords('imports')).toMatchObject([{ id: 'first' }]);
  expect(colleague.listRecords('points')).toMatchObject([{ id: 'first-point' }]);
});
