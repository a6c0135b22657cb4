import { expect } from 'vitest';
import { buildDelete } from '@/domain/records/recordChanges';
import { seedRecords } from '../../dev/backend/seedRecords';
import { FILE_SERVER_URL } from '../../dev/media/fileServerAddress';
import { seedPhoto } from '../../dev/media/seedPhoto';
import { type AccessFixture, type Actor, SECTION_SCOPE, test } from './support/accessFixture';

async function seedOwnedPhoto({ orgId, getMemberId }: AccessFixture) {
  const uploaderId = getMemberId('owner');
  const insert = await seedPhoto({
    orgId,
    uploaderId,
    scope: SECTION_SCOPE,
    scene: { view: 'close', seed: 0 },
    reading: { takenAt: 0 },
  });
  await seedRecords(orgId, uploaderId, [insert]);
  const path = insert.fields.storage_path;
  return {
    id: insert.id,
    path,
    isStored: async () => (await fetch(`${FILE_SERVER_URL}/${path}`, { method: 'HEAD' })).ok,
  };
}

test('a transferred photo’s file stays until its new owner deletes the record', async ({ fixture }) => {
  const { orgId, getMemberId, callAs } = fixture;
  const { id, path, isStored } = await seedOwnedPhoto(fixture);
  const removeAs = (actor: Actor) => callAs(actor, 'removeMediaFile', { path });
  await callAs('manager', 'transferOwnership', {
    ...SECTION_SCOPE,
    from_member_id: getMemberId('owner'),
    to_member_id: getMemberId('editor'),
  });
  expect(await callAs('owner', 'signMediaUpload', { path, size_bytes: 1 })).toBeNull();
  for (const actor of ['owner', 'editor', 'admin'] as const)
    await expect(removeAs(actor)).rejects.toThrow('auth:permissionDenied');
  expect(await isStored()).toBe(true);

  await seedRecords(orgId, getMemberId('editor'), [buildDelete('photos', { ...SECTION_SCOPE, id })]);
  await expect(removeAs('viewer')).rejects.toThrow('auth:permissionDenied');
  await removeAs('editor');
  expect(await isStored()).toBe(false);
});

test('a path that leaves its directory is refused', async ({ fixture: { orgId, getMemberId, callAs } }) => {
  const path = `${orgId}/site/section/photos/P1/${getMemberId('editor')}/../${getMemberId('owner')}/original.jpg`;
  await expect(callAs('editor', 'signMediaUpload', { path, size_bytes: 1 })).rejects.toThrow(
    'is not a storage path',
  );
});

test('deleting a section removes its files', async ({ fixture }) => {
  const { isStored } = await seedOwnedPhoto(fixture);
  await fixture.runCommand({ type: 'delete_section', ...SECTION_SCOPE, confirmed_record_count: 1 });
  await expect.poll(isStored, { timeout: 60_000 }).toBe(false);
});
