import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import type { Replica } from '@/services/sync/Replica';
import { listVisibleRecords } from '@/services/sync/visibleRecords';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordChange } from '@/types/records/tables';
import { InjectedError } from '../../support/sync/faults';
import { buildLineInsert, buildPointInsert, SECTION_SCOPE } from '../../support/sync/fixtures';
import { MemoryServer } from '../../support/sync/MemoryServer';
import { buildPointInserts } from '../../support/sync/replacingImport';
import { runSchedule, type Workload } from '../../support/sync/runSchedule';
import { scheduleArbitrary } from '../../support/sync/schedule';

// With three changes per changeset, the replacements need three changesets and an undo needs four.
vi.mock('@/types/sync', async (importOriginal) => ({
  ...(await importOriginal<object>()),
  MAX_CHANGESET_CHANGE_COUNT: 3,
}));
const REPLACED_COUNT = 7;
const ADDED_COUNT = 3;
const ORIGINAL_X = 100;

function readSection({ records }: Replica) {
  const points = listVisibleRecords(records, 'points', SECTION_SCOPE);
  return {
    imports: listVisibleRecords(records, 'imports', SECTION_SCOPE),
    features: listVisibleRecords(records, 'features', SECTION_SCOPE),
    replaced: points.filter(({ name }) => name.startsWith('K')),
    added: points.filter(({ import_id }) => import_id),
  };
}

/** An import that puts all of its points at X = `serialNumber`, or the undo of the present one. */
function buildImportOrUndo(replica: Replica, serialNumber: number): RecordChange[] {
  const { imports, replaced, added } = readSection(replica);
  const updates = replaced.map((point) =>
    buildUpdate('points', point, { x: imports.length > 0 ? ORIGINAL_X : serialNumber }),
  );
  if (imports.length > 0)
    return [
      ...updates,
      ...added.map((point) => buildDelete('points', point)),
      ...imports.map((record) => buildDelete('imports', record)),
    ];
  const import_id = `import${serialNumber}`;
  return [
    ...updates,
    ...Array.from({ length: ADDED_COUNT }, (_, index) =>
      buildPointInsert(`N${serialNumber}-${index}`, { x: serialNumber, import_id }),
    ),
    buildInsert(
      'imports',
      SECTION_SCOPE,
      { file_name: 'plan.sim', imported_at: serialNumber, chunk_ids: [] },
      import_id,
    ),
  ];
}

/** A line through imported points, which makes the server refuse an undo, its deletion, or a new point. */
function buildColleagueEdit(replica: Replica, serialNumber: number): RecordChange[] {
  const { features, added } = readSection(replica);
  if (features.length > 0) return [buildDelete('features', features[0])];
  return [
    added.length > 0
      ? buildLineInsert(
          `L${serialNumber}`,
          added.slice(-2).map(({ id }) => id),
        )
      : buildPointInsert(`P${serialNumber}`),
  ];
}

/** A change of the device lost a conflict on `point`, and the device has yet to pull the version that won. */
function isAwaitingWinner({ notices }: Replica, point: SurveyPoint) {
  return notices
    .getValue()
    .some(
      (notice) =>
        notice.kind === 'conflict' &&
        notice.winner === 'remote' &&
        notice.change.record_id === point.id &&
        notice.remote.revision > point.revision,
    );
}

/**
 * Every visible import has all of its added points, and one save wrote all replaced points. That save is an undo or a
 * visible import, unless the device's undo lost every replaced point to a later save that it has yet to pull.
 */
function isWhole(replica: Replica) {
  const { imports, replaced, added } = readSection(replica);
  // The first download of the initial points arrives in pages.
  if (imports.length + added.length === 0 && replaced.every(({ x }) => x === ORIGINAL_X)) return true;
  const { x } = replaced[0];
  return (
    replaced.filter((point) => point.x === x).length === REPLACED_COUNT &&
    added.length === imports.length * ADDED_COUNT &&
    added.every(({ import_id }) => imports.some(({ id }) => id === import_id)) &&
    (x === ORIGINAL_X ||
      imports.some(({ imported_at }) => imported_at === x) ||
      replaced.every((point) => isAwaitingWinner(replica, point)))
  );
}

it('never shows a part of an import or of its undo on any device, over 100 schedules', async () => {
  const counts = { writtenParts: 0, refusedUndos: 0, crashesWhileLocked: 0, rejectedTransactions: 0 };
  const delaysArbitrary = fc.noBias(fc.array(fc.nat(40), { minLength: 101, maxLength: 101 }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(scheduleArbitrary, { minLength: 3, maxLength: 3 }),
      delaysArbitrary,
      fc.noBias(fc.integer({ min: 1, max: 3 })),
      fc.boolean(),
      async (schedules, delays, maxPointWriteCount, hasTwoImporters) => {
        let time = Date.UTC(2026, 0, 1);
        const getTime = () => (time += 1_000);
        const server = new MemoryServer(getTime);
        let requestCount = 0;
        // Delays, in microtasks, interleave the queries of a pull with the transactions of a large save.
        const delayRequest = async () => {
          const delay = delays[requestCount++ % delays.length];
          for (let index = 0; index < delay * 5; index += 1) await undefined;
          return delay;
        };
        server.beforeQuery = delayRequest;
        server.beforeTransaction = async () => {
          if (
            (await delayRequest()) > 3 ||
            (await server.listDocuments(SECTION_SCOPE, 'large_saves')).length === 0
          )
            return;
          counts.crashesWhileLocked += 1;
          throw new InjectedError('The function was killed');
        };
        const sizeError = new Error('Transaction too big');
        server.beforeCommit = (writes) => {
          const countWrites = (collectionName: string) =>
            writes.filter(({ path }) => path.includes(`/${collectionName}/`)).length;
          if (countWrites('large_saves') > 0 && countWrites('points') > maxPointWriteCount) throw sizeError;
        };
        const partialViews: unknown[] = [];
        const workload: Workload = {
          initialChanges: buildPointInserts(REPLACED_COUNT),
          buildEdit: (_, replica, serialNumber, deviceIndex) =>
            [buildImportOrUndo, hasTwoImporters ? buildImportOrUndo : () => [], buildColleagueEdit][
              deviceIndex
            ](replica, 1_000 + serialNumber),
          inspectReplica: (replica) => isWhole(replica) || partialViews.push(readSection(replica)),
        };
        const results = await runSchedule(server, schedules.flat(), getTime, workload);
        expect(partialViews.slice(0, 1)).toEqual([]);
        if (!hasTwoImporters) expect(results.filter(({ status }) => status === 'superseded')).toEqual([]);
        expect(server.permanentFailures.filter((error) => error !== sizeError)).toEqual([]);
        counts.rejectedTransactions += server.permanentFailures.length;
        const changesets = await server.listDocuments(SECTION_SCOPE, 'changesets');
        counts.writtenParts += changesets.filter((changeset) => changeset.results === '[]').length;
        counts.refusedUndos += results.filter(
          (result) => result.status === 'refused' && result.reason.code === 'sync:pointInUse',
        ).length;
      },
    ),
    { seed: 20260101, numRuns: 100, endOnFailure: true },
  );
  for (const [name, count] of Object.entries(counts)) expect(count, name).toBeGreaterThan(10);
});
