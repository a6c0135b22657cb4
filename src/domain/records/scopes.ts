import type { MemberRoles } from '@/types/directory';
import type { RecordScope, ScopeLevel, TableDefinition } from '@/types/records/table';
import { TABLE_NAMES, type TableName, TABLES } from '@/types/records/tables';

export const ORGANIZATION_SCOPE: RecordScope = { site_id: null, section_id: null };

export function getSiteScope(siteId: string | null): RecordScope {
  return { site_id: siteId, section_id: null };
}

function getScopeLevel({ site_id, section_id }: RecordScope): ScopeLevel {
  if (site_id === null) return 'organization';
  return section_id === null ? 'site' : 'section';
}

/** No id starts with an underscore, so it stands for an absent one. */
export function getScopeKey({ site_id, section_id }: RecordScope): string {
  return `${site_id ?? '_'}/${section_id ?? '_'}`;
}

/** Reads the scope from the first two segments of `key`. */
export function parseScopeKey(key: string): RecordScope {
  const [site_id, section_id] = key.split('/', 2).map((segment) => (segment === '_' ? null : segment));
  return { site_id, section_id };
}

/** Path of the Firestore document that holds the scope's collections. */
export function getScopePath(orgId: string, { site_id, section_id }: RecordScope): string {
  if (site_id === null) return `orgs/${orgId}`;
  return `orgs/${orgId}/sites/${site_id}${section_id === null ? '' : `/sections/${section_id}`}`;
}

export function getTableDefinition(table: TableName): TableDefinition {
  return TABLES[table];
}

export function isTableInScope(table: TableName, scope: RecordScope): boolean {
  return getTableDefinition(table).scopeLevels.includes(getScopeLevel(scope));
}

/** The tables that a device replicates by revision. Chunks are fetched by id instead. */
export function listReplicatedTables(scope: RecordScope): TableName[] {
  return TABLE_NAMES.filter((table) => table !== 'chunks' && isTableInScope(table, scope));
}

/** The site itself and each of its sections on which the member has a role. */
export function listSiteScopes(roles: MemberRoles, siteId: string): RecordScope[] {
  const sections = roles.sites[siteId]?.sections;
  if (sections === undefined) return [];
  return [null, ...Object.keys(sections).sort()].map((section_id) => ({ site_id: siteId, section_id }));
}
