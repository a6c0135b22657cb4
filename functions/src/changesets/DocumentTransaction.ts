import type { Fields } from '@/types/sync';

export type DocumentFilter = [fieldPath: string, operator: '==' | 'array-contains-any', value: unknown];

/** The part of a Firestore transaction that the changeset logic uses. All reads precede all writes. */
export interface DocumentTransaction {
  /** One value per path, in the same order; undefined for a missing document. */
  getDocuments(paths: string[], fieldMask?: string[]): Promise<(Fields | undefined)[]>;
  /** Like `getDocuments`, and cheaper for documents that are missing and that this transaction then sets. */
  getInsertTargets(paths: string[], fieldMask?: string[]): Promise<(Fields | undefined)[]>;
  queryDocuments(collectionPath: string, filter?: DocumentFilter): Promise<Fields[]>;
  setDocument(path: string, document: object): void;
  deleteDocument(path: string): void;
}

export interface DocumentDatabase {
  runTransaction<Result>(operation: (transaction: DocumentTransaction) => Promise<Result>): Promise<Result>;
  /** Outside a transaction. */
  deleteDocuments(paths: string[]): Promise<unknown>;
  /** Logs `error` if every retry would repeat it, and rethrows it otherwise. */
  reportPermanentFailure(error: unknown, message: string): void;
}
