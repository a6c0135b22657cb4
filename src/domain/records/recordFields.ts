import { FORMAT_VERSION } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import { type Fields, type SentChange, SERVER_OWNER_ID, type SyncedRecord } from '@/types/sync';
import { AppError } from '../AppError';
import { getTableDefinition } from './scopes';

export interface Author {
  id: string;
  org_id: string;
}

/** Validates `fields`, and drops the keys that the table does not define. */
export function parseFields(table: TableName, fields: unknown): Fields {
  const result = getTableDefinition(table).fields.safeParse(fields);
  if (result.success) return result.data;
  const field = [table, ...result.error.issues[0].path].join('.').slice(0, 100);
  throw new AppError('sync:invalidRecord', { field }, { cause: result.error });
}

/** The record without its envelope. */
export function pickFields(table: TableName, record: Fields): Fields {
  const { shape } = getTableDefinition(table).fields;
  return Object.fromEntries(Object.entries(record).filter(([key]) => key in shape));
}

export function getRecordName(fields: Fields | undefined): string {
  return String(fields?.name || fields?.title || fields?.file_name || '');
}

export function getIdList(fields: Fields | undefined, key: 'vertex_ids' | 'chunk_ids'): string[] {
  return (fields?.[key] as string[] | undefined) ?? [];
}

function areValuesEqual(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || !left || !right) return left === right;
  return listDifferentKeys(left as Fields, right as Fields).length === 0;
}

/** Compares deeply. An undefined value equals an absent one. */
export function listDifferentKeys(left: Fields, right: Fields): string[] {
  return Object.keys({ ...left, ...right }).filter((key) => !areValuesEqual(left[key], right[key]));
}

/** The record that `change` leaves; undefined for a delete. The server and the device both build it here. */
export function buildRecord(
  author: Author,
  scope: RecordScope,
  change: SentChange,
  {
    revision,
    updated_at,
    fields = change.payload,
  }: { revision: number; updated_at: number; fields?: Fields },
): SyncedRecord | undefined {
  if (change.op === 'delete') return undefined;
  // In V8, a literal that adds many properties after a spread is several times slower.
  return Object.assign({}, fields, {
    id: change.record_id,
    org_id: author.org_id,
    site_id: scope.site_id,
    section_id: scope.section_id,
    owner_id: getTableDefinition(change.table).isServerOwned ? SERVER_OWNER_ID : author.id,
    updated_by: author.id,
    updated_at,
    revision,
    change_id: change.id,
    queue_id: change.queue_id,
    format_version: FORMAT_VERSION,
  });
}

/** An upper bound of the UTF-8 size of `value` as JSON, exact for ASCII and Japanese text. */
export function measureJsonBytes(value: unknown): number {
  const json = JSON.stringify(value);
  return json.length + 2 * json.replace(/[ -~]+/g, '').length;
}
