// The emulator enforces neither indexes nor the size of a transaction, which includes its index entries.
import { expect, it } from 'vitest';
import { getTableDefinition } from '@/domain/records/scopes';
import { TABLE_NAMES } from '@/types/records/tables';
import { MAX_CHANGESET_CHANGE_COUNT } from '@/types/sync';
import { fieldOverrides } from '../../../firestore.indexes.json';
import { buildPointInsert } from '../../support/sync/fixtures';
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
