import { firestore } from '../shared/firestore';
import type { DocumentTransaction } from './DocumentTransaction';

export function runDocumentTransaction<Result>(
  operation: (transaction: DocumentTransaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction((transaction) =>
    operation({
      async getDocuments(paths, fieldMask) {
        if (paths.length === 0) return [];
        const references = paths.map((path) => firestore.doc(path));
        const snapshots = await transaction.getAll(...references, { fieldMask });
        return snapshots.map((snapshot) => snapshot.data());
      },
      async queryDocuments(collectionPath, filter) {
        const collection = firestore.collection(collectionPath);
        const { docs } = await transaction.get(filter ? collection.where(...filter) : collection);
        return docs.map((snapshot) => snapshot.data());
      },
      setDocument: (path, document) => void transaction.set(firestore.doc(path), document),
      deleteDocument: (path) => void transaction.delete(firestore.doc(path)),
    }),
  );
}
