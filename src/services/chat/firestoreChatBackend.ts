import {
  collection,
  doc,
  type DocumentData,
  documentId,
  limit,
  orderBy,
  type Query,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getScopePath, getSiteScope } from '@/domain/records/scopes';
import { FORMAT_VERSION, type MemberRoles } from '@/types/directory';
import type { Message } from '@/types/message';
import { createDocumentOnce } from '../firebase/createDocumentOnce';
import { fetchDocuments } from '../firebase/fetchDocuments';
import type { FirebaseConnection } from '../firebase/firebaseConnection';
import { watchDocuments } from '../firebase/watchDocuments';
import type { ChatBackend } from './ChatBackend';

function readMessages(documents: DocumentData[]): Message[] {
  return documents.map((data) => ({ ...data, created_at: data.created_at.toMillis() }) as Message).reverse();
}

function readLastReadAt(readMark: DocumentData | undefined): number {
  return readMark?.last_read_at.toMillis() ?? 0;
}

export function createFirestoreChatBackend(
  { firestore, firestoreLite, auth }: FirebaseConnection,
  { id: memberId, org_id }: Pick<MemberRoles, 'id' | 'org_id'>,
  siteId: string,
): ChatBackend {
  const sitePath = getScopePath(org_id, getSiteScope(siteId));
  const messages = collection(firestore, sitePath, 'messages');
  const latestFirst = query(messages, orderBy('created_at', 'desc'), orderBy(documentId(), 'desc'));
  const readMark = doc(firestore, sitePath, 'read_marks', memberId);
  const queryOwnDocument = (collectionName: string): Query =>
    query(collection(firestore, sitePath, collectionName), where('member_id', '==', memberId));

  return {
    async sendMessage(message) {
      const data = { ...message, created_at: serverTimestamp() };
      const previous = await createDocumentOnce(auth, memberId, doc(messages, message.id), data);
      return previous === 'denied' ? 'refused' : 'sent';
    },
    async fetchMessages(count, cursor) {
      const start = cursor ? [lite.startAfter(lite.Timestamp.fromMillis(cursor.created_at), cursor.id)] : [];
      const page = lite.query(
        lite.collection(firestoreLite, messages.path),
        lite.orderBy('created_at', 'desc'),
        lite.orderBy(lite.documentId(), 'desc'),
        ...start,
        lite.limit(count),
      );
      return readMessages(await fetchDocuments(page));
    },
    watchMessages: (count, afterTime) => (onMessages, onError) =>
      watchDocuments(
        query(latestFirst, where('created_at', '>', Timestamp.fromMillis(afterTime)), limit(count)),
        (documents) => onMessages(readMessages(documents)),
        onError,
      ),
    watchReadMark: (onValue, onError) =>
      watchDocuments(queryOwnDocument('read_marks'), ([data]) => onValue(readLastReadAt(data)), onError),
    watchMentionCount: (onValue, onError) =>
      watchDocuments(queryOwnDocument('badges'), ([data]) => onValue(data?.mention_count ?? 0), onError),
    advanceReadMark: (lastReadAt) =>
      runTransaction(firestore, async (transaction) => {
        if (readLastReadAt((await transaction.get(readMark)).data()) >= lastReadAt) return;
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
