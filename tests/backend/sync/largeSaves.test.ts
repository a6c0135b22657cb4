import { Timestamp } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { buildChangeset, getPartId } from '@/domain/records/buildChangeset';
import { buildDelete } from '@/domain/records/recordChanges';
import { getScopePath } from '@/domain/records/scopes';
import { transferOwnership } from '@/services/sync/transferOwnership';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import { processChangeset } from '../../../functions/src/changesets/processChangeset';
import { runDocumentTransaction } from '../../../functions/src/changesets/runDocumentTransaction';
import { EmulatorServer } from '../../support/sync/EmulatorServer';
import { buildLineInsert, SECTION_SCOPE } from '../../support/sync/fixtures';
import {
  buildPointInserts,
  IMPORTED_X,
  saveReplacingImport,
  trackImportedPointCounts,
} from '../../support/sync/replacingImport';
import { TestDevice } from '../../support/sync/TestDevice';

let server: EmulatorServer;
let device: TestDevice;
let colleague: TestDevice;

beforeEach(async () => {
  server = await EmulatorServer.create();
  device = await TestDevice.create(server, 'editor');
  colleague = await TestDevice.create(server, 'colleague');
});
afterEach(() => server.close());

async function setUpImport(replacedCount: number, addedCount: number) {
  await device.syncChanges(...buildPointInserts(replacedCount));
  await colleague.pullChanges();
  return {
    colleagueCounts: trackImportedPointCounts(colleague),
    saveUndo: await saveReplacingImport(device, addedCount),
  };
}

async function countImportedDocuments() {
  return (await server.listDocuments(SECTION_SCOPE, 'points')).filter(({ x }) => x === IMPORTED_X).length;
}

/** Splits the queue after its first change. `uploader` uploads the rest as a part; returns the unsent head. */
async function uploadRestOfQueue(uploader: TestDevice) {
  const [head, ...part] = device.replica.queue.getValue();
  const now = { timestamp: head.created_at, monotonic: head.monotonic_time };
  await uploader.options.backend.uploadPart(
    getPartId(part),
    buildChangeset(uploader.directory.roles, part, now),
  );
  return { id: head.id, changeset: buildChangeset(device.directory.roles, [head], now, [part]) };
}

it('applies 1,100 replacements at once, refuses their undo whole for a point in use, and then applies it', async () => {
  const { colleagueCounts, saveUndo } = await setUpImport(1_100, 2);
  await Promise.all([device.sendChanges(), colleague.syncChanges(buildLineInsert('Wall', ['K0', 'K1']))]);
  await saveUndo();
  await colleague.pullChanges();
  await colleague.syncChanges(buildLineInsert('Fence', ['N0', 'N1']));
  await device.sendChanges();
  expect(device.listRefusals()[0].reason.code).toBe('sync:pointInUse');
  expect(await countImportedDocuments()).toBe(1_102);

  await colleague.syncChanges(buildDelete('features', { ...SECTION_SCOPE, id: 'Fence' }));
  await device.replica.retryRefusals(device.listRefusals());
  await device.sendChanges();
  await colleague.pullChanges();
  expect(colleagueCounts).toEqual([0, 1_102, 0]);
  expect(colleague.listRecords('points')).toEqual(device.listRecords('points'));
});

it('holds back other writers after a crash between two transactions, until one of them finishes the save', async () => {
  const { colleagueCounts } = await setUpImport(3, 0);
  const { id, changeset } = await uploadRestOfQueue(device);
  const path = `${getScopePath(server.orgId, SECTION_SCOPE)}/changesets/${id}`;
  // Only a create fires the trigger, so overwriting a processed changeset leaves one that has no event.
  await device.options.backend.submitChangeset(id, { ...changeset, payload: '' });
  await firestore.doc(path).set({ ...changeset, received_at: Timestamp.now() });
  let transactionCount = 0;
  const crashingRun = processChangeset(
    {
      runTransaction: (operation) =>
        ++transactionCount > 2 ? Promise.reject(new Error('killed')) : runDocumentTransaction(operation),
      deleteDocuments: async () => undefined,
      reportPermanentFailure(error) {
        throw error;
      },
    },
    path,
  );
  await expect(crashingRun).rejects.toThrow('killed');
  expect(await countImportedDocuments()).toBe(1);
  await colleague.pullChanges();
  const request = {
    ...SECTION_SCOPE,
    from_member_id: server.getMemberId('editor'),
    to_member_id: server.getMemberId('colleague'),
  };
  await expect(transferOwnership(await server.connectClient('manager'), request)).rejects.toMatchObject({
    code: 'sync:scopeLocked',
  });

  await colleague.syncChanges(buildLineInsert('Fence', ['K0', 'K1']));
  expect(colleagueCounts).toEqual([0, 3]);
  await device.sendChanges();
  expect(device.listRecords('points')).toEqual(colleague.listRecords('points'));
});

it('refuses a save that lists the part of a colleague', async () => {
  await setUpImport(3, 0);
  const { id, changeset } = await uploadRestOfQueue(colleague);
  expect(await device.options.backend.submitChangeset(id, changeset)).toMatchObject([{ status: 'refused' }]);
  expect(await countImportedDocuments()).toBe(0);
});
