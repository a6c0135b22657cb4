import { GrpcStatus } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { AppError } from '@/domain/AppError';
import type { ChangeResult } from '@/types/sync';
import { firestore } from '../shared/firestore';
import { processChangeset } from './processChangeset';
import { runDocumentTransaction } from './runDocumentTransaction';

/** A failure that every retry would repeat: data that Firestore rejects, or an exception in this code. */
function isPermanentFailure(error: unknown): boolean {
  const { code } = error as { code?: unknown };
  return code === undefined || code === GrpcStatus.INVALID_ARGUMENT;
}

/** Writes results even after a permanent failure, which would otherwise block its author's queue. */
export async function commitChangeset(path: string): Promise<ChangeResult[]> {
  const { results, obsoleteChunkPaths } = await runDocumentTransaction((transaction) =>
    processChangeset(transaction, path),
  ).catch((error: unknown) => {
    if (!isPermanentFailure(error)) throw error;
    logError(`Changeset ${path} cannot be applied`, error);
    const refusal = new AppError('sync:serverFailure');
    return runDocumentTransaction((transaction) => processChangeset(transaction, path, refusal));
  });
  await Promise.all(obsoleteChunkPaths.map((chunkPath) => firestore.doc(chunkPath).delete()));
  return results;
}
