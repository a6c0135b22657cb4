import { expect, it, vi } from 'vitest';
import { encodePointChangesCsv } from '@/domain/records/exportChanges';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { DirectoryCache } from '@/services/sync/DirectoryCache';
import { pullChanges } from '@/services/sync/pullChanges';
import { createMemoryStore } from '../../support/memoryStore';
import { buildDirectory, buildPointInsert, SECTION_SCOPE } from '../../support/sync/fixtures';
import { TestDevice } from '../../support/sync/TestDevice';
import { listRefusalCodes, setUpDevices } from './setUpDevices';

async function readStoredText({ options: { storage } }: TestDevice) {
  return (await storage.getMany(await storage.listKeys(''))).join();
}

it('reports a full disk as a failed save, and shows and sends nothing of it', async () => {
  const { phone } = await setUpDevices();
  vi.spyOn(phone.options.storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(phone.saveChanges(buildPointInsert('K1'))).rejects.toMatchObject({
    code: 'common:saveFailed',
  });
  expect(phone.listRecords('points')).toEqual([]);
  await phone.syncChanges(buildPointInsert('K2'));
  expect(phone.listRecords('points')).toMatchObject([{ name: 'K2', revision: 1 }]);
});

it.each([NaN, Infinity, 1e8])('saves none of a save that has X = %d', async (x) => {
  const { phone } = await setUpDevices();
  await expect(
    phone.saveChanges(buildPointInsert('K1'), buildPointInsert('K2', { x })),
  ).rejects.toMatchObject({
    code: 'sync:invalidRecord',
    parameters: { field: 'points.x' },
  });
  expect(phone.replica.queue.getValue()).toEqual([]);
});

it('keeps unsent work for its member, and shows the next member nothing', async () => {
  const { server, phone } = await setUpDevices(buildPointInsert('Synced'));
  await phone.saveChanges(buildPointInsert('Unsent'));
  await phone.replica.purgeAllScopes();
  expect(await readStoredText(phone)).not.toContain('Synced');

  const nextMember = await TestDevice.create(server, 'colleague', { storage: phone.options.storage });
  expect(nextMember.listRecords('points')).toEqual([]);
  expect(await nextMember.replica.sendNextChangeset()).toBe(false);

  await phone.restartApp();
  await phone.syncChanges();
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toMatchObject([
    {},
    { name: 'Unsent', owner_id: 'org-editor' },
  ]);
});

it('drops a revoked section from the cache, and keeps unsent points for export and retry', async () => {
  const { server, colleague } = await setUpDevices(buildPointInsert('Private'));
  await colleague.saveChanges(buildPointInsert('K1', { x: -1.5, h: 3 }));
  await colleague.saveChanges(buildPointInsert('K2'));
  await server.setRole('colleague', undefined);
  colleague.directory = buildDirectory('org', 'colleague', undefined);
  await colleague.replica.purgeRevokedScopes();
  await colleague.replica.sendNextChangeset();
  await colleague.restartApp();
  expect(await readStoredText(colleague)).not.toContain('Private');
  expect(listRefusalCodes(colleague)).toEqual(['sync:roleRequired', 'sync:roleRequired']);
  const csv = encodePointChangesCsv(colleague.listRefusals().map(({ change }) => change));
  expect(new TextDecoder().decode(csv)).toContain('K1,-1.500,200.000,3.000,manual,9,jgd');

  await server.setRole('colleague', 'editor');
  colleague.directory = buildDirectory('org', 'colleague', 'editor');
  await colleague.replica.retryRefusals(colleague.listRefusals());
  await colleague.syncChanges();
  expect(colleague.listRecords('points')).toMatchObject([
    { revision: 2 },
    { revision: 3 },
    { name: 'Private' },
  ]);
});

it('refuses only the process of a demoted manager, not the points around it', async () => {
  const { server, manager } = await setUpDevices();
  await manager.saveChanges(buildPointInsert('K1'));
  await manager.saveChanges(buildInsert('processes', SECTION_SCOPE, { name: 'Survey', order: 0 }));
  await server.setRole('manager', 'editor');
  await manager.syncChanges(buildPointInsert('K2'));
  expect(listRefusalCodes(manager)).toEqual(['sync:managerRequired']);
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toHaveLength(2);
});

it('reads only what changed when a site is reopened', async () => {
  const { phone, tablet } = await setUpDevices(...['K1', 'K2', 'K3'].map((name) => buildPointInsert(name)));
  await phone.syncChanges(
    buildUpdate('points', phone.getPoint('K1'), { x: 1 }),
    buildDelete('points', phone.getPoint('K2')),
  );
  const fetchRecords = vi.spyOn(tablet.options.backend, 'fetchRecords');
  for (let count = 0; count < 2; count += 1) {
    await tablet.restartApp();
    await tablet.pullChanges();
  }
  expect(fetchRecords.mock.settledResults).toMatchObject([{ value: [{ name: 'K1' }] }, { value: [] }]);
  expect(tablet.listRecords('points')).toMatchObject([{ x: 1 }, { name: 'K3' }]);
});

it('compacts many small segments without losing a record or reading it again', async () => {
  const { phone } = await setUpDevices();
  for (let index = 0; index < 40; index += 1) await phone.syncChanges(buildPointInsert(`K${index}`));
  await phone.restartApp();
  await phone.restartApp();
  expect(await phone.options.storage.listKeys('v1/members/org-editor/records/')).toHaveLength(1);
  expect(phone.listRecords('points')).toHaveLength(40);
  expect(phone.replica.records.getCursor({ table: 'points', scope: SECTION_SCOPE })).toBe(40);
});

it('downloads the records of a corrupt cache value again', async () => {
  const { server, phone } = await setUpDevices(buildPointInsert('K1'));
  const values = new Map<string, string>();
  const device = await TestDevice.create(server, 'colleague', { storage: createMemoryStore(values) });
  await device.pullChanges();
  values.forEach((value, key) => values.set(key, value.slice(0, 20)));
  await phone.syncChanges(buildPointInsert('K2'));
  await device.pullChanges();
  await device.restartApp();
  await device.pullChanges();
  expect(device.listRecords('points')).toHaveLength(2);
});

it('asks for an update instead of reading data of a later format version', async () => {
  const { phone } = await setUpDevices();
  const counter = {
    format_version: 2,
    sequence_number: 1,
    table_revisions: { points: 1 },
    created_at: 0,
    updated_at: 0,
  };
  await expect(pullChanges([], counter, { ...phone.options, replica: phone.replica })).rejects.toMatchObject({
    code: 'sync:updateRequired',
  });
});

it('drains the queue over a connection on which a full changeset times out, and splits no save', async () => {
  const { server, phone } = await setUpDevices();
  const { backend } = phone.options;
  const { submitChangeset } = backend;
  const submissions = vi
    .spyOn(backend, 'submitChangeset')
    .mockImplementation((id, changeset) =>
      changeset.payload.length > 100_000
        ? Promise.reject({ code: 'deadline-exceeded' })
        : submitChangeset(id, changeset),
    );
  await phone.saveChanges(...Array.from({ length: 200 }, (_, index) => buildPointInsert(`P${index}`)));
  for (let index = 0; index < 500; index += 1) await phone.saveChanges(buildPointInsert(`K${index}`));
  await expect(phone.sendChanges()).rejects.toEqual({ code: 'deadline-exceeded' });
  await phone.sendChanges();
  expect(JSON.parse(submissions.mock.calls[1][1].payload)).toHaveLength(200);
  expect(await server.listDocuments(SECTION_SCOPE, 'points')).toHaveLength(700);
});

it('stores a large directory in values under 1 MB, and keeps nothing of it after a smaller one', async () => {
  const values = new Map<string, string>();
  const cache = new DirectoryCache(createMemoryStore(values), 'member');
  const smallDirectory = buildDirectory('org', 'editor', 'editor');
  const sites = Array(10_000).fill({ ...smallDirectory.sites[0], name: '𠮷田'.repeat(33) });
  await cache.writeDirectory({ ...smallDirectory, sites });
  expect(Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  expect((await cache.readDirectory())?.sites).toEqual(sites);
  await cache.writeDirectory(smallDirectory);
  expect(await cache.readDirectory()).toEqual(smallDirectory);
  expect([...values.values()].join()).not.toContain('田');
});

it('misses no record when the response to a query is truncated', async () => {
  const { phone, colleague } = await setUpDevices();
  await phone.syncChanges(...['K1', 'K2', 'K3'].map((name) => buildPointInsert(name)));
  const { backend } = colleague.options;
  const { fetchRecords } = backend;
  vi.spyOn(backend, 'fetchRecords').mockImplementationOnce(async (...args) =>
    (await fetchRecords(...args)).slice(0, 1),
  );
  await colleague.pullChanges();
  expect(colleague.listRecords('points')).toHaveLength(3);
});
