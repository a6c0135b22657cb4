import type { Directory, Member, Role } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import { compareNames } from '../text/search';
import { hasMinimumRole } from './roles';

/** The current members who have at least `minimumRole` on any section in `scope`, by name. */
export function listScopeMembers(
  { members, sectionAccess }: Pick<Directory, 'members' | 'sectionAccess'>,
  scope: RecordScope,
  minimumRole: Role,
): Member[] {
  const grantedIds = new Set(
    sectionAccess
      .filter(
        ({ site_id, section_id }) =>
          site_id === (scope.site_id ?? site_id) && section_id === (scope.section_id ?? section_id),
      )
      .filter(({ role }) => hasMinimumRole(role, minimumRole))
      .map(({ member_id }) => member_id),
  );
  return members
    .filter(({ id, is_admin, removed_at }) => removed_at === null && (is_admin || grantedIds.has(id)))
    .sort((left, right) => compareNames(left.display_name, right.display_name));
}
