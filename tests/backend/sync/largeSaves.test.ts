import { Timestamp } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { buildChangeset, getPartId } from '@/domain/records/buildChangeset';
import { buildDelete, buildInsert } from '@/domain/records/recordChanges';
import { getScopePath } from '@/domain/records/scopes';
import { transferOwnership } from '@/services/sync/transferOwnership';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import type { DocumentDatabase } from '../../../functions/src/changesets/DocumentTransaction';
import { processChangeset } from '../../../functions/src/changesets/processChangeset';
import { runDocumentTransaction } from '../../../functions/src/changesets/runDocumentTransaction';
import { EmulatorServer } from '../../support/sync/EmulatorServer';
import { buildLineInsert, buildPointInsert, SECTION_SCOPE } from '../../support/sync/fixtures';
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

/** Sends the queue as a large save, and processes it here instead of in the trigger. */
async function processQueue(database: Omit<DocumentDatabase, 'deleteDocuments'>) {
  const { id, changeset } = await uploadRestOfQueue(device);
  const path = `${getScopePath(server.orgId, SECTION_SCOPE)}/changesets/${id}`;
  // Only a create fires the trigger, so overwriting a processed changeset leaves one that has no event.
  await device.options.backend.submitChangeset(id, { ...changeset, payload: '' });
  await firestore.doc(path).set({ ...changeset, received_at: Timestamp.now() });
  await processChangeset({ ...database, deleteDocuments: async () => undefined }, path);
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
  let transactionCount = 0;
  const crashingRun = processQueue({
    runTransaction: (operation) =>
      ++transactionCount > 2 ? Promise.reject(new Error('killed')) : runDocumentTransaction(operation),
    reportPermanentFailure(error) {
      throw error;
    },
  });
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

it('writes a whole import in smaller transactions if the larger ones are rejected', async () => {
  const { colleagueCounts } = await setUpImport(6, 0);
  const sizeError = new Error('Transaction too big');
  const failures = new Set<unknown>();
  await processQueue({
    // The emulator has no limit on the size of a transaction.
    runTransaction: (operation) =>
      runDocumentTransaction((transaction) => {
        let pointCount = 0;
        return operation({
          ...transaction,
          setDocument(path, document) {
            if (path.includes('/points/') && ++pointCount > 2) throw sizeError;
            transaction.setDocument(path, document);
          },
        });
      }).finally(() => colleague.pullChanges()),
    reportPermanentFailure: (error) => failures.add(error),
  });
  await device.sendChanges();
  expect([...failures]).toEqual([sizeError]);
  expect(colleagueCounts).toEqual([0, 6]);
  expect(device.listRecords('points')).toEqual(colleague.listRecords('points'));
});

it('refuses a whole save whose last record exceeds 1 MiB in Firestore, although its JSON is 280 kB', async () => {
  const rings = [{ name: 'Lot', point_indexes: Array(140_000).fill(0) }];
  const plan = { name: 'Plan', points: [{ name: 'K1', x: 0, y: 0 }], rings };
  await device.saveChanges(buildPointInsert('K1'), buildInsert('coordinate_sets', SECTION_SCOPE, plan));
  const { id, changeset } = await uploadRestOfQueue(device);
  expect(await device.options.backend.submitChangeset(id, changeset)).toMatchObject([
    { reason: { code: 'sync:recordTooLarge' } },
  ]);
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toEqual([]);
});

it('stores an unpaired surrogate as U+FFFD, on the server and on the device', async () => {
  await device.saveChanges(
    buildPointInsert('K1', { name: '𠮷田' }),
    buildPointInsert('K2', { name: 'K\ud842' }),
  );
  const { id, changeset } = await uploadRestOfQueue(device);
  await device.options.backend.submitChangeset(id, changeset);
  await device.sendChanges();
  await colleague.pullChanges();
  for (const reader of [device, colleague]) {
    expect(reader.listRecords('points').map(({ name }) => name)).toEqual(['𠮷田', 'K\ufffd']);
  }
});
