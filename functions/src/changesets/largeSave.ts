// A large save exceeds Firestore's 10 MiB per transaction. It is validated whole in one transaction, which locks
// the scope, then written one changeset per transaction. The last one publishes the counter and unlocks.
import { AppError } from '@/domain/AppError';
import { getPartId } from '@/domain/records/buildChangeset';
import { getScopePath } from '@/domain/records/scopes';
import { FORMAT_VERSION } from '@/types/directory';
import { type ChangeResult, MAX_LARGE_SAVE_CHANGE_COUNT, type SequenceCounter } from '@/types/sync';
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
import { loadRecords, loadScopeState, type ScopeState } from './loadScopeState';
import { advanceCounter, getCounterPath } from './sequenceCounter';
import { parseChangeset, readChangesets, truncateRemoteVersions, writeResults } from './storedChangeset';

/** A scope whose large save must be finished before the changeset has results. */
export interface LockedScope {
  scopePath: string;
}

/** `roles` and `site` are those of the validation, so that each step decides as the validation did. */
interface Progress extends Pick<ScopeState, 'roles' | 'scope' | 'site'> {
  /** The head, which lists the parts, and then the parts. */
  changesetIds: string[];
  writtenCount: number;
  /** The counter to publish. */
  counter: SequenceCounter;
  /** Stored in the head last, because the device then expects the results of every part. */
  headResults: ChangeResult[];
}

function getChangesetPath(scopePath: string, id: string): string {
  return `${scopePath}/changesets/${id}`;
}

/** No rule lets a client read this document. */
function getProgressPath(scopePath: string): string {
  return `${scopePath}/large_saves/current`;
}

function writeProgress(transaction: DocumentTransaction, scopePath: string, progress: Progress): void {
  transaction.setDocument(getProgressPath(scopePath), { progress: JSON.stringify(progress) });
}

function unlockScope(transaction: DocumentTransaction, scopePath: string, counter: SequenceCounter): void {
  transaction.setDocument(getCounterPath(scopePath), counter);
  transaction.deleteDocument(getProgressPath(scopePath));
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
  let lastRevision = sequenceNumber;
  for (const content of [head, ...parts]) {
    const { results, writes } = resolveSaves(content, state, lastRevision);
    if (results[0].status === 'refused') return { results, obsoletePaths };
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
  writeProgress(transaction, scopePath, {
    roles: {
      ...roles,
      sites: scope.site_id === null ? roles.sites : { [scope.site_id]: roles.sites[scope.site_id] },
    },
    scope,
    site: state.site && { ...state.site, measuredPoints: [] },
    changesetIds: [headId, ...partIds],
    writtenCount: 0,
    counter,
    headResults: [],
  });
  return { scopePath };
}

async function writeChanges(
  transaction: DocumentTransaction,
  scopePath: string,
  content: ChangesetContent,
  { roles, scope, site, counter }: Progress,
): Promise<ChangesetOutcome & Pick<Progress, 'counter'>> {
  const state = { roles, scope, site, records: await loadRecords(transaction, scopePath, content.changes) };
  const { results, writes } = resolveSaves(content, state, counter.sequence_number);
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
 * Writes the next changeset of the scope's large save; with `isAborted`, refuses all that remain instead. Resolves to
 * the paths to delete after the commit, or to undefined if the scope has no large save.
 */
async function runNextStep(
  transaction: DocumentTransaction,
  scopePath: string,
  isAborted: boolean,
): Promise<string[] | undefined> {
  const [document] = await transaction.getDocuments([getProgressPath(scopePath)]);
  if (!document) return undefined;
  const progress: Progress = JSON.parse(document.progress as string);
  const paths = progress.changesetIds.map((id) => getChangesetPath(scopePath, id));
  const index = progress.writtenCount;
  const [changeset] = await readChangesets(transaction, [paths[index]]);
  const content = parseChangeset(changeset);
  if (!changeset || !content) {
    // The refusal of another head that lists the same part deletes it outside a transaction.
    const [head] = await readChangesets(transaction, [paths[0]]);
    if (!head) throw new Error(`Head ${paths[0]} of an accepted large save does not exist`);
    writeResults(transaction, paths[0], head, progress.headResults);
    unlockScope(transaction, scopePath, progress.counter);
    return [];
  }
  const { results, obsoletePaths, counter } = isAborted
    ? { ...refuseSaves(content.changes, new AppError('sync:serverFailure')), counter: progress.counter }
    : await writeChanges(transaction, scopePath, content, progress);

  const headResults = index === 0 ? truncateRemoteVersions(results) : progress.headResults;
  if (index > 0) {
    writeResults(transaction, getChangesetPath(scopePath, content.changes[0].id), changeset, results);
    // The emptied part tells a restarted device not to upload it again.
    writeResults(transaction, paths[index], changeset, []);
  }
  if (index + 1 < paths.length && results[0].status !== 'refused') {
    writeProgress(transaction, scopePath, { ...progress, writtenCount: index + 1, counter, headResults });
  } else {
    writeResults(transaction, paths[0], changeset, headResults);
    unlockScope(transaction, scopePath, counter);
  }
  return obsoletePaths;
}

/**
 * Any invocation that meets the lock calls this, so a crash of the first one blocks nobody. A permanent failure
 * unlocks the scope with the changesets written so far, which are a valid prefix of the save.
 */
export async function finishLargeSave(database: DocumentDatabase, scopePath: string): Promise<void> {
  const runStep = (isAborted: boolean): Promise<string[] | undefined> =>
    database.runTransaction((transaction) => runNextStep(transaction, scopePath, isAborted));
  for (;;) {
    const obsoletePaths = await runStep(false).catch((error: unknown) => {
      database.reportPermanentFailure(error, `A step of the large save in ${scopePath} failed`);
      return runStep(true);
    });
    if (!obsoletePaths) return;
    await database.deleteDocuments(obsoletePaths);
  }
}
