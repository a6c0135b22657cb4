import { buildImportUndo, type ReplacedPoint } from '@/domain/exchange/undoImport';
import { canChangeRecord } from '@/domain/records/changeRules';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { buildPointInsert, SECTION_SCOPE } from './fixtures';
import type { TestDevice } from './TestDevice';

export const IMPORTED_X = 1;

/** K0, K1… at X = 100. */
export function buildPointInserts(count: number) {
  return Array.from({ length: count }, (_, index) => buildPointInsert(`K${index}`));
}

/** Saves an import that moves every point to IMPORTED_X and adds N0, N1… there. Returns a function that saves its undo. */
export async function saveReplacingImport(device: TestDevice, addedPointCount: number) {
  const points = device.listRecords('points');
  const replacedPoints: ReplacedPoint[] = points.map((previous) => ({
    previous,
    replacement: { x: IMPORTED_X, y: previous.y },
  }));
  await device.replica.saveChanges([
    buildInsert('imports', SECTION_SCOPE, { file_name: 'plan.sim', imported_at: 0, chunk_ids: [] }, 'plan'),
    ...points.map((point) => buildUpdate('points', point, { x: IMPORTED_X })),
    ...Array.from({ length: addedPointCount }, (_, index) =>
      buildPointInsert(`N${index}`, { x: IMPORTED_X, import_id: 'plan' }),
    ),
  ]);
  return () => {
    const section = {
      points: device.listRecords('points'),
      features: device.listRecords('features'),
      coordinateSets: [],
    };
    const { changes } = buildImportUndo(device.listRecords('imports')[0], replacedPoints, section, (record) =>
      canChangeRecord(device.directory.roles, record),
    );
    return device.replica.saveChanges(changes);
  };
}

export function countImportedPoints(device: TestDevice) {
  return device.listRecords('points').filter(({ x }) => x === IMPORTED_X).length;
}

/** Each value that `countImportedPoints` takes from now on, in order. */
export function trackImportedPointCounts(device: TestDevice) {
  const counts = [countImportedPoints(device)];
  device.replica.records.subscribe(() => {
    const count = countImportedPoints(device);
    if (count !== counts.at(-1)) counts.push(count);
  });
  return counts;
}
