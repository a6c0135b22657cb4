import { type MemberRoles, type Role, ROLES } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';

export function hasMinimumRole(role: Role | undefined, minimumRole: Role): boolean {
  return role !== undefined && ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}

/** Undefined without access. At organization level, a member has the highest of their site roles. */
export function getScopeRole(roles: MemberRoles, { site_id, section_id }: RecordScope): Role | undefined {
  if (site_id === null) {
    if (roles.is_admin) return 'manager';
    const ranks = Object.values(roles.sites).map(({ role }) => ROLES.indexOf(role));
    return ROLES[Math.max(0, ...ranks)];
  }
  const site = roles.sites[site_id];
  const role = section_id === null ? site?.role : site?.sections?.[section_id];
  // An id such as "constructor" resolves to an inherited property, which is no role.
  return ROLES.find((candidate) => candidate === role);
}
