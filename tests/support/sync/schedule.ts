import fc from 'fast-check';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import type { Replica } from '@/services/sync/Replica';
import { listVisibleRecords } from '@/services/sync/visibleRecords';
import type { RecordChange } from '@/types/records/tables';
import { NETWORK_FAULTS } from './faults';
import { buildLineInsert, buildPointInsert, SECTION_SCOPE } from './fixtures';

const EDIT_WEIGHTS = {
  insertPoints: 2,
  updatePoint: 5,
  deletePoint: 2,
  insertLine: 2,
  deleteLine: 1,
  setProgress: 2,
};
const ACTION_WEIGHTS = {
  ...EDIT_WEIGHTS,
  send: 8,
  pull: 5,
  deliverDelayed: 2,
  resolveNotices: 2,
  adjustClock: 1,
  restart: 1,
  changeRole: 1,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action as keyof typeof ACTION_WEIGHTS),
    })),
  ),
  tabIndex: fc.nat(1),
  /** Selects a record, a role or a clock offset. */
  selector: fc.nat(11),
});

/** What one device does at the same time as the others. Its steps run concurrently too. */
const turnArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 2 }),
  networkFault: fc.option(fc.constantFrom(...NETWORK_FAULTS), { nil: undefined, freq: 2 }),
  writeCountBeforeCrash: fc.oneof(
    { weight: 3, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.nat(4) },
  ),
});

export const scheduleArbitrary = fc.noBias(
  fc.array(fc.tuple(turnArbitrary, turnArbitrary, turnArbitrary), {
    minLength: 8,
    maxLength: 20,
    size: 'max',
  }),
);

export type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Turn = Schedule[number][number];
export type Step = Turn['steps'][number];

/** Empty when the device has no record for the edit. `serialNumber` makes each edit's values unique. */
export function buildEdit(
  { action, selector }: Step,
  { records }: Replica,
  serialNumber: number,
): RecordChange[] {
  const points = listVisibleRecords(records, 'points', SECTION_SCOPE).slice(0, 4);
  const point = points[selector % points.length];
  const [line] = listVisibleRecords(records, 'features', SECTION_SCOPE);
  const name = `P${serialNumber}`;
  if (action === 'insertPoints') return [buildPointInsert(name), buildPointInsert(`${name}-2`)];
  if (action === 'updatePoint' && point) return [buildUpdate('points', point, { x: serialNumber })];
  if (action === 'deletePoint' && point) return [buildDelete('points', point)];
  if (action === 'insertLine' && point)
    return [buildLineInsert(`L${serialNumber}`, [point.id, name]), buildPointInsert(name)];
  if (action === 'deleteLine' && line) return [buildDelete('features', line)];
  if (action !== 'setProgress') return [];
  const cell = { process_id: 'survey', status: 'in_progress', percent: selector, note: name } as const;
  return [buildInsert('progress_cells', SECTION_SCOPE, cell, 'section_survey')];
}
