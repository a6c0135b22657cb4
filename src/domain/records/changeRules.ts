import type { MemberRoles } from '@/types/directory';
import type { RecordEnvelope, RecordScope } from '@/types/records/table';
import { type SentChange, SERVER_OWNER_ID, type SyncedRecord } from '@/types/sync';
import { AppError } from '../AppError';
import { getProgressCellId } from '../progress/progressSummary';
import { getScopeRole, hasMinimumRole } from './roles';
import { getTableDefinition, isTableInScope } from './scopes';

export type OwnedRecord = RecordScope & Pick<RecordEnvelope, 'owner_id'>;

export function canChangeRecord(roles: MemberRoles, record: OwnedRecord): boolean {
  const isOwner = record.owner_id === roles.id || record.owner_id === SERVER_OWNER_ID;
  return isOwner && hasMinimumRole(getScopeRole(roles, record), 'editor');
}

/** Two devices that create the same cell or settings offline must address one record. */
function getRequiredId(scope: RecordScope, { table, record_id, payload }: SentChange): string | null {
  if (table === 'coordinate_settings') return scope.site_id;
  return table === 'progress_cells' && payload
    ? getProgressCellId(String(scope.section_id), String(payload.process_id))
    : record_id;
}

/** Throws unless the member may apply `change` to `current`. The device and the server both run this check. */
export function assertChangeAllowed(
  roles: MemberRoles,
  scope: RecordScope,
  change: SentChange,
  current: SyncedRecord | undefined,
): void {
  const { table, op, payload } = change;
  const { minimumRole = 'editor', isImmutable } = getTableDefinition(table);
  const role = getScopeRole(roles, scope);
  if (!hasMinimumRole(role, 'editor')) throw new AppError('sync:roleRequired');
  if (!isTableInScope(table, scope)) throw new AppError('sync:invalidRecord', { field: `${table}.scope` });
  if (change.record_id !== getRequiredId(scope, change)) {
    throw new AppError('sync:invalidRecord', { field: `${table}.id` });
  }
  const changesAssignee = table === 'progress_cells' && payload?.assignee_id !== current?.assignee_id;
  if (!hasMinimumRole(role, changesAssignee ? 'manager' : minimumRole)) {
    throw new AppError('sync:managerRequired');
  }
  if (current === undefined) return;
  if (!canChangeRecord(roles, current)) throw new AppError('sync:notOwner');
  if (isImmutable && op !== 'delete') throw new AppError('sync:immutableRecord');
}
