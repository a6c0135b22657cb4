import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test, vi } from 'vitest';
import { AppError } from '@/domain/AppError';
import { getSectionPrefix } from '@/domain/media/storagePath';
import { downloadBytes } from '@/services/media/httpTransfer';
import { type CallMediaFunction, createPresignedMediaStore } from '@/services/media/presignedMediaStore';
import type { Role } from '@/types/directory';
import type { SignedUpload } from '@/types/media';
import { MediaAccess } from '../../functions/src/media/MediaAccess';
import { ObjectStore, objectStoreSettingsSchema } from '../../functions/src/media/ObjectStore';
import { computeSha256 } from '../support/photoFixtures';
import { SEAWEED_SETTINGS, startSeaweedFs } from './seaweedFs';
import { readTestData } from './testData';

// The production adapter calls the functions' handlers directly. tests/backend covers them as callables.

const PHOTO = readTestData('photos/DSCN0010.jpg');
const OTHER_BYTES = new Uint8Array(PHOTO.length);
const objects = new ObjectStore(SEAWEED_SETTINGS);

async function sendUpload({ url, headers, bytes }: SignedUpload & { bytes: Uint8Array }) {
  return (await fetch(url, { method: 'PUT', headers, body: bytes as BodyInit })).status;
}

function createMember(id: string, role: Role, sectionId = 'a') {
  const roles = {
    id,
    org_id: 'org',
    is_admin: false,
    format_version: 1,
    sites: { site: { role, sections: { [sectionId]: role } } },
  };
  const access = new MediaAccess(roles, objects, async () => false);
  const callFunction = (name: string, { path, size_bytes }: { path: string; size_bytes: number }) =>
    ({
      signMediaUpload: () => access.signUpload(path, size_bytes),
      signMediaDownload: () => access.signDownload(path),
      removeMediaFile: () => access.removeFile(path),
    })[name]!().catch((error) => {
      throw error.code === 'permission-denied' ? new AppError('auth:permissionDenied') : error;
    });
  const store = createPresignedMediaStore(callFunction as CallMediaFunction, sendUpload);
  return {
    ...store,
    access,
    createPath: () => `org/site/${sectionId}/photos/${randomUUID()}/${id}/original.jpg`,
    readChecksum: async (path: string) => computeSha256(await downloadBytes(await store.getUrl(path))),
  };
}

const owner = createMember('owner', 'editor');
const colleague = createMember('colleague', 'manager');
const viewer = createMember('viewer', 'viewer');
const outsider = createMember('outsider', 'manager', 'a2');

async function uploadPhoto(member = owner) {
  const path = member.createPath();
  await member.put(path, PHOTO);
  return path;
}

beforeAll(startSeaweedFs);

test('one member uploads, another downloads, and the uploader removes', async () => {
  const path = await uploadPhoto();
  expect(await viewer.readChecksum(path)).toBe(computeSha256(PHOTO));
  await owner.remove(path);
  await expect(viewer.readChecksum(path)).rejects.toThrow('media:notUploaded');
});

test('a viewer cannot upload, a colleague cannot overwrite or remove, and an outsider gets no URL', async () => {
  const path = await uploadPhoto();
  await expect(viewer.put(viewer.createPath(), PHOTO)).rejects.toThrow('media:refused');
  await expect(colleague.put(path, OTHER_BYTES)).rejects.toThrow('media:refused');
  await expect(colleague.remove(path)).rejects.toThrow('media:refused');
  await expect(outsider.getUrl(path)).rejects.toThrow('media:refused');
  expect(await viewer.readChecksum(path)).toBe(computeSha256(PHOTO));
});

test('an upload URL stores one file of the signed length, and its uploader cannot replace it', async () => {
  const path = owner.createPath();
  const bytes = Uint8Array.of(1, 2, 3);
  const upload = (await owner.access.signUpload(path, bytes.length))!;
  expect(await sendUpload({ ...upload, bytes: new Uint8Array(4) })).toBe(403);
  expect(await sendUpload({ ...upload, bytes })).toBe(200);
  expect(await sendUpload({ ...upload, bytes: new Uint8Array(3) })).toBe(412);
  await owner.put(path, OTHER_BYTES);
  expect(await viewer.readChecksum(path)).toBe(computeSha256(bytes));
  await expect(owner.access.signUpload(path, 51 * 2 ** 20)).rejects.toThrow('media:fileTooLarge');
});

test('a download needs a signature that is under five minutes old', async () => {
  const path = await uploadPhoto();
  vi.setSystemTime(Date.now() - 301_000);
  const expiredUrl = await viewer.getUrl(path);
  vi.useRealTimers();
  expect((await fetch(expiredUrl)).status).toBe(403);
  expect((await fetch(expiredUrl.split('?')[0])).status).toBe(403);
});

test('purging a section removes its files and no others', async () => {
  const [path, otherPath] = [await uploadPhoto(), await uploadPhoto(outsider)];
  await objects.removePrefix(getSectionPrefix('org', 'site', 'a'));
  expect([await objects.hasObject(path), await objects.hasObject(otherPath)]).toEqual([false, true]);
});

test('the settings refuse a remote bucket without HTTPS', () => {
  const parseUrl = (url: string) =>
    objectStoreSettingsSchema.safeParse({ ...SEAWEED_SETTINGS, MEDIA_BUCKET_URL: url }).success;
  expect(['http://s3.example.jp/media', 'https://s3.example.jp/media'].map(parseUrl)).toEqual([false, true]);
});
