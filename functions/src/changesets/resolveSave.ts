import { AppError } from '@/domain/AppError';
import { assertChangeAllowed } from '@/domain/records/changeRules';
import { hasCoordinates, isFrameChange } from '@/domain/records/coordinateSystem';
import { RecordDraft } from '@/domain/records/RecordDraft';
import {
  buildRecord,
  getIdList,
  listDifferentKeys,
  parseFields,
  pickFields,
} from '@/domain/records/recordFields';
import { getScopeRole } from '@/domain/records/roles';
import { getTableDefinition } from '@/domain/records/scopes';
import type { TableName } from '@/types/records/tables';
import type {
  ChangeResult,
  Fields,
  RecordVersion,
  RemoteVersion,
  SentChange,
  SyncedRecord,
} from '@/types/sync';
import { alignFieldsWithSite, assertFrameChangeAllowed } from './coordinateRules';
import { MAX_DOCUMENT_BYTES, measureStoredBytes, replaceUnpairedSurrogates } from './firestoreLimits';
import type { ScopeState } from './loadScopeState';

export interface RecordWrite extends RecordVersion {
  table: TableName;
  previous: SyncedRecord | undefined;
}

export interface Resolution {
  results: ChangeResult[];
  writes: RecordWrite[];
}

export interface TransmissionTimes {
  /** On the device's clock. */
  sentAt: number;
  /** On the server's clock. */
  receivedAt: number;
}

/** The edit time on the server's clock. The device's clock contributes only an interval, so its offset cancels. */
export function computeEditTime(
  { created_at }: SentChange,
  { sentAt, receivedAt }: TransmissionTimes,
): number {
  return Math.max(0, Math.round(receivedAt - Math.max(0, sentAt - created_at)));
}

/** An editor's entry that was made before a manager's assignment arrived leaves that assignment in place. */
function preserveAssignee(change: SentChange, fields: Fields, { roles, scope, records }: ScopeState): Fields {
  if (change.table !== 'progress_cells' || getScopeRole(roles, scope) === 'manager') return fields;
  const current = records.getRecord(change.table, change.record_id);
  const isStale = current !== undefined && current.revision !== change.base_revision;
  return isStale ? { ...fields, assignee_id: current.assignee_id } : fields;
}

function assertChunksExist(
  { record_id }: SentChange,
  chunkIds: string[],
  { roles, records }: ScopeState,
): void {
  for (const chunkId of chunkIds) {
    const chunk = records.getRecord('chunks', chunkId);
    if (chunk?.parent_id !== record_id || chunk.owner_id !== roles.id)
      throw new AppError('sync:chunkMissing');
  }
}

function parseStorableFields({ table, payload }: SentChange): Fields {
  const fields = replaceUnpairedSurrogates(parseFields(table, payload));
  if (measureStoredBytes(fields) > MAX_DOCUMENT_BYTES) throw new AppError('sync:recordTooLarge');
  return fields;
}

/** Returns the fields to store; undefined for a delete. */
function validateChange(change: SentChange, state: ScopeState): Fields | undefined {
  const { roles, scope, records, site } = state;
  const { table, op } = change;
  const current = records.getRecord(table, change.record_id);
  const payload = op === 'delete' ? undefined : preserveAssignee(change, parseStorableFields(change), state);
  const parsedChange = { ...change, payload };
  assertChangeAllowed(roles, scope, parsedChange, current);
  // The undo of a refused import would leave a tombstone, which reveals the records that the import staged.
  const isUndo = table === 'imports' && op === 'delete';
  if ((op === 'update' || isUndo) && !current) throw new AppError('sync:recordDeleted');
  if (site && isFrameChange(parsedChange, current)) assertFrameChangeAllowed(parsedChange, roles.id, site);
  const currentChunkIds = getIdList(current, 'chunk_ids');
  const addedChunkIds = getIdList(payload, 'chunk_ids').filter((id) => !currentChunkIds.includes(id));
  assertChunksExist(change, addedChunkIds, state);
  return payload && site && hasCoordinates(change) ? alignFieldsWithSite(change, payload, site) : payload;
}

/** The stored version, if the author had not seen it and it differs from `fields`. */
function findConflict(
  change: SentChange,
  fields: Fields | undefined,
  current: SyncedRecord | undefined,
): RemoteVersion | undefined {
  if (!current || getTableDefinition(change.table).isImmutable) return undefined;
  if (current.revision === change.base_revision || current.change_id === change.base_change_id)
    return undefined;
  const currentFields = pickFields(change.table, current);
  if (fields && listDifferentKeys(fields, currentFields).length === 0) return undefined;
  const { revision, updated_by, updated_at } = current;
  return { fields: currentFields, revision, updated_by, updated_at };
}

/** `editTime` is wrong after some clock adjustments, so it decides only if the order is not known otherwise. */
function isEarlierEdit(change: SentChange, editTime: number, current: SyncedRecord): boolean {
  const isSameQueue = change.queue_id !== undefined && change.queue_id === current.queue_id;
  const wasPulled = current.revision <= (change.pulled_revision ?? 0);
  return !isSameQueue && !wasPulled && editTime < current.updated_at;
}

/** Decides the changes of one save without modifying `state`. Throws an AppError that refuses all of them. */
export function resolveSave(
  changes: SentChange[],
  state: ScopeState,
  editTime: number,
  lastRevision: number,
): Resolution {
  const records = new RecordDraft(state.records);
  const draftState = { ...state, records };
  const { results, writes }: Resolution = { results: [], writes: [] };
  for (const change of changes) {
    const { id: change_id, table, record_id } = change;
    const fields = validateChange(change, draftState);
    const previous = records.getRecord(table, record_id);
    const remote = findConflict(change, fields, previous);
    if (previous && remote && isEarlierEdit(change, editTime, previous)) {
      results.push({ status: 'superseded', change_id, remote });
      continue;
    }
    const version = {
      revision: lastRevision + writes.length + 1,
      updated_at: Math.max(editTime, previous?.updated_at ?? 0),
    };
    const record = buildRecord(state.roles, state.scope, change, { ...version, fields });
    records.setRecord(table, record_id, record);
    writes.push({ table, id: record_id, revision: version.revision, record, previous });
    const isAltered = fields !== undefined && listDifferentKeys(fields, change.payload ?? {}).length > 0;
    results.push({
      status: 'applied',
      change_id,
      ...version,
      fields: isAltered ? fields : undefined,
      remote,
    });
  }
  records.assertVerticesExist();
  return { results, writes };
}
