import { type DocumentData, type FirestoreError, getDocs, type Query } from 'firebase/firestore/lite';
import { AppError } from '@/domain/AppError';

/** Firestore Lite has no timeout of its own. A page of records can be 2 MB on a weak link. */
const QUERY_TIMEOUT_MS = 120_000;

/** Runs `query` on the server. A connection failure or a timeout rejects with an AppError. */
export function fetchDocuments(query: Query): Promise<DocumentData[]> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<DocumentData[]>((resolve, reject) => {
    const rejectAsUnreachable = (cause?: unknown): void =>
      reject(new AppError('auth:serverUnreachable', {}, { cause }));
    timer = setTimeout(rejectAsUnreachable, QUERY_TIMEOUT_MS);
    getDocs(query)
      .then(({ docs }) => resolve(docs.map((snapshot) => snapshot.data())))
      // The SDK reports a failed fetch as `unknown`.
      .catch((error: FirestoreError) =>
        error.code === 'unknown' ? rejectAsUnreachable(error) : reject(error),
      );
  }).finally(() => clearTimeout(timer));
}
