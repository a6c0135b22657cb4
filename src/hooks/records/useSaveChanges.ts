import type { RecordChange } from '@/types/records/tables';
import { useMemberSession } from '../sync/useMemberSession';

/**
 * The one write path for records. A save is all or nothing: it resolves once it is durable on the device, and
 * otherwise rejects with an AppError. The server deletes the chunks that a record no longer lists.
 */
export function useSaveChanges(): (changes: RecordChange[]) => Promise<void> {
  return useMemberSession().replica.saveChanges;
}
