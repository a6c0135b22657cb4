import { Timestamp } from 'firebase-admin/firestore';
import { getScopePath, getSiteScope } from '@/domain/records/scopes';
import { FORMAT_VERSION } from '@/types/directory';
import type { Message } from '@/types/message';
import { firestore } from './emulatorFirestore';

export type SeedMessage = Pick<Message, 'author_id' | 'body' | 'created_at'> & Partial<Message>;

/** Writes messages with times of their own, which no client can do. */
export async function seedMessages(orgId: string, siteId: string, messages: SeedMessage[]): Promise<void> {
  const collection = firestore.doc(getScopePath(orgId, getSiteScope(siteId))).collection('messages');
  const batch = firestore.batch();
  for (const message of messages) {
    const reference = collection.doc();
    batch.create(reference, {
      mention_ids: [],
      ...message,
      id: reference.id,
      org_id: orgId,
      site_id: siteId,
      created_at: Timestamp.fromMillis(message.created_at),
      format_version: FORMAT_VERSION,
    });
  }
  await batch.commit();
}
