import { GrpcStatus } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { ChangeResult } from '@/types/sync';
import { firestore } from '../shared/firestore';
import type { DocumentDatabase } from './DocumentTransaction';
import { processChangeset } from './processChangeset';
import { runDocumentTransaction } from './runDocumentTransaction';

/** A change of frame reads every measured point of its site. A crash there would repeat, and block the queue. */
export const CHANGESET_FUNCTION_OPTIONS = { memory: '2GiB', timeoutSeconds: 300 } as const;

const database: DocumentDatabase = {
  runTransaction: runDocumentTransaction,
  deleteDocuments: (paths) => Promise.all(paths.map((path) => firestore.doc(path).delete())),
  reportPermanentFailure(error, message) {
    // Permanent: an exception in this code, which has no status, or data that Firestore rejects.
    const { code } = error as { code?: unknown };
    if (code !== undefined && code !== GrpcStatus.INVALID_ARGUMENT) throw error;
    logError(message, error);
  },
};

export function commitChangeset(path: string): Promise<ChangeResult[]> {
  return processChangeset(database, path);
}
