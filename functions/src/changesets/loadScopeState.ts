import { getFrame, hasCoordinates, isFrameChange } from '@/domain/records/coordinateSystem';
import { RecordDraft } from '@/domain/records/RecordDraft';
import { getIdList } from '@/domain/records/recordFields';
import { getScopePath, getSiteScope } from '@/domain/records/scopes';
import type { MemberRoles } from '@/types/directory';
import { idSchema } from '@/types/primitives';
import type { CoordinateSettingsFields } from '@/types/records/coordinateSettings';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import type { SentChange, SyncedRecord } from '@/types/sync';
import type { DocumentFilter, DocumentTransaction } from './DocumentTransaction';
import { assertScopeUnlocked, getCounterPath } from './sequenceCounter';

export interface SiteState {
  zone: number;
  settings: CoordinateSettingsFields | undefined;
  /** The measured points of every section. Read only for a change of frame. */
  measuredPoints: SurveyPoint[];
}

/** What the server holds, as far as one changeset depends on it. */
export interface ScopeState {
  roles: MemberRoles;
  scope: RecordScope;
  records: RecordDraft;
  /** Read only when a change depends on the site's coordinate system. */
  site: SiteState | undefined;
}

/** Firestore's limit for `array-contains-any`. */
const MAX_DISJUNCTION_COUNT = 30;
const CHUNK_FIELD_MASK = ['id', 'site_id', 'section_id', 'owner_id', 'parent_id'];

/** The changed records, and the points and chunks that the payloads refer to. */
function listRequiredIds(changes: SentChange[]): Map<TableName, Set<string>> {
  const idsByTable = new Map<TableName, Set<string>>();
  const addIds = (table: TableName, ids: unknown): void => {
    const tableIds = idsByTable.get(table) ?? new Set();
    // The payloads are not validated yet.
    for (const id of Array.isArray(ids) ? ids : []) if (idSchema.safeParse(id).success) tableIds.add(id);
    idsByTable.set(table, tableIds);
  };
  for (const { table, record_id, payload } of changes) {
    addIds(table, [record_id]);
    addIds('points', getIdList(payload, 'vertex_ids'));
    addIds('chunks', getIdList(payload, 'chunk_ids'));
  }
  return idsByTable;
}

export async function loadRecords(
  transaction: DocumentTransaction,
  scopePath: string,
  changes: SentChange[],
): Promise<RecordDraft> {
  const records = new RecordDraft();
  const addRecords = (table: TableName, documents: unknown[]): void => {
    for (const record of documents as (SyncedRecord | undefined)[]) {
      if (record) records.setRecord(table, record.id, record);
    }
  };
  const insertPaths = new Set(
    changes
      .filter(({ op, base_revision }) => op === 'insert' && base_revision === 0)
      .map(({ table, record_id }) => `${scopePath}/${table}/${record_id}`),
  );
  for (const [table, ids] of listRequiredIds(changes)) {
    const paths = [...ids].map((id) => `${scopePath}/${table}/${id}`);
    const fieldMask = table === 'chunks' ? CHUNK_FIELD_MASK : undefined;
    const newPaths = paths.filter((path) => insertPaths.has(path));
    const otherPaths = paths.filter((path) => !insertPaths.has(path));
    addRecords(table, await transaction.getInsertTargets(newPaths, fieldMask));
    addRecords(table, await transaction.getDocuments(otherPaths, fieldMask));
  }
  const deletedPointIds = changes
    .filter(({ table, op }) => table === 'points' && op === 'delete')
    .map(({ record_id }) => record_id);
  if (deletedPointIds.length > 0) {
    const filter: DocumentFilter | undefined =
      deletedPointIds.length <= MAX_DISJUNCTION_COUNT
        ? ['vertex_ids', 'array-contains-any', deletedPointIds]
        : undefined;
    addRecords('features', await transaction.queryDocuments(`${scopePath}/features`, filter));
  }
  return records;
}

export async function loadSiteState(
  transaction: DocumentTransaction,
  orgId: string,
  siteId: string,
  changes: SentChange[],
): Promise<SiteState | undefined> {
  const sitePath = getScopePath(orgId, getSiteScope(siteId));
  const [site, settings] = await transaction.getDocuments([
    sitePath,
    `${sitePath}/coordinate_settings/${siteId}`,
  ]);
  if (!site) return undefined;
  const changesFrame = changes.some((change) => isFrameChange(change, settings));
  const sections = changesFrame ? await transaction.queryDocuments(`${sitePath}/sections`) : [];
  const filter: DocumentFilter = ['reduction.frame', '==', getFrame(settings)];
  const pointLists = await Promise.all(
    sections.map(async ({ id }) => {
      const sectionPath = `${sitePath}/sections/${id}`;
      const [counter] = await transaction.getDocuments([getCounterPath(sectionPath)]);
      assertScopeUnlocked(sectionPath, counter);
      return transaction.queryDocuments(`${sectionPath}/points`, filter);
    }),
  );
  return {
    zone: site.plane_zone as number,
    settings: settings as CoordinateSettingsFields | undefined,
    measuredPoints: pointLists.flat() as unknown as SurveyPoint[],
  };
}

export async function loadScopeState(
  transaction: DocumentTransaction,
  roles: MemberRoles,
  scope: RecordScope,
  changes: SentChange[],
): Promise<ScopeState> {
  const needsSite = changes.some(
    (change) => hasCoordinates(change) || change.table === 'coordinate_settings',
  );
  const [site, records] = await Promise.all([
    needsSite && scope.site_id !== null
      ? loadSiteState(transaction, roles.org_id, scope.site_id, changes)
      : undefined,
    loadRecords(transaction, getScopePath(roles.org_id, scope), changes),
  ]);
  return { roles, scope, records, site };
}
