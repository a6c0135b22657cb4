import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/AppError';
import type { Member, MemberRoles, Site, WorkSection } from '@/types/directory';
import type { DirectoryState } from '../directory/directoryState';

export interface CommandContext {
  transaction: Transaction;
  caller: MemberRoles;
  /** For a command that names a site, this holds that site alone. */
  state: DirectoryState;
}

/** The lists of the state that a command replaces. */
export type DirectoryUpdate = Partial<DirectoryState> & { createdId?: string };

export function requireSite({ sites }: DirectoryState, siteId: string): Site {
  const site = sites.find(({ id }) => id === siteId);
  if (!site) throw new AppError('admin:siteNotFound');
  return site;
}

export function requireSection(state: DirectoryState, siteId: string, sectionId: string): WorkSection {
  requireSite(state, siteId);
  const section = state.sections.find(({ id }) => id === sectionId);
  if (!section) throw new AppError('admin:sectionNotFound');
  return section;
}

export function requireMember({ members }: DirectoryState, memberId: string): Member {
  const member = members.find(({ id, removed_at }) => id === memberId && removed_at === null);
  if (!member) throw new AppError('admin:memberNotFound');
  return member;
}

export function replaceById<Item extends { id: string }>(items: Item[], replacement: Item): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}
