// A request that timed out can arrive after the rules denied its repeat, if its author has regained the role by then.
// The device lists a denied changeset as refused, so it first cancels the id.
import type { Fields } from '@/types/sync';
import type { DocumentTransaction } from './DocumentTransaction';

const MAX_CANCELLED_ID_COUNT = 1_000;

/** One document per member, outside the scopes, in which the member may have no role. No client can read it. */
export function getCancellationsPath(memberId: string): string {
  return `changeset_cancellations/${memberId}`;
}

export function listCancelledIds(cancellations: Fields | undefined): string[] {
  return (cancellations?.changeset_ids as string[] | undefined) ?? [];
}

/** From this commit on, the changeset is refused unless it was already accepted. */
export async function recordCancellation(
  transaction: DocumentTransaction,
  memberId: string,
  changesetId: string,
): Promise<void> {
  const path = getCancellationsPath(memberId);
  const [cancellations] = await transaction.getDocuments([path]);
  const ids = [...new Set(listCancelledIds(cancellations)).add(changesetId)];
  transaction.setDocument(path, { changeset_ids: ids.slice(-MAX_CANCELLED_ID_COUNT) });
}
