import { type DocumentData, onSnapshot, type Query } from 'firebase/firestore';

/**
 * Reports the server's result of `query` on each change and each reconnect, and skips the SDK's cache, which looks
 * empty when offline. Use it for a single document that is often missing, too: the SDK replays the absence of each
 * directly watched document to every listener at every snapshot.
 */
export function watchDocuments(
  query: Query,
  onDocuments: (documents: DocumentData[]) => void,
  onError: (error: Error) => void,
): () => void {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) =>
      snapshot.metadata.fromCache || onDocuments(snapshot.docs.map((document) => document.data())),
    onError,
  );
}
