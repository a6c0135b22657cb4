import { expect, test, vi } from 'vitest';
import { AppError } from '@/domain/AppError';
import type { MemberRoles } from '@/types/directory';
import { createMemoryBlobStore, createMemoryStore } from '../../../tests/support/memoryStore';
import { createMemberStore } from '../storage/memberStorage';
import { createSingleTabCoordinator } from '../storage/TabCoordinator';
import { MediaCache } from './MediaCache';
import { MediaLibrary } from './MediaLibrary';
import { MediaOutbox } from './MediaOutbox';

const ITEM_ID = 'org/site/a/photos/P1/owner';
const ORIGINAL = { path: `${ITEM_ID}/original.jpg`, bytes: Uint8Array.of(1, 2, 3) };
const THUMBNAIL = { path: `${ITEM_ID}/thumbnail.jpg`, bytes: Uint8Array.of(4) };

async function createDevice() {
  const serverFiles = new Map<string, Uint8Array>();
  const dependencies = {
    mediaStore: {
      put: vi.fn(async (path: string, bytes: Uint8Array) => void serverFiles.set(path, bytes)),
      getUrl: vi.fn(
        async (path: string) => `data:;base64,${Buffer.from(serverFiles.get(path)!).toString('base64')}`,
      ),
      remove: vi.fn(async (path: string) => void serverFiles.delete(path)),
    },
    storage: createMemoryStore(),
    tabs: createSingleTabCoordinator(),
    unsentFiles: createMemoryBlobStore(),
    cachedFiles: createMemoryBlobStore(),
    openTemporaryUri: vi.fn(),
  };
  async function startApp(memberId = 'owner') {
    const outbox = new MediaOutbox((id) => new MediaLibrary(id, dependencies));
    const library = outbox.getLibrary(memberId);
    await library.queue.reloadState();
    const sendAll = (canRemove = true) =>
      library.queue.sendAll(() => canRemove, new AbortController().signal);
    const savePhoto = (saveRecord = async () => {}) =>
      library.saveWithFiles([ORIGINAL, THUMBNAIL], 'K1', saveRecord);
    return { outbox, library, sendAll, savePhoto };
  }
  return { ...dependencies, ...(await startApp()), serverFiles, startApp };
}

test('an unreachable upload stays queued across a restart, for its member only', async () => {
  const { savePhoto, sendAll, mediaStore, startApp, serverFiles, unsentFiles } = await createDevice();
  await savePhoto();
  mediaStore.put.mockRejectedValueOnce(new AppError('media:unreachable'));
  await expect(sendAll()).rejects.toThrow('media:unreachable');

  const colleague = await startApp('colleague');
  await colleague.sendAll();
  expect([serverFiles.size, await colleague.library.readLocalBytes(ORIGINAL.path)]).toEqual([0, undefined]);

  const restarted = await startApp();
  expect(restarted.outbox.getItems('owner')).toMatchObject([
    { kind: 'photo', name: 'K1', siteId: 'site', error: undefined },
  ]);
  await restarted.sendAll();
  expect([...serverFiles.keys()]).toEqual([THUMBNAIL.path, ORIGINAL.path]);
  expect(unsentFiles.files.size).toBe(0);
  expect(await restarted.library.readLocalBytes(ORIGINAL.path)).toEqual(ORIGINAL.bytes);
});

test('a refused upload waits for a retry, blocks no other, and can be exported', async () => {
  const { savePhoto, sendAll, mediaStore, outbox, serverFiles } = await createDevice();
  await savePhoto();
  mediaStore.put.mockRejectedValueOnce(new AppError('media:refused'));
  await sendAll();
  await sendAll();
  expect([...serverFiles.keys()]).toEqual([ORIGINAL.path]);
  expect(outbox.getItems('owner')).toMatchObject([{ error: { code: 'media:uploadFailed' } }]);
  expect((await outbox.exportItem('owner', ITEM_ID)).content).toEqual(THUMBNAIL.bytes);
  await outbox.retryItem('owner', ITEM_ID);
  await sendAll();
  expect([serverFiles.size, outbox.getItems('owner')]).toEqual([2, []]);
});

test('two tabs send each file once', async () => {
  const { savePhoto, sendAll, startApp, mediaStore } = await createDevice();
  await savePhoto();
  const secondTab = await startApp();
  await Promise.all([sendAll(), secondTab.sendAll()]);
  expect(mediaStore.put).toHaveBeenCalledTimes(2);
  expect(secondTab.outbox.getItems('owner')).toEqual([]);
});

test('a full device saves no record, and a failed record leaves no file', async () => {
  const { savePhoto, storage, unsentFiles, outbox } = await createDevice();
  const saveRecord = vi.fn().mockRejectedValue(new AppError('sync:roleRequired'));
  vi.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  await expect(savePhoto(saveRecord)).rejects.toThrow('common:saveFailed');
  expect(saveRecord).not.toHaveBeenCalled();
  await expect(savePhoto(saveRecord)).rejects.toThrow('sync:roleRequired');
  expect([unsentFiles.files.size, outbox.getItems('owner')]).toEqual([0, []]);
});

test('a removal during the upload is sent after the record’s deletion, also after a restart', async () => {
  const { savePhoto, sendAll, library, mediaStore, serverFiles, cachedFiles, startApp } =
    await createDevice();
  await savePhoto();
  mediaStore.put.mockImplementationOnce(async (path, bytes) => {
    await library.removeFiles([ORIGINAL.path, THUMBNAIL.path]);
    serverFiles.set(path, bytes);
  });
  await sendAll(false);
  expect([serverFiles.size, cachedFiles.files.size]).toEqual([1, 0]);
  await (await startApp()).sendAll();
  expect(serverFiles.size).toBe(0);
});

test('a download is cached until its section is revoked, and unsent files outlast a purge', async () => {
  const { savePhoto, library, serverFiles, mediaStore } = await createDevice();
  const paths = ['a', 'b'].map((sectionId) => `org/site/${sectionId}/photos/P2/colleague/original.jpg`);
  for (const path of [...paths, ...paths]) {
    serverFiles.set(path, Uint8Array.of(9));
    expect(await library.readBytes(path)).toEqual(Uint8Array.of(9));
  }
  expect(mediaStore.getUrl).toHaveBeenCalledTimes(2);
  const roles: MemberRoles = {
    id: 'owner',
    org_id: 'org',
    format_version: 1,
    is_admin: false,
    sites: { site: { role: 'viewer', sections: { a: 'viewer' } } },
  };
  await library.purgeCache(roles);
  expect(await Promise.all(paths.map((path) => library.readLocalBytes(path)))).toEqual([
    Uint8Array.of(9),
    undefined,
  ]);
  await savePhoto();
  await library.purgeCache(undefined);
  expect([await library.readLocalBytes(paths[0]), await library.readLocalBytes(ORIGINAL.path)]).toEqual([
    undefined,
    ORIGINAL.bytes,
  ]);
});

test('a full cache evicts the oldest original, and no thumbnail or background', async () => {
  const blobs = createMemoryBlobStore();
  const cache = new MediaCache(blobs, createMemberStore(createMemoryStore(), 'owner', 'cache'), 300_000);
  const paths = [
    THUMBNAIL.path,
    'org/site/_/backgrounds/B1/owner/a.jpg',
    ORIGINAL.path,
    `${ITEM_ID}/newest.jpg`,
  ];
  for (const [index, path] of paths.entries()) {
    vi.setSystemTime(index);
    await cache.addFile(path, new Uint8Array(index === 0 ? 20_000 : 200_000));
  }
  vi.useRealTimers();
  expect([...blobs.files.keys()]).toEqual(paths.filter((path) => path !== ORIGINAL.path));
});
