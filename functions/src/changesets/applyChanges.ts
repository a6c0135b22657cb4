import { AppError } from '@/domain/AppError';
import { type Author, getIdList } from '@/domain/records/recordFields';
import { groupBySave } from '@/domain/records/saveOrder';
import { getScopePath } from '@/domain/records/scopes';
import { buildRefusal } from '@/domain/records/settleResults';
import { FORMAT_VERSION, type MemberRoles } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { ChangeResult, Fields, SentChange, SequenceCounter } from '@/types/sync';
import { getCancellationsPath, listCancelledIds } from './cancellations';
import type { DocumentTransaction } from './DocumentTransaction';
import { estimateRemovedBytes, MAX_REMOVED_BYTES } from './firestoreLimits';
import { loadScopeState, type ScopeState } from './loadScopeState';
import {
  computeEditTime,
  type RecordWrite,
  type Resolution,
  resolveSave,
  type TransmissionTimes,
} from './resolveSave';
import { advanceCounter, assertScopeUnlocked, getCounterPath } from './sequenceCounter';

export interface ChangesetContent extends TransmissionTimes {
  author: Author;
  scope: RecordScope;
  changes: SentChange[];
  /** Of a large save, whose changesets would each compute another one. */
  editTime?: number;
}

export interface ChangesetOutcome {
  results: ChangeResult[];
  /** To delete after the commit: their size would count towards the transaction's 10 MiB limit. */
  obsoletePaths: string[];
}

/** Thrown before the first write. */
export class TransactionSizeError extends Error {}

export function refuseSaves(changes: SentChange[], error: AppError): ChangesetOutcome {
  return {
    results: groupBySave(changes).map(([change]) => buildRefusal(change, error)),
    obsoletePaths: [],
  };
}

/** Decides each save, and applies the accepted ones to `state`. */
export function resolveSaves(content: ChangesetContent, state: ScopeState, lastRevision: number): Resolution {
  const { results, writes }: Resolution = { results: [], writes: [] };
  for (const save of groupBySave(content.changes)) {
    try {
      const editTime = content.editTime ?? computeEditTime(save[0], content);
      const resolution = resolveSave(save, state, editTime, lastRevision + writes.length);
      resolution.writes.forEach(({ table, id, record }) => state.records.setRecord(table, id, record));
      results.push(...resolution.results);
      writes.push(...resolution.writes);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      results.push(buildRefusal(save[0], error));
    }
  }
  return { results, writes };
}

export function writeRecords(
  transaction: DocumentTransaction,
  scopePath: string,
  writes: RecordWrite[],
): void {
  const lastWrites = new Map(writes.map((write) => [`${scopePath}/${write.table}/${write.id}`, write]));
  for (const [path, { table, id, revision, record }] of lastWrites) {
    if (record) {
      transaction.setDocument(path, record);
      continue;
    }
    transaction.deleteDocument(path);
    const tombstone = { id, table, revision, format_version: FORMAT_VERSION };
    transaction.setDocument(`${scopePath}/tombstones/${table}_${id}`, tombstone);
  }
}

export function listObsoleteChunkPaths(
  scopePath: string,
  writes: RecordWrite[],
  { records }: ScopeState,
): string[] {
  return writes.flatMap(({ table, id, previous }) => {
    const retainedIds = getIdList(records.getRecord(table, id), 'chunk_ids');
    return getIdList(previous, 'chunk_ids')
      .filter((chunkId) => !retainedIds.includes(chunkId))
      .map((chunkId) => `${scopePath}/chunks/${chunkId}`);
  });
}

/** `roles` is undefined if the author is no member of the organization, or cancelled the changeset. Throws if locked. */
export async function readRolesAndCounter(
  transaction: DocumentTransaction,
  { author, scope, changes }: ChangesetContent,
): Promise<{ roles?: MemberRoles; counter?: SequenceCounter }> {
  const scopePath = getScopePath(author.org_id, scope);
  const [roles, counter, cancellations] = (await transaction.getDocuments([
    `member_roles/${author.id}`,
    getCounterPath(scopePath),
    getCancellationsPath(author.id),
  ])) as [MemberRoles?, SequenceCounter?, Fields?];
  assertScopeUnlocked(scopePath, counter);
  const isAllowed =
    roles?.org_id === author.org_id && !listCancelledIds(cancellations).includes(changes[0].id);
  return { roles: isAllowed ? roles : undefined, counter };
}

/** Validates and writes the changes of one scope, under the roles that their author holds now. */
export async function applyChanges(
  transaction: DocumentTransaction,
  content: ChangesetContent,
): Promise<ChangesetOutcome> {
  const { author, scope, changes, receivedAt } = content;
  const scopePath = getScopePath(author.org_id, scope);
  const { roles, counter } = await readRolesAndCounter(transaction, content);
  if (!roles) return refuseSaves(changes, new AppError('sync:roleRequired'));
  const state = await loadScopeState(transaction, roles, scope, changes);
  const { results, writes } = resolveSaves(content, state, counter?.sequence_number ?? 0);
  const removedBytes = writes.reduce(
    (sum, { table, previous }) => sum + estimateRemovedBytes(table, previous),
    0,
  );
  if (removedBytes > MAX_REMOVED_BYTES) {
    throw new TransactionSizeError(`removedBytes ${removedBytes} exceeds ${MAX_REMOVED_BYTES}`);
  }
  writeRecords(transaction, scopePath, writes);
  if (writes.length > 0) {
    transaction.setDocument(getCounterPath(scopePath), advanceCounter(counter, writes, receivedAt));
  }
  return { results, obsoletePaths: listObsoleteChunkPaths(scopePath, writes, state) };
}
