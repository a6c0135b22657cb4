import { type DocumentData, type FirestoreError, getDocs, type Query } from 'firebase/firestore/lite';
import { AppError } from '@/domain/AppError';
import { applyTimeout } from './applyTimeout';

/** Firestore Lite has no timeout of its own. A page of records can be 2 MB on a weak link. */
const QUERY_TIMEOUT_MS = 120_000;

/** Runs `query` on the server. A connection failure or a timeout rejects with an AppError. */
export async function fetchDocuments(query: Query): Promise<DocumentData[]> {
  try {
    const { docs } = await applyTimeout(getDocs(query), QUERY_TIMEOUT_MS);
    return docs.map((snapshot) => snapshot.data());
  } catch (error) {
    // The SDK reports a failed fetch as `unknown`.
    if ((error as FirestoreError).code !== 'unknown') throw error;
    throw new AppError('auth:serverUnreachable', {}, { cause: error });
  }
}
