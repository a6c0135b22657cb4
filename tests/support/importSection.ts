import { type RecordChange, type StoredRecord, type TableName, TABLES } from '@/types/records/tables';
import type { DrawingEntity, PointEntity, PolylineEntity } from '@/domain/cad/drawing';
import { packVertices } from '@/domain/cad/vertices';
import { buildManualPointFields } from '@/domain/measurement/manualPoint';
import { joinChunks } from '@/domain/records/chunks';
import { buildInsert } from '@/domain/records/recordChanges';
import { runTaskSync } from '@/domain/task';
import { buildImport, type ImportRequest } from '@/domain/exchange/buildImport';
import { buildImportUndo, decodeReplacedPoints, splitChunkIds } from '@/domain/exchange/undoImport';

export const sectionScope = { site_id: 'site', section_id: 'section' };
const canChange = ({ owner_id }: { owner_id: string }) => owner_id === 'user';
export const createPoint = (name: string | undefined, x: number, y: number): PointEntity => ({
  type: 'point',
  layer: 'points',
  name,
  x,
  y,
});
export const CORNERS = [createPoint('K1', 0, 0), createPoint('K2', 10, 0), createPoint('K3', 10, 10)];
export const LOT: PolylineEntity = {
  type: 'polyline',
  layer: 'lots',
  role: 'parcel',
  name: '12-3',
  isClosed: true,
  vertices: packVertices(CORNERS),
};

/** Applies changes through the stored schemas. */
export class TestSection {
  private readonly records = new Map<string, { table: TableName; record: object }>();

  applyChanges(changes: RecordChange[], owner_id = 'user') {
    for (const { table, id, scope, ...change } of changes) {
      if (change.op === 'delete') this.records.delete(id);
      else
        this.records.set(id, {
          table,
          record: { ...TABLES[table].fields.parse(change.fields), ...scope, id, owner_id },
        });
    }
    return this;
  }

  listRecords<Table extends TableName>(table: Table) {
    return [...this.records.values()]
      .filter((entry) => entry.table === table)
      .map(({ record }) => record as StoredRecord<Table>);
  }

  readChunks(ids: string[]) {
    const texts = ids.map((id) => this.listRecords('chunks').find((chunk) => chunk.id === id)!.data);
    return runTaskSync(joinChunks(texts));
  }

  importEntities(entities: DrawingEntity[], overrides: Partial<ImportRequest> = {}) {
    const bounds = { min_x: 0, min_y: 0, max_x: 10, max_y: 10 };
    const request = {
      fileName: 'a.sim',
      destination: 'section',
      policy: 'skip',
      sectionScope,
      bounds,
      canChange,
      now: 1,
    } as const;
    const result = runTaskSync(
      buildImport({
        ...request,
        drawing: { layers: [], entities },
        existingPoints: this.listRecords('points'),
        existingFeatures: this.listRecords('features'),
        existingDrawings: [...this.listRecords('imports'), ...this.listRecords('backgrounds')].map(
          ({ chunk_ids = [] }) => this.readChunks(chunk_ids),
        ),
        ...overrides,
      }),
    );
    this.applyChanges(result.changes);
    return result;
  }

  undoImport() {
    const [record] = this.listRecords('imports');
    const replacedPoints = decodeReplacedPoints(this.readChunks(splitChunkIds(record).undoChunkIds));
    return this.applyChanges(buildImportUndo(record, replacedPoints, this.getRecords(), canChange).changes);
  }

  getRecords() {
    return {
      points: this.listRecords('points'),
      features: this.listRecords('features'),
      coordinateSets: this.listRecords('coordinate_sets'),
    };
  }

  describePoints() {
    return this.listRecords('points').map(({ name, x }) => `${name} ${x}`);
  }
}

export function createSectionWithK1(ownerId?: string, x = 0.05) {
  const fields = {
    ...buildManualPointFields({ name: 'K1', x, y: 0, h: 3 }, 'control', 0),
    fix: 'fix',
    sigma_h: 0.01,
  } as const;
  return new TestSection().applyChanges([buildInsert('points', sectionScope, fields)], ownerId);
}
