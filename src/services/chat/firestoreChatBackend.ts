import {
  collection,
  doc,
  documentId,
  type DocumentReference,
  type DocumentSnapshot,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QuerySnapshot,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { getScopePath, getSiteScope } from '@/domain/records/scopes';
import { FORMAT_VERSION, type MemberRoles } from '@/types/directory';
import type { Message } from '@/types/message';
import { createDocumentOnce } from '../firebase/createDocumentOnce';
import type { FirebaseConnection } from '../firebase/firebaseConnection';
import type { ChatBackend } from './ChatBackend';

/** Snapshots from the SDK's cache look empty when offline, so the listeners wait for those of the server. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function readMessages({ docs }: QuerySnapshot): Message[] {
  return docs
    .map((snapshot) => ({ ...snapshot.data(), created_at: snapshot.get('created_at').toMillis() }) as Message)
    .reverse();
}

function readLastReadAt(snapshot: DocumentSnapshot): number {
  return snapshot.get('last_read_at')?.toMillis() ?? 0;
}

function watchNumber(
  reference: DocumentReference,
  readValue: (snapshot: DocumentSnapshot) => number,
): ChatBackend['watchReadMark'] {
  return (onValue, onError) =>
    onSnapshot(
      reference,
      LISTEN_OPTIONS,
      (snapshot) => snapshot.metadata.fromCache || onValue(readValue(snapshot)),
      onError,
    );
}

export function createFirestoreChatBackend(
  { firestore, auth }: FirebaseConnection,
  { id: memberId, org_id }: Pick<MemberRoles, 'id' | 'org_id'>,
  siteId: string,
): ChatBackend {
  const sitePath = getScopePath(org_id, getSiteScope(siteId));
  const messages = collection(firestore, sitePath, 'messages');
  const latestFirst = query(messages, orderBy('created_at', 'desc'), orderBy(documentId(), 'desc'));
  const readMark = doc(firestore, sitePath, 'read_marks', memberId);

  return {
    async sendMessage(message) {
      const data = { ...message, created_at: serverTimestamp() };
      const previous = await createDocumentOnce(auth, memberId, doc(messages, message.id), data);
      return previous === 'denied' ? 'refused' : 'sent';
    },
    async fetchMessages(count, cursor) {
      const start = cursor ? [startAfter(Timestamp.fromMillis(cursor.created_at), cursor.id)] : [];
      return readMessages(await getDocsFromServer(query(latestFirst, ...start, limit(count))));
    },
    watchMessages: (count, afterTime) => (onMessages, onError) =>
      onSnapshot(
        query(latestFirst, where('created_at', '>', Timestamp.fromMillis(afterTime)), limit(count)),
        LISTEN_OPTIONS,
        (snapshot) => snapshot.metadata.fromCache || onMessages(readMessages(snapshot)),
        onError,
      ),
    watchReadMark: watchNumber(readMark, readLastReadAt),
    watchMentionCount: watchNumber(
      doc(firestore, sitePath, 'badges', memberId),
      (snapshot) => snapshot.get('mention_count') ?? 0,
    ),
    advanceReadMark: (lastReadAt) =>
      runTransaction(firestore, async (transaction) => {
        if (readLastReadAt(await transaction.get(readMark)) >= lastReadAt) return;
        transaction.set(readMark, {
          member_id: memberId,
          org_id,
          site_id: siteId,
          last_read_at: Timestamp.fromMillis(lastReadAt),
          format_version: FORMAT_VERSION,
        });
      }),
  };
}
