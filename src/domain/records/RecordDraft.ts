import type { TableName } from '@/types/records/tables';
import type { SyncedRecord } from '@/types/sync';
import { AppError } from '../AppError';
import { getIdList, getRecordName } from './recordFields';

/** The records of one scope. */
export interface RecordSource {
  getRecord(table: TableName, id: string): SyncedRecord | undefined;
  /** At least the features that use a point which is being deleted. */
  listFeatures(): readonly SyncedRecord[];
}

interface DraftEntry {
  table: TableName;
  id: string;
  record: SyncedRecord | undefined;
}

/** Uncommitted writes on top of a source. */
export class RecordDraft implements RecordSource {
  private readonly entries = new Map<string, DraftEntry>();

  constructor(private readonly source?: RecordSource) {}

  getRecord(table: TableName, id: string): SyncedRecord | undefined {
    const entry = this.entries.get(`${table}/${id}`);
    return entry ? entry.record : this.source?.getRecord(table, id);
  }

  /** An undefined `record` deletes. */
  setRecord(table: TableName, id: string, record: SyncedRecord | undefined): void {
    this.entries.set(`${table}/${id}`, { table, id, record });
  }

  listFeatures(): SyncedRecord[] {
    const unchanged = this.source?.listFeatures().filter(({ id }) => !this.entries.has(`features/${id}`));
    return [...(unchanged ?? []), ...this.listEntries('features').flatMap(({ record }) => record ?? [])];
  }

  /** Throws if the writes leave a feature with a vertex that does not exist. */
  assertVerticesExist(): void {
    const deletedPoints = this.listEntries('points').filter(({ record }) => record === undefined);
    const deletedIds = new Set(deletedPoints.map(({ id }) => id));
    for (const feature of deletedIds.size > 0 ? this.listFeatures() : []) {
      const pointId = getIdList(feature, 'vertex_ids').find((id) => deletedIds.has(id));
      if (pointId === undefined) continue;
      const pointName = getRecordName(this.source?.getRecord('points', pointId));
      throw new AppError('sync:pointInUse', { pointName, featureName: getRecordName(feature) });
    }
    for (const { record } of this.listEntries('features')) {
      if (getIdList(record, 'vertex_ids').every((id) => this.getRecord('points', id))) continue;
      throw new AppError('sync:vertexMissing', { featureName: getRecordName(record) });
    }
  }

  private listEntries(table: TableName): DraftEntry[] {
    return [...this.entries.values()].filter((entry) => entry.table === table);
  }
}
