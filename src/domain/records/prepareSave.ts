import type { Directory } from '@/types/directory';
import { idSchema } from '@/types/primitives';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange, TableName } from '@/types/records/tables';
import {
  type ClockReading,
  type CoordinateSystem,
  type Fields,
  MAX_CHANGESET_BYTES,
  type PendingChange,
  type SyncedRecord,
} from '@/types/sync';
import { AppError } from '../AppError';
import { assertChangeAllowed } from './changeRules';
import { getFrame, hasCoordinates, isFrameChange } from './coordinateSystem';
import { RecordDraft } from './RecordDraft';
import { buildRecord, getRecordName, measureJsonBytes, parseFields } from './recordFields';
import { orderChanges } from './saveOrder';
import { getScopeKey, getSiteScope } from './scopes';

/** The device's records with its pending changes applied. */
export interface LocalRecords {
  getRecord(table: TableName, scope: RecordScope, id: string): SyncedRecord | undefined;
  listRecords(table: TableName, scope: RecordScope): readonly SyncedRecord[];
  getPendingChange(table: TableName, scope: RecordScope, id: string): PendingChange | undefined;
  getCursor(address: { table: TableName; scope: RecordScope }): number;
  /** Whether the record exists or has been deleted. */
  hasHistory(table: TableName, scope: RecordScope, id: string): boolean;
}

export interface SaveContext {
  directory: Pick<Directory, 'roles' | 'sites'>;
  records: LocalRecords;
  time: ClockReading;
  queueId: string;
  firstQueueIndex: number;
  createId: () => string;
}

/** A retry passes the refused change as `original`, whose base version and coordinate system still apply. */
export type SaveRequest = RecordChange & { original?: Partial<PendingChange> };

function resolveCoordinateSystem(
  { table, scope, id, original }: SaveRequest,
  { directory, records }: SaveContext,
): CoordinateSystem | undefined {
  // An unsent record keeps the system that it was computed in, even if the site has changed since.
  const unsentSystem = (original ?? records.getPendingChange(table, scope, id))?.coordinate_system;
  const site = directory.sites.find((candidate) => candidate.id === scope.site_id);
  if (unsentSystem || !site) return unsentSystem;
  const settings = records.getRecord('coordinate_settings', getSiteScope(site.id), site.id);
  return { zone: site.plane_zone, frame: getFrame(settings) };
}

function findProcess(
  scope: RecordScope,
  cell: Fields | undefined,
  { records }: SaveContext,
): Fields | undefined {
  const id = String(cell?.process_id);
  return (
    records.getRecord('processes', scope, id) ??
    records.getRecord('processes', getSiteScope(scope.site_id), id)
  );
}

function buildPendingChange(
  request: SaveRequest,
  index: number,
  saveId: string,
  context: SaveContext,
): PendingChange {
  const { table, op, id, scope, original } = request;
  if (!idSchema.safeParse(id).success) throw new AppError('sync:invalidRecord', { field: `${table}.id` });
  const current = context.records.getRecord(table, scope, id);
  const payload = request.op === 'delete' ? undefined : parseFields(table, request.fields);
  const inheritsBase = (original ?? context.records.getPendingChange(table, scope, id)) !== undefined;
  return {
    id: context.createId(),
    save_id: saveId,
    queue_id: context.queueId,
    queue_index: context.firstQueueIndex + index,
    table,
    op,
    record_id: id,
    payload,
    base_revision: original?.base_revision ?? current?.revision ?? 0,
    base_change_id: original?.base_revision !== undefined ? original.base_change_id : current?.change_id,
    pulled_revision: inheritsBase ? context.records.getCursor(request) : undefined,
    coordinate_system: hasCoordinates(request) ? resolveCoordinateSystem(request, context) : undefined,
    created_at: context.time.timestamp,
    monotonic_time: context.time.monotonic,
    scope: { site_id: scope.site_id, section_id: scope.section_id },
    record_name: getRecordName(
      table === 'progress_cells' ? findProcess(scope, payload, context) : (payload ?? current),
    ),
  };
}

/** Validates one save against the device's cached state, and returns its changes in sending order. */
export function prepareSave(requests: SaveRequest[], context: SaveContext): PendingChange[] {
  const { directory, records } = context;
  const saveId = context.createId();
  const changes = orderChanges(requests).map((request, index) =>
    buildPendingChange(request, index, saveId, context),
  );
  const draftsByScope = new Map<string, RecordDraft>();
  for (const change of changes) {
    const { table, scope, record_id } = change;
    const current = records.getRecord(table, scope, record_id);
    assertChangeAllowed(directory.roles, scope, change, current);
    if (change.op === 'update' && !current) throw new AppError('sync:recordDeleted');
    // The undo of an import deleted the staged records that a retry of it would need.
    if (
      table === 'imports' &&
      change.op === 'insert' &&
      !current &&
      records.hasHistory(table, scope, record_id)
    )
      throw new AppError('sync:chunkMissing');
    if (isFrameChange(change, current)) {
      change.recomputed_point_ids = requests
        .filter((request) => request.table === 'points')
        .map(({ id }) => id);
    }
    if (measureJsonBytes(change) > MAX_CHANGESET_BYTES) throw new AppError('sync:recordTooLarge');
    const draft =
      draftsByScope.get(getScopeKey(scope)) ??
      new RecordDraft({
        getRecord: (sourceTable, id) => records.getRecord(sourceTable, scope, id),
        listFeatures: () => records.listRecords('features', scope),
      });
    draftsByScope.set(getScopeKey(scope), draft);
    const version = { revision: change.base_revision, updated_at: change.created_at };
    draft.setRecord(table, record_id, buildRecord(directory.roles, scope, change, version));
  }
  draftsByScope.forEach((draft) => draft.assertVerticesExist());
  return changes;
}
