import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { signOut } from 'firebase/auth';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { buildChangeset } from '@/domain/records/buildChangeset';
import { buildChunkInserts } from '@/domain/records/chunks';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { getScopePath, ORGANIZATION_SCOPE } from '@/domain/records/scopes';
import { callFunction } from '@/services/firebase/callFunction';
import { createFirestoreBackend } from '@/services/sync/firestoreBackend';
import { transferOwnership } from '@/services/sync/transferOwnership';
import { firestore } from '../../../dev/backend/emulatorFirestore';
import { seedRecords } from '../../../dev/backend/seedRecords';
import { EmulatorServer } from '../../support/sync/EmulatorServer';
import {
  buildLineInsert,
  buildPointInsert,
  type MemberKey,
  SECTION_SCOPE,
  SITE_SCOPE,
} from '../../support/sync/fixtures';
import { buildPointInserts } from '../../support/sync/replacingImport';
import { TestDevice } from '../../support/sync/TestDevice';

let server: EmulatorServer;
let device: TestDevice;

beforeEach(async () => {
  server = await EmulatorServer.create();
  device = await TestDevice.create(server, 'editor');
});
afterEach(() => server.close());

/** The changeset that the device would send for a new point K1. */
async function buildPointChangeset() {
  await device.saveChanges(buildPointInsert('K1'));
  const [change] = device.replica.queue.getValue();
  const now = { timestamp: change.created_at, monotonic: change.monotonic_time };
  return { id: change.id, changeset: buildChangeset(device.directory.roles, [change], now) };
}

describe('applyChangeset', () => {
  it('writes the record with its envelope, and replaces the payload with results', async () => {
    await device.syncChanges(buildPointInsert('K1', { x: -35_000.123 }));
    const envelope = {
      ...SECTION_SCOPE,
      org_id: server.orgId,
      owner_id: server.getMemberId('editor'),
      format_version: 1,
    };
    expect(await server.listDocuments(SECTION_SCOPE, 'points')).toMatchObject([
      { ...envelope, x: -35_000.123, revision: 1 },
    ]);
    const [changeset] = await server.listDocuments(SECTION_SCOPE, 'changesets');
    expect(changeset).not.toHaveProperty('payload');
    expect(JSON.parse(changeset.results as string)).toMatchObject([{ status: 'applied', revision: 1 }]);

    await device.syncChanges(buildDelete('points', device.getPoint('K1')));
    expect(await server.listDocuments(SECTION_SCOPE, 'tombstones')).toEqual([
      { id: 'K1', table: 'points', revision: 2, format_version: 1 },
    ]);
  });

  it('applies site-level and organization-level changes, and deletes chunks with their record', async () => {
    const { chunkIds, changes } = buildChunkInserts(ORGANIZATION_SCOPE, 'file', new Uint8Array(300_000));
    const file = { name: 'SemiDyna2026.par', valid_from: 0, valid_until: 1, chunk_ids: chunkIds };
    await device.syncChanges(buildInsert('coordinate_settings', SITE_SCOPE, { frame: 'local' }, 'site'));
    await device.syncChanges(buildInsert('deformation_files', ORGANIZATION_SCOPE, file, 'file'), ...changes);
    expect(await server.listDocuments(SITE_SCOPE, 'coordinate_settings')).toMatchObject([{ frame: 'local' }]);
    expect(await server.listDocuments(ORGANIZATION_SCOPE, 'chunks')).toHaveLength(2);

    await device.syncChanges(buildDelete('deformation_files', { ...ORGANIZATION_SCOPE, id: 'file' }));
    await expect
      .poll(async () => (await server.listDocuments(ORGANIZATION_SCOPE, 'chunks')).length, {
        timeout: 30_000,
      })
      .toBe(0);
  });

  it.each([2, 40])('names the feature that blocks the deletion of %d points', async (pointCount) => {
    await device.syncChanges(...buildPointInserts(pointCount));
    await seedRecords(server.orgId, server.getMemberId('colleague'), [
      buildLineInsert('Fence', ['K0', 'K1']),
    ]);
    await device.syncChanges(...device.listRecords('points').map((point) => buildDelete('points', point)));
    expect(device.listRefusals()[0].reason).toEqual({
      code: 'sync:pointInUse',
      parameters: { pointName: 'K0', featureName: 'Fence' },
    });
    expect(device.listRecords('points')).toHaveLength(pointCount);
  });

  it('refuses an insert over the record of a colleague, also when a delete follows it', async () => {
    await seedRecords(server.orgId, server.getMemberId('colleague'), [buildPointInsert('K1')]);
    await device.saveChanges(buildPointInsert('K1', { x: 1 }));
    await device.sendChanges();
    await device.saveChanges(buildPointInsert('K1', { x: 2 }));
    await device.syncChanges(buildDelete('points', device.getPoint('K1')));
    expect(device.listRefusals().map(({ reason }) => reason.code)).toEqual(Array(3).fill('sync:notOwner'));
    expect(device.getPoint('K1')).toMatchObject({ x: 100, owner_id: server.getMemberId('colleague') });
  });

  it('writes a refusal for each kind of invalid changeset', async () => {
    const { changeset } = await buildPointChangeset();
    const replaceText = (text: string, replacement: string) => ({
      payload: changeset.payload.replace(text, replacement),
    });
    const cases = [
      [{ payload: '{' }, 'sync:invalidRecord'],
      [{ payload: '[]' }, 'sync:invalidRecord'],
      [{ sent_at: NaN }, 'sync:invalidRecord'],
      [{ format_version: 2 }, 'sync:updateRequired'],
      [replaceText('"x":100', '"x":"100"'), 'sync:invalidRecord'],
      [replaceText('"table":"points"', '"table":"members"'), 'sync:invalidRecord'],
      [replaceText('"record_id":"K1"', '"record_id":"a/b/c"'), 'sync:invalidRecord'],
      [replaceText('coordinate_system', 'unknown_key'), 'sync:invalidRecord'],
      [replaceText('"zone":9', '"zone":8'), 'sync:zoneMismatch'],
    ] as const;
    for (const [patch, code] of cases) {
      const results = await device.options.backend.submitChangeset(randomUUID(), { ...changeset, ...patch });
      expect(results, JSON.stringify(patch)).toMatchObject([{ status: 'refused', reason: { code } }]);
    }
    expect(await server.listDocuments(SECTION_SCOPE, 'points')).toEqual([]);
  });

  it('refuses only the save that the server fails on, and applies it on a retry', async () => {
    await device.syncChanges(buildPointInsert('Corrupt'));
    const reference = firestore.doc(`${getScopePath(server.orgId, SECTION_SCOPE)}/points/Corrupt`);
    // A stored `chunk_ids` that is no array makes the server throw a TypeError.
    await reference.update({ chunk_ids: 1 });
    const inserts = buildPointInserts(5);
    const update = buildUpdate('points', device.getPoint('Corrupt'), { x: 1 });
    for (const change of [...inserts.slice(0, 2), update, ...inserts.slice(2)])
      await device.saveChanges(change);
    await device.sendChanges();
    expect(device.listRefusals()).toMatchObject([
      { change: { record_id: 'Corrupt' }, reason: { code: 'sync:serverFailure' } },
    ]);
    expect(await server.listDocuments(SECTION_SCOPE, 'points')).toHaveLength(6);

    await reference.update({ chunk_ids: [] });
    await device.replica.retryRefusals(device.listRefusals());
    await device.sendChanges();
    expect((await reference.get()).get('x')).toBe(1);
  });

  it('keeps the queue when its author is signed out', async () => {
    const client = await server.connectClient('editor');
    const backend = createFirestoreBackend(client, device.directory.roles);
    const signedOutDevice = await TestDevice.create(server, 'editor', { backend });
    await signOut(client.auth);
    await expect(signedOutDevice.syncChanges(buildPointInsert('K1'))).rejects.toThrow('not signed in');
    expect(signedOutDevice.replica.queue.getValue()).toHaveLength(1);
  });
});

it('reprocesses a stalled changeset once, and only for its author', async () => {
  const { id, changeset } = await buildPointChangeset();
  const reference = firestore.doc(`${getScopePath(server.orgId, SECTION_SCOPE)}/changesets/${id}`);
  // Only a create fires the trigger, so overwriting a processed changeset leaves one that has no event.
  await device.options.backend.submitChangeset(id, { ...changeset, payload: '' });
  await reference.set({ ...changeset, received_at: Timestamp.now() });
  const callReprocess = async (member: MemberKey) =>
    callFunction<string>(await server.connectClient(member), 'reprocessChangeset', {
      ...SECTION_SCOPE,
      changeset_id: id,
    });

  await expect(callReprocess('manager')).rejects.toMatchObject({ code: 'auth:permissionDenied' });
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toEqual([]);
  await device.sendChanges();
  expect(JSON.parse(await callReprocess('editor'))).toMatchObject([{ status: 'applied', revision: 1 }]);
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toMatchObject([{ name: 'K1', revision: 1 }]);
});

describe('cancelChangeset', () => {
  it('refuses a denied changeset whose delayed request arrives after the role is back', async () => {
    const { id, changeset } = await buildPointChangeset();
    await server.setRole('editor', 'viewer');
    await device.sendChanges();
    await server.setRole('editor', 'editor');
    expect(await device.options.backend.submitChangeset(id, changeset)).toMatchObject([
      { status: 'refused' },
    ]);
    await device.replica.retryRefusals(device.listRefusals());
    await device.sendChanges();
    expect(await server.listDocuments(SECTION_SCOPE, 'points')).toMatchObject([{ name: 'K1', revision: 1 }]);
  });

  it('tells a member without a role that a change was applied, but not the version that it overwrote', async () => {
    await seedRecords(server.orgId, server.getMemberId('editor'), [buildPointInsert('K1', { x: 1 })]);
    const { id, changeset } = await buildPointChangeset();
    expect(await device.options.backend.submitChangeset(id, changeset)).toMatchObject([
      { remote: { fields: { x: 1 } } },
    ]);
    await server.setRole('editor', undefined);
    await device.sendChanges();
    expect(device.replica.notices.getValue()).toEqual([]);
  });
});

describe('transferOwnership', () => {
  async function transferRecords(caller: MemberKey, toMemberId: string) {
    const request = {
      ...SECTION_SCOPE,
      from_member_id: server.getMemberId('editor'),
      to_member_id: toMemberId,
    };
    return transferOwnership(await server.connectClient(caller), request);
  }

  it('moves the right to edit, for more records than one call transfers', async () => {
    await device.syncChanges(...buildPointInserts(1_001));
    expect(await transferRecords('manager', server.getMemberId('colleague'))).toBe(1_001);

    await device.syncChanges(buildUpdate('points', device.getPoint('K1'), { x: 1 }));
    expect(device.listRefusals()).toMatchObject([{ reason: { code: 'sync:notOwner' } }]);
    expect(new Set(device.listRecords('points').map(({ owner_id }) => owner_id))).toEqual(
      new Set([server.getMemberId('colleague')]),
    );
    await seedRecords(server.orgId, server.getMemberId('colleague'), [
      buildUpdate('points', device.getPoint('K1'), { x: 2 }),
    ]);
    await device.pullChanges();
    expect(device.getPoint('K1').x).toBe(2);
  });

  it('lets only an admin transfer a parameter file', async () => {
    const file = { name: 'SemiDyna2026.par', valid_from: 0, valid_until: 1, chunk_ids: [] };
    await device.syncChanges(buildInsert('deformation_files', ORGANIZATION_SCOPE, file));
    const client = await server.connectClient('manager');
    const managerId = server.getMemberId('manager');
    const request = {
      ...ORGANIZATION_SCOPE,
      from_member_id: server.getMemberId('editor'),
      to_member_id: managerId,
    };
    await expect(transferOwnership(client, request)).rejects.toMatchObject({ code: 'auth:permissionDenied' });
    await firestore.doc(`member_roles/${managerId}`).update({ is_admin: true });
    await transferOwnership(client, request);
    expect(await server.listDocuments(ORGANIZATION_SCOPE, 'deformation_files')).toMatchObject([
      { owner_id: managerId },
    ]);
  });

  it('refuses a new owner who cannot edit the section', async () => {
    const otherOrganization = await EmulatorServer.create();
    for (const memberId of [
      server.getMemberId('viewer'),
      otherOrganization.getMemberId('editor'),
      'unknown',
    ]) {
      await expect(transferRecords('manager', memberId)).rejects.toMatchObject({
        code: 'sync:invalidNewOwner',
      });
    }
  });
});
