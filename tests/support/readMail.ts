import { INBOX_URL } from '../../dev/backend/addresses';
import type { InboxMessage } from '../../dev/backend/inboxPage';

/** Newest first. */
export async function readMail(recipient: string): Promise<InboxMessage[]> {
  return (await fetch(`${INBOX_URL}messages?${new URLSearchParams({ to: recipient })}`)).json();
}

export async function readLatestCode(recipient: string) {
  const [{ text }] = await readMail(recipient);
  return /\b\d{8}\b/.exec(text)![0];
}
