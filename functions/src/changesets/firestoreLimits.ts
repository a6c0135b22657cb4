// https://firebase.google.com/docs/firestore/quotas and https://firebase.google.com/docs/firestore/storage-size
// The schemas keep a record within the limits on nesting and on index entries.
import { getIdList } from '@/domain/records/recordFields';
import { MAX_CHUNK_TEXT_LENGTH } from '@/types/records/chunk';
import type { TableName } from '@/types/records/tables';
import type { Fields } from '@/types/sync';

/** The rest of 1 MiB is for the document's name and envelope. */
export const MAX_DOCUMENT_BYTES = 1_000_000;
/** The rest of 10 MiB is for the new versions and their index entries, which the size of a changeset bounds. */
export const MAX_REMOVED_BYTES = 4 * 1024 * 1024;
const INDEX_ENTRY_BYTES = 450;
const POINT_INDEX_COUNT = 3;
const NUMBER_BYTES = 8;

/** An upper bound. A list of small integers takes four times the size of its JSON. */
export function measureStoredBytes(value: unknown): number {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (typeof value !== 'object' || value === null) return NUMBER_BYTES;
  const items: unknown[] = Array.isArray(value) ? value : [...Object.keys(value), ...Object.values(value)];
  return items.reduce((byteCount: number, item) => byteCount + measureStoredBytes(item), 0);
}

/** A transaction's size includes each version that it replaces or deletes, with that version's index entries. */
export function estimateRemovedBytes(table: TableName, record: Fields | undefined): number {
  if (!record) return 0;
  // A chunk is read without its data.
  if (table === 'chunks') return MAX_CHUNK_TEXT_LENGTH;
  const indexEntryCount = POINT_INDEX_COUNT + getIdList(record, 'vertex_ids').length;
  return measureStoredBytes(record) + indexEntryCount * INDEX_ENTRY_BYTES;
}

/**
 * Replaces each unpaired surrogate with U+FFFD. The SDK would send it as invalid UTF-8, which Firestore rejects with
 * the status of a transient failure.
 */
export function replaceUnpairedSurrogates<Value>(value: Value): Value {
  if (typeof value === 'string') return value.toWellFormed() as Value;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(replaceUnpairedSurrogates) as Value;
  const entries = Object.entries(value).map(([key, item]) => [key, replaceUnpairedSurrogates(item)]);
  return Object.fromEntries(entries);
}
