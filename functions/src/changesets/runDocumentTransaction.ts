import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { firestore } from '../shared/firestore';
import type { DocumentTransaction } from './DocumentTransaction';

type Operation<Result> = (transaction: DocumentTransaction) => Promise<Result>;

class UnverifiedReadError extends Error {}

function adaptTransaction(transaction: Transaction): DocumentTransaction {
  const getDocuments: DocumentTransaction['getDocuments'] = async (paths, fieldMask) => {
    if (paths.length === 0) return [];
    const references = paths.map((path) => firestore.doc(path));
    const snapshots = await transaction.getAll(...references, { fieldMask });
    return snapshots.map((snapshot) => snapshot.data());
  };
  return {
    getDocuments,
    getInsertTargets: getDocuments,
    async queryDocuments(collectionPath, filter) {
      const collection = firestore.collection(collectionPath);
      const { docs } = await transaction.get(filter ? collection.where(...filter) : collection);
      return docs.map((snapshot) => snapshot.data());
    },
    setDocument: (path, document) => void transaction.set(firestore.doc(path), document),
    deleteDocument: (path) => void transaction.delete(firestore.doc(path)),
  };
}

/** Reports insert targets as missing without a read, and commits only if a `create` verifies each of them. */
function runOptimistically<Result>(operation: Operation<Result>): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    const unverifiedPaths = new Set<string>();
    const result = await operation({
      ...adaptTransaction(transaction),
      getInsertTargets: async (paths) => paths.map((path) => void unverifiedPaths.add(path)),
      setDocument(path, document) {
        if (unverifiedPaths.delete(path)) transaction.create(firestore.doc(path), document);
        else transaction.set(firestore.doc(path), document);
      },
    });
    if (unverifiedPaths.size > 0)
      throw new UnverifiedReadError(`${unverifiedPaths.size} insert targets were not created`);
    return result;
  });
}

export async function runDocumentTransaction<Result>(operation: Operation<Result>): Promise<Result> {
  try {
    return await runOptimistically(operation);
  } catch (error) {
    const targetExists = (error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS;
    if (!targetExists && !(error instanceof UnverifiedReadError)) throw error;
    return firestore.runTransaction((transaction) => operation(adaptTransaction(transaction)));
  }
}
