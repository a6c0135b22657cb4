import { RestorationIndex, type RestorationRecords } from '@/domain/restoration/RestorationIndex';
import { solveRestoration } from '@/domain/restoration/solveRestoration';
import type { FitMethod, RestorationJob } from '@/types/records/restorationJob';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordEnvelope } from '@/types/records/table';
import type { RecordChange, StoredRecord, TableName } from '@/types/records/tables';

export function buildEnvelope(id: string): RecordEnvelope {
  return {
    id,
    org_id: 'org',
    site_id: 'site',
    section_id: 'section',
    owner_id: 'member',
    updated_by: 'member',
    updated_at: 0,
    revision: 1,
  };
}

/** A measured boundary marker whose id is its name. */
export function buildPoint(
  name: string,
  x: number,
  y: number,
  overrides: Partial<SurveyPoint> = {},
): SurveyPoint {
  return {
    ...buildEnvelope(name),
    name,
    x,
    y,
    kind: 'boundary',
    fix: 'fix',
    epochs: 10,
    measured_at: 0,
    ...overrides,
  };
}

/** Each row is recorded x, y and measured X, Y, or x, y alone for a lost marker. The points are K1, K2 and so on. */
export function buildJob(rows: number[][], method: FitMethod = 'helmert'): RestorationJob {
  const points = rows.map(([x, y], index) => ({ name: `K${index + 1}`, x, y }));
  const pairs = points.flatMap(({ name, ...recorded }, index) => {
    const [, , x, y] = rows[index];
    return x === undefined
      ? []
      : {
          recorded_id: name,
          measured_id: name,
          measured_name: name,
          recorded,
          measured: { x, y },
          is_included: true,
        };
  });
  const plan = { points, rings: [{ name: '12-3', point_indexes: [...points.keys()] }] };
  return {
    ...solveRestoration({ plan, pairs, method, toleranceMm: 20 }),
    ...buildEnvelope('job'),
    name: 'Plan',
    coordinate_set_id: 'plan',
    created_at: 0,
  };
}

export function buildIndex(records: Partial<RestorationRecords> = {}) {
  return new RestorationIndex({ jobs: [], plans: [], points: [], ...records });
}

export function listInsertedRecords<Table extends TableName>(changes: RecordChange[], table: Table) {
  return changes.flatMap((change) =>
    change.table === table && change.op === 'insert'
      ? [{ ...change.fields, ...buildEnvelope(change.id) }]
      : [],
  ) as StoredRecord<Table>[];
}
