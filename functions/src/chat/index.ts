import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import type { Message } from '@/types/message';
import { updateMentionCount } from './updateMentionCount';

export const countNewMentions = onDocumentCreated(
  { document: 'orgs/{orgId}/sites/{siteId}/messages/{messageId}', retry: true },
  ({ data, params }) => {
    const memberIds = new Set((data?.data() as Message).mention_ids);
    return Promise.all([...memberIds].map((memberId) => updateMentionCount({ ...params, memberId })));
  },
);

export const clearReadMentions = onDocumentWritten(
  { document: 'orgs/{orgId}/sites/{siteId}/read_marks/{memberId}', retry: true },
  ({ params }) => updateMentionCount(params),
);
