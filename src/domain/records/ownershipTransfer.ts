import type { Directory, Member } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import { hasMinimumRole } from './roles';
import { getTableDefinition, listReplicatedTables } from './scopes';

export function listOwnedTables(scope: RecordScope): TableName[] {
  return listReplicatedTables(scope).filter((table) => !getTableDefinition(table).isServerOwned);
}

export function countRecordsByOwner(recordLists: (readonly { owner_id: string }[])[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { owner_id } of recordLists.flat()) counts.set(owner_id, (counts.get(owner_id) ?? 0) + 1);
  return counts;
}

/** The members who can own records in `scope`. */
export function listScopeEditors({ members, sectionAccess }: Directory, scope: RecordScope): Member[] {
  const editorIds = sectionAccess
    .filter(
      ({ site_id, section_id }) =>
        site_id === (scope.site_id ?? site_id) && section_id === (scope.section_id ?? section_id),
    )
    .filter(({ role }) => hasMinimumRole(role, 'editor'))
    .map(({ member_id }) => member_id);
  return members.filter(
    ({ id, is_admin, removed_at }) => removed_at === null && (is_admin || editorIds.includes(id)),
  );
}
