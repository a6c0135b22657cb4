// A large save exceeds Firestore's 10 MiB per transaction. It is validated whole in one transaction, which locks
// the scope, then written in several transactions. The last one publishes the counter and unlocks.
import { AppError } from '@/domain/AppError';
import { getPartId } from '@/domain/records/buildChangeset';
import { measureJsonBytes } from '@/domain/records/recordFields';
import { groupBySave } from '@/domain/records/saveOrder';
import { getScopePath } from '@/domain/records/scopes';
import { FORMAT_VERSION } from '@/types/directory';
import { MAX_CHANGESET_CHANGE_COUNT, MAX_LARGE_SAVE_CHANGE_COUNT, type SequenceCounter } from '@/types/sync';
import {
  type ChangesetContent,
  type ChangesetOutcome,
  listObsoleteChunkPaths,
  readRolesAndCounter,
  refuseSaves,
  resolveSaves,
  writeRecords,
} from './applyChanges';
import type { DocumentDatabase, DocumentTransaction } from './DocumentTransaction';
import { MAX_DOCUMENT_BYTES } from './firestoreLimits';
import { type Progress, readState, unlockScope, writeState } from './largeSaveState';
import { loadRecords, loadScopeState } from './loadScopeState';
import { computeEditTime } from './resolveSave';
import { advanceCounter, getCounterPath } from './sequenceCounter';
import { parseChangeset, readChangesets, truncateRemoteVersions, writeResults } from './storedChangeset';

/** A scope whose large save must be finished before the changeset has results. */
export interface LockedScope {
  scopePath: string;
}

function getChangesetPath(scopePath: string, id: string): string {
  return `${scopePath}/changesets/${id}`;
}

/** Those of `partIds` that the author of `head` uploaded, and whose results would overwrite no changeset. */
async function readParts(
  transaction: DocumentTransaction,
  { author, scope }: ChangesetContent,
  partIds: string[],
): Promise<ChangesetContent[]> {
  const getPath = (id: string): string => getChangesetPath(getScopePath(author.org_id, scope), id);
  const parts = (await readChangesets(transaction, [...new Set(partIds)].map(getPath)))
    .map(parseChangeset)
    .flatMap((part, index) =>
      part?.author.id === author.id && getPartId(part.changes) === partIds[index] ? part : [],
    );
  const existing = await readChangesets(
    transaction,
    parts.map(({ changes }) => getPath(changes[0].id)),
  );
  return parts.filter((_, index) => !existing[index]);
}

/** Refuses the save of `head` and `partIds` whole, or accepts it and locks its scope. Writes no record. */
export async function beginLargeSave(
  transaction: DocumentTransaction,
  head: ChangesetContent,
  headId: string,
  partIds: string[],
): Promise<ChangesetOutcome | LockedScope> {
  const { author, scope, receivedAt } = head;
  const scopePath = getScopePath(author.org_id, scope);
  const { roles, counter: storedCounter } = await readRolesAndCounter(transaction, head);
  const parts = await readParts(transaction, head, partIds);
  const obsoletePaths = parts.map((part) => getChangesetPath(scopePath, getPartId(part.changes)));
  const changes = [head, ...parts].flatMap((content) => content.changes);
  const isWellFormed =
    parts.length === partIds.length &&
    changes.length <= MAX_LARGE_SAVE_CHANGE_COUNT &&
    changes.every(({ save_id }) => save_id === changes[0].save_id);
  if (!roles || !isWellFormed) {
    const error = new AppError(roles ? 'sync:serverFailure' : 'sync:roleRequired');
    return { ...refuseSaves(head.changes, error), obsoletePaths };
  }

  const state = await loadScopeState(transaction, roles, scope, changes);
  const sequenceNumber = storedCounter?.sequence_number ?? 0;
  const editTime = computeEditTime(changes[0], head);
  let lastRevision = sequenceNumber;
  for (const content of [head, ...parts]) {
    const { results, writes } = resolveSaves({ ...content, editTime }, state, lastRevision);
    if (results[0].status === 'refused') return { results, obsoletePaths };
    if (measureJsonBytes(truncateRemoteVersions(results)) > MAX_DOCUMENT_BYTES) {
      return { ...refuseSaves(head.changes, new AppError('sync:recordTooLarge')), obsoletePaths };
    }
    lastRevision += writes.length;
  }

  const counter: SequenceCounter = {
    format_version: FORMAT_VERSION,
    sequence_number: 0,
    table_revisions: {},
    created_at: receivedAt,
    updated_at: receivedAt,
    ...storedCounter,
  };
  // A save whose changes are all superseded takes no revision, and the next large save would repeat the value.
  if (lastRevision > sequenceNumber) counter.large_save_revision = sequenceNumber + 1;
  transaction.setDocument(getCounterPath(scopePath), { ...counter, is_locked: true });
  const progress: Progress = {
    roles: {
      ...roles,
      sites: scope.site_id === null ? roles.sites : { [scope.site_id]: roles.sites[scope.site_id] },
    },
    scope,
    site: state.site && { ...state.site, measuredPoints: [] },
    editTime,
    changesetIds: [headId, ...partIds],
    writtenCount: 0,
    counter,
  };
  writeState(transaction, scopePath, { progress });
  return { scopePath };
}

async function writeChanges(
  transaction: DocumentTransaction,
  scopePath: string,
  content: ChangesetContent,
  { roles, scope, site, editTime, counter }: Progress,
): Promise<ChangesetOutcome & Pick<Progress, 'counter'>> {
  const state = { roles, scope, site, records: await loadRecords(transaction, scopePath, content.changes) };
  const { results, writes } = resolveSaves({ ...content, editTime }, state, counter.sequence_number);
  writeRecords(transaction, scopePath, writes);
  return {
    results,
    obsoletePaths: listObsoleteChunkPaths(scopePath, writes, state),
    counter:
      writes.length > 0
        ? advanceCounter(counter, writes, Math.max(counter.updated_at, content.receivedAt))
        : counter,
  };
}

/**
 * Writes up to `maxChangeCount` changes of the next changeset of the scope's large save; with 0, refuses all that
 * remain instead. Resolves to the paths to delete after the commit, or to undefined if the scope has no large save.
 */
async function runNextStep(
  transaction: DocumentTransaction,
  scopePath: string,
  maxChangeCount: number,
): Promise<string[] | undefined> {
  const { progress, head_results = [], part_results = [] } = await readState(transaction, scopePath);
  if (!progress) return undefined;
  const paths = progress.changesetIds.map((id) => getChangesetPath(scopePath, id));
  const index = progress.writtenCount;
  const [changeset] = await readChangesets(transaction, [paths[index]]);
  const content = parseChangeset(changeset);
  if (!changeset || !content) {
    // The refusal of another head that lists the same part deletes it outside a transaction.
    const [head] = await readChangesets(transaction, [paths[0]]);
    if (!head) throw new Error(`Head ${paths[0]} of an accepted large save does not exist`);
    writeResults(transaction, paths[0], head, head_results);
    unlockScope(transaction, scopePath, progress.counter);
    return [];
  }
  // A head without parts can also hold later saves, which the device sends again.
  const [save] = groupBySave(content.changes);
  const previousResults = index === 0 ? head_results : part_results;
  const remainder = save.slice(previousResults.length);
  const {
    results: addedResults,
    obsoletePaths,
    counter,
  } = maxChangeCount === 0
    ? { ...refuseSaves(remainder, new AppError('sync:serverFailure')), counter: progress.counter }
    : await writeChanges(
        transaction,
        scopePath,
        { ...content, changes: remainder.slice(0, maxChangeCount) },
        progress,
      );

  const results = truncateRemoteVersions([...previousResults, ...addedResults]);
  const isRefused = addedResults[0].status === 'refused';
  const writtenCount = isRefused || results.length === save.length ? index + 1 : index;
  const isPartWritten = index > 0 && writtenCount > index;
  if (isPartWritten) {
    writeResults(transaction, getChangesetPath(scopePath, save[0].id), changeset, results);
    // The emptied part tells a restarted device not to upload it again.
    writeResults(transaction, paths[index], changeset, []);
  }
  if (isRefused || writtenCount === paths.length) {
    writeResults(transaction, paths[0], changeset, index === 0 ? results : head_results);
    unlockScope(transaction, scopePath, counter);
  } else {
    writeState(transaction, scopePath, {
      progress: { ...progress, writtenCount, counter },
      [index === 0 ? 'head_results' : 'part_results']: isPartWritten ? [] : results,
    });
  }
  return obsoletePaths;
}

/**
 * Any invocation that meets the lock calls this, so a crash of the first one blocks nobody. A rejected transaction is
 * repeated with half of the changes. A validated change fits a transaction, so only a defect makes it fail alone. That
 * unlocks the scope with the changes written so far, which are a valid prefix of the save.
 */
export async function finishLargeSave(database: DocumentDatabase, scopePath: string): Promise<void> {
  let maxChangeCount = MAX_CHANGESET_CHANGE_COUNT;
  for (;;) {
    try {
      const obsoletePaths = await database.runTransaction((transaction) =>
        runNextStep(transaction, scopePath, maxChangeCount),
      );
      if (!obsoletePaths) return;
      maxChangeCount = Math.min(2 * maxChangeCount + 1, MAX_CHANGESET_CHANGE_COUNT);
      await database.deleteDocuments(obsoletePaths);
    } catch (error) {
      if (maxChangeCount === 0) throw error;
      database.reportPermanentFailure(
        error,
        `A step of the large save in ${scopePath} failed with maxChangeCount ${maxChangeCount}`,
      );
      maxChangeCount = Math.floor(maxChangeCount / 2);
    }
  }
}
