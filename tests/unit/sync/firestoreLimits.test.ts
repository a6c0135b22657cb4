// The emulator enforces neither indexes nor the size of a transaction, which includes its index entries.
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildChunkInserts } from '@/domain/records/chunks';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { getTableDefinition } from '@/domain/records/scopes';
import { MAX_VERTEX_COUNT } from '@/types/records/feature';
import { TABLE_NAMES } from '@/types/records/tables';
import { type Fields, MAX_CHANGESET_CHANGE_COUNT } from '@/types/sync';
import { fieldOverrides } from '../../../firestore.indexes.json';
import { buildLineInsert, buildPointInsert, SECTION_SCOPE } from '../../support/sync/fixtures';
import { setUpDevices } from './setUpDevices';

const MAX_TRANSACTION_BYTES = 10 * 1024 * 1024;
/**
 * By https://firebase.google.com/docs/firestore/storage-size, with UUIDs: the names of the document and of its
 * section, a field name, a value and the overhead.
 */
const INDEX_ENTRY_BYTES = 193 + 147 + 16 + 37 + 32;

function countIndexes(collectionName: string, path: string) {
  const overrides = fieldOverrides.filter(({ collectionGroup }) => collectionGroup === collectionName);
  const findOverride = (candidate: string) => overrides.find(({ fieldPath }) => fieldPath === candidate);
  const override = findOverride(path) ?? findOverride(path.split('.')[0]) ?? findOverride('*');
  // By default a field has an ascending and a descending index.
  return override?.indexes.length ?? 2;
}

it('indexes every record field that a query filters on', () => {
  const queriedFields = [
    ...TABLE_NAMES.flatMap((table) => ['revision', 'owner_id'].map((path) => [table, path])),
    ['points', 'reduction.frame'],
    ['features', 'vertex_ids'],
  ];
  expect(queriedFields.filter(([table, path]) => countIndexes(table, path) === 0)).toEqual([]);
});

it.each(['points', 'features', 'photos'] as const)(
  'keeps the index entries of a full changeset of %s under half of the transaction limit',
  async (table) => {
    const { phone } = await setUpDevices(buildPointInsert('K1'));
    const fieldNames = Object.keys({ ...phone.getPoint('K1'), ...getTableDefinition(table).fields.shape });
    const entryCount = fieldNames.reduce((count, name) => count + countIndexes(table, name), 0);
    expect(MAX_CHANGESET_CHANGE_COUNT * entryCount * INDEX_ENTRY_BYTES).toBeLessThan(
      MAX_TRANSACTION_BYTES / 2,
    );
  },
);

function measureIndexedBytes(path: string, document: Fields = {}) {
  const collectionName = path.split('/').at(-2)!;
  const entryCount = Object.entries(document).reduce(
    (count, [name, value]) =>
      count + countIndexes(collectionName, name) * (Array.isArray(value) ? value.length : 1),
    0,
  );
  return Buffer.byteLength(JSON.stringify(document)) + entryCount * INDEX_ENTRY_BYTES;
}

/** The server rejects a transaction whose old and new versions, with their index entries, exceed the limit. */
async function setUpLimitedServer(pointCount: number) {
  const pointIds = Array.from({ length: pointCount }, () => randomUUID());
  const devices = await setUpDevices(...pointIds.map((id) => buildPointInsert(id)));
  devices.server.beforeCommit = (writes) => {
    const byteCount = writes.reduce(
      (sum, { path, previous, next }) =>
        sum + measureIndexedBytes(path, previous) + measureIndexedBytes(path, next),
      0,
    );
    if (byteCount > MAX_TRANSACTION_BYTES) throw new Error('Transaction too big');
  };
  return { ...devices, pointIds };
}

it.each([
  [300, 100],
  [1_500, 30],
])(
  'deletes %d features of %d vertices at once, and applies the saves around them',
  async (featureCount, vertexCount) => {
    const { server, phone, colleague, pointIds } = await setUpLimitedServer(vertexCount);
    await phone.syncChanges(
      ...Array.from({ length: featureCount }, (_, index) => buildLineInsert(`L${index}`, pointIds)),
    );
    const visibleCounts = new Set<number>();
    server.beforeTransaction = async () => {
      await colleague.pullChanges();
      visibleCounts.add(colleague.listRecords('features').length);
    };
    await phone.saveChanges(buildPointInsert('Before'));
    await phone.saveChanges(
      ...phone.listRecords('features').map((feature) => buildDelete('features', feature)),
    );
    await phone.syncChanges(buildPointInsert('After'));
    expect([...visibleCounts]).toEqual([featureCount, 0]);
    expect(await server.listDocuments(SECTION_SCOPE, 'points')).toHaveLength(vertexCount + 2);
    expect(await server.listDocuments(SECTION_SCOPE, 'large_saves')).toEqual([]);
    expect(phone.listRefusals().length).toBe(0);
  },
);

it('fits the largest change, which replaces every vertex of a feature, in one transaction', async () => {
  const { server, phone, pointIds } = await setUpLimitedServer(MAX_VERTEX_COUNT);
  await phone.syncChanges(buildLineInsert('Road', pointIds));
  const vertex_ids = pointIds.toReversed();
  await phone.syncChanges(buildUpdate('features', phone.listRecords('features')[0], { vertex_ids }));
  expect(await server.listDocuments(SECTION_SCOPE, 'features')).toMatchObject([{ vertex_ids }]);
  expect(server.permanentFailures).toEqual([]);
});

it('deletes 11 MB of chunks when their refused import is discarded', async () => {
  const { server, phone, tablet, pointIds } = await setUpLimitedServer(1);
  const { chunkIds, changes } = buildChunkInserts(SECTION_SCOPE, 'plan', new Uint8Array(8_500_000));
  const fields = { file_name: 'plan.dxf', imported_at: 0, chunk_ids: chunkIds };
  await tablet.syncChanges(buildDelete('points', tablet.getPoint(pointIds[0])));
  await phone.syncChanges(
    ...changes,
    buildUpdate('points', phone.getPoint(pointIds[0]), { x: 1 }),
    buildInsert('imports', SECTION_SCOPE, fields, 'plan'),
  );
  expect((await server.listDocuments(SECTION_SCOPE, 'chunks')).length).toBeGreaterThan(29);
  await phone.replica.discardRefusals(phone.listRefusals());
  await phone.sendChanges();
  expect((await server.listDocuments(SECTION_SCOPE, 'chunks')).length).toBe(0);
});
