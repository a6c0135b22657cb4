import { GrpcStatus } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { type ChangeResult, MAX_CHANGESET_CHANGE_COUNT } from '@/types/sync';
import { firestore } from '../shared/firestore';
import type { ChangesetOutcome } from './applyChanges';
import { processChangeset } from './processChangeset';
import { runDocumentTransaction } from './runDocumentTransaction';

/** A failure that every retry would repeat: data that Firestore rejects, or an exception in this code. */
function isPermanentFailure(error: unknown): boolean {
  const { code } = error as { code?: unknown };
  return code === undefined || code === GrpcStatus.INVALID_ARGUMENT;
}

async function processWithRetries(path: string, failureCount: number): Promise<ChangesetOutcome> {
  try {
    return await runDocumentTransaction((transaction) => processChangeset(transaction, path, failureCount));
  } catch (error) {
    if (!isPermanentFailure(error) || 2 ** failureCount > MAX_CHANGESET_CHANGE_COUNT) throw error;
    logError(`Attempt ${failureCount + 1} to apply changeset ${path} failed`, error);
    return processWithRetries(path, failureCount + 1);
  }
}

/** A change of frame reads every measured point of its site. A crash there would repeat, and block the queue. */
export const CHANGESET_FUNCTION_OPTIONS = { memory: '2GiB', timeoutSeconds: 300 } as const;

/** Writes results even after a permanent failure, which would otherwise block its author's queue. */
export async function commitChangeset(path: string): Promise<ChangeResult[]> {
  const { results, obsoleteChunkPaths } = await processWithRetries(path, 0);
  await Promise.all(obsoleteChunkPaths.map((chunkPath) => firestore.doc(chunkPath).delete()));
  return results;
}
