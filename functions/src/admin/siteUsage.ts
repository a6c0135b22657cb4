import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/AppError';
import { hasCoordinates } from '@/domain/records/coordinateSystem';
import { getScopePath, listReplicatedTables, listSiteScopes } from '@/domain/records/scopes';
import { siteReferenceSchema, type SiteUsage } from '@/types/admin';
import type { MemberRoles } from '@/types/directory';
import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import type { SequenceCounter } from '@/types/sync';
import { assertScopeUnlocked, getCounterPath } from '../changesets/sequenceCounter';
import { defineCallable, firestore } from '../shared';
import { requireAdmin } from './requireAdmin';

/** Every changeset writes the scope's counter, so reading it serializes `transaction` with them. */
async function countRecords(
  transaction: Transaction,
  orgId: string,
  scope: RecordScope,
): Promise<{ table: TableName; count: number }[]> {
  const scopePath = getScopePath(orgId, scope);
  const counterSnapshot = await transaction.get(firestore.doc(getCounterPath(scopePath)));
  const counter = counterSnapshot.data() as SequenceCounter | undefined;
  assertScopeUnlocked(scopePath, counter);
  const writtenTables = listReplicatedTables(scope).filter((table) => counter?.table_revisions[table]);
  return Promise.all(
    writtenTables.map(async (table) => {
      const aggregate = await transaction.get(firestore.collection(`${scopePath}/${table}`).count());
      return { table, count: aggregate.data().count };
    }),
  );
}

/** `adminRoles` lists every section of every live site. */
export async function readSiteUsage(
  transaction: Transaction,
  adminRoles: MemberRoles,
  siteId: string,
): Promise<SiteUsage> {
  const scopes = listSiteScopes(adminRoles, siteId);
  if (scopes.length === 0) throw new AppError('admin:siteNotFound');
  const scopeCounts = await Promise.all(
    scopes.map((scope) => countRecords(transaction, adminRoles.org_id, scope)),
  );
  const sectionCounts = scopes.flatMap(({ section_id }, index) =>
    section_id === null ? [] : [[section_id, scopeCounts[index].reduce((sum, { count }) => sum + count, 0)]],
  );
  return {
    is_zone_locked: scopeCounts
      .flat()
      .some(({ table, count }) => count > 0 && hasCoordinates({ table, op: 'insert' })),
    record_counts: Object.fromEntries(sectionCounts),
  };
}

export const getSiteUsage = defineCallable(siteReferenceSchema, async ({ site_id }, request) => {
  const roles = await requireAdmin(request);
  return firestore.runTransaction((transaction) => readSiteUsage(transaction, roles, site_id), {
    readOnly: true,
  });
});
