import { expect, it, vi } from 'vitest';
import { buildChangeset, getPartId, selectBatch, selectParts } from '@/domain/records/buildChangeset';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { measureJsonBytes } from '@/domain/records/recordFields';
import { getScopePath } from '@/domain/records/scopes';
import { InjectedError } from '../../support/sync/faults';
import { buildLineInsert, buildPointInsert, SECTION_SCOPE, SITE_SCOPE } from '../../support/sync/fixtures';
import type { MemoryServer } from '../../support/sync/MemoryServer';
import {
  buildPointInserts,
  countImportedPoints,
  IMPORTED_X,
  saveReplacingImport,
  trackImportedPointCounts,
} from '../../support/sync/replacingImport';
import { listRefusalCodes, setUpDevices } from './setUpDevices';

const REPLACED_COUNT = 2_000;
const ADDED_COUNT = 1_200;
const TOTAL_COUNT = REPLACED_COUNT + ADDED_COUNT;

/** The phone has saved, and not sent, an import whose replacements need several changesets. */
async function setUpImport(replacedCount = REPLACED_COUNT, addedCount = ADDED_COUNT) {
  const devices = await setUpDevices(...buildPointInserts(replacedCount));
  const phoneCounts = trackImportedPointCounts(devices.phone);
  const colleagueCounts = trackImportedPointCounts(devices.colleague);
  const saveUndo = await saveReplacingImport(devices.phone, addedCount);
  return { ...devices, phoneCounts, colleagueCounts, saveUndo };
}

async function countReplacedDocuments(server: MemoryServer) {
  const points = await server.listDocuments(SECTION_SCOPE, 'points');
  return points.filter(({ x, import_id }) => x === IMPORTED_X && !import_id).length;
}

async function listUnprocessedChangesets(server: MemoryServer) {
  return (await server.listDocuments(SECTION_SCOPE, 'changesets')).filter(({ payload }) => payload);
}

/** Runs `action` once, between two transactions, when the server has written some of the replacements. */
function runMidway(server: MemoryServer, action: () => unknown) {
  server.beforeTransaction = async () => {
    if ((await countReplacedDocuments(server)) % REPLACED_COUNT === 0) return;
    server.beforeTransaction = () => undefined;
    await action();
  };
}

async function setUpInterruptedImport() {
  const devices = await setUpImport();
  runMidway(devices.server, () => Promise.reject(new InjectedError('The function was killed')));
  await expect(devices.phone.sendChanges()).rejects.toThrow('killed');
  return devices;
}

it.each([
  [10_000, 0],
  [0, 10_000],
])('shows %d replaced and %d added points, and their undo, at once', async (replacedCount, addedCount) => {
  const { server, phone, tablet, colleague, phoneCounts, colleagueCounts, saveUndo } = await setUpImport(
    replacedCount,
    addedCount,
  );
  server.beforeTransaction = () => colleague.pullChanges();
  await phone.sendChanges();
  await saveUndo();
  await phone.sendChanges();
  await colleague.pullChanges();
  expect(phoneCounts).toEqual([0, 10_000, 0]);
  expect(colleagueCounts).toEqual([0, 10_000, 0]);
  const [restored, original] = [colleague, tablet].map((device) =>
    device.listRecords('points').map(({ id, x }) => `${id} ${x}`),
  );
  expect(restored).toEqual(original);
  expect(phone.replica.notices.getValue()).toEqual([]);
  expect(await listUnprocessedChangesets(server)).toEqual([]);
});

it('replaces nothing while the upload is interrupted, and finishes after a restart', async () => {
  const { server, phone, colleague, colleagueCounts } = await setUpImport();
  const { backend } = phone.options;
  const { uploadPart } = backend;
  vi.spyOn(backend, 'uploadPart')
    .mockImplementationOnce(uploadPart)
    .mockRejectedValueOnce(new Error('offline'));
  await expect(phone.sendChanges()).rejects.toThrow('offline');
  await colleague.syncChanges(buildPointInsert('Measured'));
  expect(await countReplacedDocuments(server)).toBe(0);

  await phone.restartApp();
  await phone.sendChanges();
  await colleague.pullChanges();
  expect(colleagueCounts).toEqual([0, TOTAL_COUNT]);
});

it.each([
  ['a save in the section', buildLineInsert('Fence', ['K0', 'K1'])],
  ['a change of the frame', buildInsert('coordinate_settings', SITE_SCOPE, { frame: 'local' }, 'site')],
])('finishes a save whose function crashed before it applies %s', async (_, change) => {
  const { server, colleague, colleagueCounts } = await setUpInterruptedImport();
  await server.setRole('editor', 'viewer');
  await colleague.pullChanges();
  expect(colleagueCounts).toEqual([0]);
  await colleague.syncChanges(change);
  expect(colleagueCounts).toEqual([0, TOTAL_COUNT]);
  expect(await server.listDocuments(change.scope, change.table)).toHaveLength(1);
});

it('shows nothing of a replacement until its download is complete', async () => {
  const { phone, colleague, colleagueCounts } = await setUpImport();
  await phone.sendChanges();
  const { backend } = colleague.options;
  const { fetchRecords } = backend;
  const fetchSpy = vi
    .spyOn(backend, 'fetchRecords')
    .mockImplementation(async (table, scope, afterRevision, pageSize) => {
      if (afterRevision >= REPLACED_COUNT + 2 * pageSize) throw new Error('offline');
      return fetchRecords(table, scope, afterRevision, pageSize);
    });
  await expect(colleague.pullChanges()).rejects.toThrow('offline');
  fetchSpy.mockRestore();
  await colleague.pullChanges();
  expect(colleagueCounts).toEqual([0, TOTAL_COUNT]);
});

it('refuses every replacement for a deleted point in the last part, and applies all on a retry', async () => {
  const { server, phone, tablet, colleague, phoneCounts, colleagueCounts } = await setUpImport();
  await tablet.syncChanges(buildDelete('points', tablet.listRecords('points').at(-1)!));
  await phone.syncChanges();
  expect(new Set(listRefusalCodes(phone))).toEqual(new Set(['sync:recordDeleted']));
  expect(await countReplacedDocuments(server)).toBe(0);
  expect(await listUnprocessedChangesets(server)).toEqual([]);

  await phone.replica.retryRefusals(phone.listRefusals());
  await phone.sendChanges();
  await colleague.pullChanges();
  expect(phoneCounts).toEqual([0, TOTAL_COUNT, 0, TOTAL_COUNT]);
  expect(colleagueCounts).toEqual([0, TOTAL_COUNT]);
});

it('refuses every replacement if a point of the last part now belongs to a colleague', async () => {
  const { server, phone, tablet, colleague } = await setUpImport();
  const lastPoint = tablet.listRecords('points').at(-1)!;
  await tablet.syncChanges(buildDelete('points', lastPoint));
  await colleague.pullChanges();
  await colleague.syncChanges(buildPointInsert(lastPoint.id));
  await phone.syncChanges();
  expect(new Set(listRefusalCodes(phone))).toEqual(new Set(['sync:notOwner']));
  expect(await countReplacedDocuments(server)).toBe(0);
});

it('keeps a later edit of a replaced point, and reports the conflict', async () => {
  const { clock, phone, tablet } = await setUpImport();
  clock.time += 60_000;
  await tablet.syncChanges(buildUpdate('points', tablet.getPoint('K999'), { x: 7 }));
  await phone.syncChanges();
  expect(phone.getPoint('K999').x).toBe(7);
  expect(phone.listConflicts()).toMatchObject([{ change: { record_id: 'K999' }, winner: 'remote' }]);
  expect(countImportedPoints(phone)).toBe(TOTAL_COUNT - 1);
});

it('refuses a whole undo that misses a new feature of a colleague, and keeps its vertices the second time', async () => {
  const { phone, colleague, colleagueCounts, saveUndo } = await setUpImport();
  await phone.sendChanges();
  await colleague.pullChanges();
  await saveUndo();
  await colleague.syncChanges(buildLineInsert('Fence', ['N998', 'N999']));
  await phone.syncChanges();
  await colleague.pullChanges();
  expect(phone.listRefusals()[0].reason).toEqual({
    code: 'sync:pointInUse',
    parameters: { pointName: 'N998', featureName: 'Fence' },
  });
  expect(countImportedPoints(phone)).toBe(TOTAL_COUNT);

  await saveUndo();
  await phone.sendChanges();
  await colleague.pullChanges();
  expect(colleagueCounts).toEqual([0, TOTAL_COUNT, 2]);
});

it('shows no mixture on the sender while it learns that every replacement lost a conflict', async () => {
  const { clock, phone, tablet, phoneCounts } = await setUpImport(REPLACED_COUNT, 0);
  clock.time += 60_000;
  await tablet.syncChanges(
    ...tablet.listRecords('points').map((point) => buildUpdate('points', point, { x: 7 })),
  );
  await phone.syncChanges();
  expect(phoneCounts).toEqual([0, REPLACED_COUNT, 0]);
});

it('decides every part by one edit time if the clock changes during the upload', async () => {
  const { clock, phone, tablet } = await setUpImport();
  clock.time += 60_000;
  await tablet.syncChanges(
    ...['K0', 'K999'].map((id) => buildUpdate('points', tablet.getPoint(id), { x: 7 })),
  );
  const { backend } = phone.options;
  const { submitChangeset } = backend;
  const submissions = vi
    .spyOn(backend, 'submitChangeset')
    .mockImplementation((id, changeset) =>
      changeset.payload.includes('part_ids')
        ? Promise.reject(new Error('offline'))
        : submitChangeset(id, changeset),
    );
  await expect(phone.sendChanges()).rejects.toThrow('offline');
  submissions.mockRestore();
  // After a restart, the import appears to have been saved at the time of sending.
  phone.clockOffsetMs = -3_600_000;
  await phone.restartApp();
  await phone.syncChanges();
  expect(phone.listConflicts().map(({ winner }) => winner)).toEqual(['local', 'local']);
});

it('unlocks the section if a defect fails one change on every attempt, and applies the remainder on a retry', async () => {
  const { server, phone, colleague } = await setUpImport();
  const commits = vi.spyOn(server, 'beforeCommit').mockImplementation((writes) => {
    if (writes.some(({ path }) => path.endsWith('/K500'))) throw new TypeError('K500 cannot be serialized');
  });
  await phone.syncChanges();
  expect(new Set(listRefusalCodes(phone))).toEqual(new Set(['sync:serverFailure']));
  commits.mockRestore();
  await phone.replica.retryRefusals(phone.listRefusals());
  await phone.sendChanges();
  await colleague.pullChanges();
  expect(countImportedPoints(colleague)).toBe(TOTAL_COUNT);
});

it('finishes a queued undo whose first changeset was applied without a list of parts', async () => {
  const { server, phone, saveUndo } = await setUpImport(0, TOTAL_COUNT);
  await phone.sendChanges();
  await saveUndo();
  const batch = selectBatch(phone.replica.queue.getValue());
  const now = { timestamp: batch[0].created_at, monotonic: batch[0].monotonic_time };
  await phone.options.backend.submitChangeset(batch[0].id, buildChangeset(phone.directory.roles, batch, now));
  await phone.sendChanges();
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toEqual([]);
  expect(phone.listRefusals()).toEqual([]);
});

it('does not refuse a save that a concurrent invocation accepted during a failed validation', async () => {
  const { server, phone, colleague, colleagueCounts } = await setUpInterruptedImport();
  server.beforeTransaction = vi.fn().mockRejectedValueOnce(new TypeError('The transaction has expired'));
  await phone.sendChanges();
  await colleague.pullChanges();
  expect(phone.listRefusals().length).toBe(0);
  expect(colleagueCounts).toEqual([0, TOTAL_COUNT]);
});

it('unlocks the section if a part of an accepted save was deleted', async () => {
  const { server, phone, colleague } = await setUpInterruptedImport();
  const queue = phone.replica.queue.getValue();
  const partId = getPartId(selectParts(queue, selectBatch(queue))[0]);
  await server.deleteDocuments([`${getScopePath(server.orgId, SECTION_SCOPE)}/changesets/${partId}`]);
  await colleague.syncChanges(buildPointInsert('Measured'));
  expect(colleague.listRefusals()).toEqual([]);

  await phone.syncChanges();
  await phone.replica.retryRefusals(phone.listRefusals());
  await phone.sendChanges();
  await colleague.pullChanges();
  expect(countImportedPoints(colleague)).toBe(TOTAL_COUNT);
});

it("stores results within Firestore's 1 MiB if a part has an oversized `tables` list", async () => {
  const { server, phone } = await setUpImport();
  const { backend } = phone.options;
  const { uploadPart } = backend;
  vi.spyOn(backend, 'uploadPart').mockImplementation((partId, part) => {
    const tableCount = Math.floor((2 ** 20 - 1_000 - measureJsonBytes(part)) / '"points",'.length);
    return uploadPart(partId, { ...part, tables: Array(tableCount).fill('points') });
  });
  await phone.sendChanges();
  const changesets = await server.listDocuments(SECTION_SCOPE, 'changesets');
  expect(Math.max(...changesets.map(measureJsonBytes))).toBeLessThan(2 ** 20);
});
