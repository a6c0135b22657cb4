import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';
import type { Member, SectionAccess, Site, WorkSection } from '@/types/directory';
import { firestore } from '../shared/firestore';
import type { StoredMemberRoles } from './directoryState';
import type { StoredDirectory } from './writeDirectory';

/** Reads all members, and the selected sites with their sections and grants. Omits a deleted or unknown site. */
export async function readDirectory(
  transaction: Transaction,
  orgId: string,
  siteIds: string[] | 'all',
): Promise<StoredDirectory> {
  async function readDocuments<Value>(...queries: Query[]): Promise<Value[]> {
    const snapshots = await Promise.all(queries.map((query) => transaction.get(query)));
    return snapshots.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data() as Value));
  }

  const siteCollection = firestore.collection(`orgs/${orgId}/sites`);
  const siteSnapshots: DocumentSnapshot[] =
    siteIds === 'all'
      ? (await transaction.get(siteCollection.where('deleted_at', '==', null))).docs
      : await Promise.all(siteIds.map((siteId) => transaction.get(siteCollection.doc(siteId))));
  const liveSites = siteSnapshots.filter((snapshot) => snapshot.get('deleted_at') === null);
  const [members, memberRoles, sections, sectionAccess] = await Promise.all([
    readDocuments<Member>(firestore.collection(`orgs/${orgId}/members`)),
    readDocuments<StoredMemberRoles>(firestore.collection('member_roles').where('org_id', '==', orgId)),
    readDocuments<WorkSection>(...liveSites.map(({ ref }) => ref.collection('sections').orderBy('order'))),
    readDocuments<SectionAccess>(...liveSites.map(({ ref }) => ref.collection('section_access'))),
  ]);
  const sites = liveSites.map((snapshot) => snapshot.data() as Site);
  return { members, memberRoles, sites, sections, sectionAccess };
}
