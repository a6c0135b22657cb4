/** firestore.rules enforces the same limits. */
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MENTION_COUNT = 50;

/** `orgs/{org}/sites/{site}/messages/{message}`. Firestore holds `created_at` as a server timestamp. */
export interface Message {
  id: string;
  org_id: string;
  site_id: string;
  author_id: string;
  body: string;
  mention_ids: string[];
  attachment_path?: string;
  created_at: number;
  format_version: number;
}

/** A message in the device's queue. Its `created_at` is the device's time. */
export interface PendingMessage extends Message {
  is_refused: boolean;
}
