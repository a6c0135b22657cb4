import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { FORMAT_VERSION, type Organization } from '@/types/directory';
import { firestore } from '../shared/firestore';
import { deriveMemberRoles, type DirectoryState, type StoredMemberRoles } from './directoryState';
import { getMemberEmailReference } from './memberEmails';

export interface StoredDirectory extends DirectoryState {
  memberRoles: StoredMemberRoles[];
}

function mapDocumentsByPath(directory: StoredDirectory): Map<string, object> {
  const documents = new Map<string, object>();
  for (const member of directory.members) {
    const { id, org_id, email } = member;
    documents.set(`orgs/${org_id}/members/${id}`, member);
    if (email === null) continue;
    const memberEmail = { org_id, member_id: id, format_version: FORMAT_VERSION };
    documents.set(getMemberEmailReference(email).path, memberEmail);
  }
  for (const site of directory.sites) documents.set(`orgs/${site.org_id}/sites/${site.id}`, site);
  for (const section of directory.sections) {
    documents.set(`orgs/${section.org_id}/sites/${section.site_id}/sections/${section.id}`, section);
  }
  for (const grant of directory.sectionAccess) {
    documents.set(`orgs/${grant.org_id}/sites/${grant.site_id}/section_access/${grant.id}`, grant);
  }
  for (const roles of directory.memberRoles) documents.set(`member_roles/${roles.id}`, roles);
  return documents;
}

/** Writes the documents that differ between `stored` and `next`, the derived ones included. */
export function writeDirectory(
  transaction: Transaction,
  stored: StoredDirectory,
  next: DirectoryState,
): void {
  const storedRolesById = new Map(stored.memberRoles.map((roles) => [roles.id, roles]));
  const memberRoles = next.members
    .filter(({ removed_at }) => removed_at === null)
    .map((member) => deriveMemberRoles(next, member, storedRolesById.get(member.id)));
  const storedDocuments = mapDocumentsByPath(stored);
  const nextDocuments = mapDocumentsByPath({ ...next, memberRoles });
  for (const [path, document] of nextDocuments) {
    if (!isDeepStrictEqual(document, storedDocuments.get(path)))
      transaction.set(firestore.doc(path), document);
  }
  for (const path of storedDocuments.keys()) {
    if (!nextDocuments.has(path)) transaction.delete(firestore.doc(path));
  }
}

export function writeNewOrganization(
  transaction: Transaction,
  organization: Organization,
  state: DirectoryState,
): void {
  transaction.set(firestore.doc(`orgs/${organization.id}`), organization);
  const emptyDirectory = { members: [], sites: [], sections: [], sectionAccess: [], memberRoles: [] };
  writeDirectory(transaction, emptyDirectory, state);
}
