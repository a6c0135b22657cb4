import { AppError } from '@/domain/AppError';
import { isPartId } from '@/domain/records/buildChangeset';
import { groupBySave } from '@/domain/records/saveOrder';
import { buildRefusal } from '@/domain/records/settleResults';
import { FORMAT_VERSION } from '@/types/directory';
import { type ChangeResult, MAX_CHANGESET_CHANGE_COUNT } from '@/types/sync';
import {
  applyChanges,
  type ChangesetOutcome,
  readRolesAndCounter,
  refuseSaves,
  TransactionSizeError,
} from './applyChanges';
import type { DocumentDatabase, DocumentTransaction } from './DocumentTransaction';
import { beginLargeSave, finishLargeSave, type LockedScope } from './largeSave';
import { ScopeLockedError } from './sequenceCounter';
import { parseChangeset, readChangesets, type StoredChangeset, writeResults } from './storedChangeset';

async function decideChangeset(
  transaction: DocumentTransaction,
  changesetId: string,
  changeset: StoredChangeset,
  failureCount: number,
): Promise<ChangesetOutcome | LockedScope> {
  const content = parseChangeset(changeset);
  if (!content) {
    const error =
      changeset.format_version === FORMAT_VERSION
        ? new AppError('sync:invalidRecord', { field: 'payload' })
        : new AppError('sync:updateRequired');
    return { results: [buildRefusal({ id: changesetId }, error)], obsoletePaths: [] };
  }
  const saves = groupBySave(content.changes);
  const saveCount = Math.floor(saves.length / 2 ** failureCount);
  if (saveCount === 0) {
    // Throws if the scope is locked: a concurrent invocation may have accepted this changeset as a large save.
    await readRolesAndCounter(transaction, content);
    return refuseSaves(saves[0], new AppError('sync:serverFailure'));
  }
  const partIds = content.changes[0].part_ids;
  if (partIds) return beginLargeSave(transaction, content, changesetId, partIds);
  const attempt = { ...content, changes: saves.slice(0, saveCount).flat() };
  return applyChanges(transaction, attempt).catch((error: unknown) => {
    if (!(error instanceof TransactionSizeError) || saveCount > 1) throw error;
    return beginLargeSave(transaction, attempt, changesetId, []);
  });
}

async function attemptChangeset(
  transaction: DocumentTransaction,
  path: string,
  failureCount: number,
): Promise<ChangesetOutcome | LockedScope> {
  const [changeset] = await readChangesets(transaction, [path]);
  if (!changeset || changeset.results !== undefined) {
    return { results: JSON.parse(changeset?.results ?? '[]'), obsoletePaths: [] };
  }
  const changesetId = path.slice(path.lastIndexOf('/') + 1);
  const outcome = await decideChangeset(transaction, changesetId, changeset, failureCount);
  if ('scopePath' in outcome) return outcome;
  return { ...outcome, results: writeResults(transaction, path, changeset, outcome.results) };
}

/**
 * Replaces the payload of the changeset at `path` with its results. Idempotent: a changeset that has results is
 * left as it is. Each of `failureCount` permanent failures halves the saves that are attempted, until the first one
 * is refused. The device sends the saves without a result again, so only a save that fails alone is refused.
 */
export async function processChangeset(
  database: DocumentDatabase,
  path: string,
  failureCount: number = 0,
): Promise<ChangeResult[]> {
  if (isPartId(path)) return [];
  const outcome = await database
    .runTransaction((transaction) => attemptChangeset(transaction, path, failureCount))
    .catch((error: unknown): LockedScope | void => {
      if (error instanceof ScopeLockedError) return error;
      if (2 ** failureCount > MAX_CHANGESET_CHANGE_COUNT) throw error;
      database.reportPermanentFailure(error, `Attempt ${failureCount + 1} to apply changeset ${path} failed`);
    });
  if (!outcome) return processChangeset(database, path, failureCount + 1);
  if ('scopePath' in outcome) {
    await finishLargeSave(database, outcome.scopePath);
    return processChangeset(database, path, failureCount);
  }
  await database.deleteDocuments(outcome.obsoletePaths);
  return outcome.results;
}
