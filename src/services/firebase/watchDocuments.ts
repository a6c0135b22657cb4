import {
  type DocumentData,
  type DocumentReference,
  onSnapshot,
  type Query,
  type QuerySnapshot,
  type DocumentSnapshot,
} from 'firebase/firestore';

/**
 * Reports the server's documents of `source` on each change and each reconnect, and skips the SDK's cache, which looks
 * empty when offline. Pass a query for a single document that is often missing: the SDK replays the absence of each
 * directly watched document to every listener at every snapshot.
 */
export function watchDocuments(
  source: Query | DocumentReference,
  onDocuments: (documents: DocumentData[]) => void,
  onError: (error: Error) => void,
): () => void {
  const handleSnapshot = (snapshot: QuerySnapshot | DocumentSnapshot): void => {
    if (snapshot.metadata.fromCache) return;
    const documents = 'docs' in snapshot ? snapshot.docs : [snapshot];
    onDocuments(documents.flatMap((document) => document.data() ?? []));
  };
  // `onSnapshot` has an overload for each type of `source`, and none for their union.
  return onSnapshot(source as Query, { includeMetadataChanges: true }, handleSnapshot, onError);
}
