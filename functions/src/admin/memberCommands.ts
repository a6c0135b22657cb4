import { randomUUID } from 'node:crypto';
import { AppError } from '@/domain/AppError';
import type { DirectoryCommand } from '@/types/admin';
import type { Member } from '@/types/directory';
import type { DirectoryState } from '../directory/directoryState';
import { buildMember, buildSectionAccess } from '../directory/documentBuilders';
import { getMemberEmailReference } from '../directory/memberEmails';
import {
  type CommandContext,
  type DirectoryUpdate,
  replaceById,
  requireMember,
  requireSection,
} from './commandContext';

function updateMember(state: DirectoryState, memberId: string, fields: Partial<Member>): Member[] {
  const members = replaceById(state.members, { ...requireMember(state, memberId), ...fields });
  if (!members.some(({ is_admin }) => is_admin)) throw new AppError('admin:lastAdmin');
  return members;
}

export async function createMember(
  { transaction, caller, state }: CommandContext,
  { display_name, email, is_admin }: DirectoryCommand<'create_member'>,
): Promise<DirectoryUpdate> {
  if ((await transaction.get(getMemberEmailReference(email))).exists) {
    throw new AppError('admin:duplicateEmail', { email });
  }
  const member = buildMember({ id: randomUUID(), org_id: caller.org_id, display_name, email, is_admin });
  return { members: [...state.members, member], createdId: member.id };
}

export function renameMember(
  { state }: CommandContext,
  { member_id, display_name }: DirectoryCommand<'rename_member'>,
): DirectoryUpdate {
  return { members: updateMember(state, member_id, { display_name }) };
}

/** The member's grants are kept, and apply again once `is_admin` is false. */
export function setAdmin(
  { state }: CommandContext,
  { member_id, is_admin }: DirectoryCommand<'set_admin'>,
): DirectoryUpdate {
  return { members: updateMember(state, member_id, { is_admin }) };
}

/**
 * The Firebase Auth user stays: it grants nothing without `member_roles`, and the member's devices need it to learn
 * of the removal and clear their caches.
 */
export function removeMember(
  { state }: CommandContext,
  { member_id }: DirectoryCommand<'remove_member'>,
): DirectoryUpdate {
  return {
    members: updateMember(state, member_id, { email: null, is_admin: false, removed_at: Date.now() }),
    sectionAccess: state.sectionAccess.filter((grant) => grant.member_id !== member_id),
  };
}

export function setRole(
  { state }: CommandContext,
  { site_id, section_ids, member_id, role }: DirectoryCommand<'set_role'>,
): DirectoryUpdate {
  const sections = section_ids.map((sectionId) => requireSection(state, site_id, sectionId));
  requireMember(state, member_id);
  const otherGrants = state.sectionAccess.filter(
    (grant) => grant.member_id !== member_id || !section_ids.includes(grant.section_id),
  );
  const grants =
    role === null ? [] : sections.map((section) => buildSectionAccess(section, { member_id, role }));
  return { sectionAccess: [...otherGrants, ...grants] };
}
