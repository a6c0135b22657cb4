import { getScopeRole } from '@/domain/records/roles';
import {
  type Directory,
  FORMAT_VERSION,
  type Member,
  type MemberRoles,
  type Role,
  ROLES,
} from '@/types/directory';

/** All members of one organization and some or all of its sites, each with its sections and grants. */
export type DirectoryState = Pick<Directory, 'members' | 'sites' | 'sections' | 'sectionAccess'>;

/** Rules cannot iterate over `sites`, so the document also states the role at organization level. */
export type StoredMemberRoles = MemberRoles & { organization_role: Role };

function deriveSectionRoles(state: DirectoryState, member: Member, siteId: string): Record<string, Role> {
  if (member.is_admin) {
    const sections = state.sections.filter(({ site_id }) => site_id === siteId);
    return Object.fromEntries(sections.map(({ id }) => [id, 'manager']));
  }
  const grants = state.sectionAccess.filter(
    ({ site_id, member_id }) => site_id === siteId && member_id === member.id,
  );
  return Object.fromEntries(grants.map(({ section_id, role }) => [section_id, role]));
}

/** A site that `state` does not hold keeps its entry from `previousRoles`. */
export function deriveMemberRoles(
  state: DirectoryState,
  member: Member,
  previousRoles: MemberRoles | undefined,
): StoredMemberRoles {
  const sites = { ...previousRoles?.sites };
  for (const site of state.sites) {
    const sections = deriveSectionRoles(state, member, site.id);
    // An admin also manages a site that has no sections.
    const role = member.is_admin
      ? 'manager'
      : ROLES.findLast((candidate) => Object.values(sections).includes(candidate));
    if (role && site.deleted_at === null) sites[site.id] = { role, sections };
    else delete sites[site.id];
  }
  const { id, org_id, is_admin } = member;
  const roles = { id, format_version: FORMAT_VERSION, org_id, is_admin, sites };
  return { ...roles, organization_role: getScopeRole(roles, { site_id: null, section_id: null })! };
}
