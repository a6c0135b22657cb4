import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import type { WorkProcess } from '@/types/records/workProcess';
import { buildInsert, buildUpdate } from '../records/recordChanges';

/** Common processes first, then each section's own, in the order of `sectionIds`. */
export function sortProcesses<Process extends Pick<WorkProcess, 'id' | 'section_id' | 'order'>>(
  processes: readonly Process[],
  sectionIds: readonly string[],
): Process[] {
  const sectionRanks = new Map<string | null, number>(sectionIds.map((id, index) => [id, index]));
  const getRank = ({ section_id }: Process): number => sectionRanks.get(section_id) ?? -1;
  // Two managers who add a process offline choose the same `order`; the id then decides on every device.
  return [...processes].sort(
    (left, right) =>
      getRank(left) - getRank(right) || left.order - right.order || (left.id < right.id ? -1 : 1),
  );
}

/** `siblings` are the sorted processes of `scope`. */
export function buildProcessInsert(
  scope: RecordScope,
  siblings: readonly WorkProcess[],
  name: string,
): RecordChange {
  return buildInsert('processes', scope, { name, order: (siblings.at(-1)?.order ?? -1) + 1 });
}

/** Exchanges the sorted `siblings` at `index` and `index + 1`. */
export function buildProcessSwap(siblings: readonly WorkProcess[], index: number): RecordChange[] {
  const reordered = [...siblings];
  reordered.splice(index, 2, siblings[index + 1], siblings[index]);
  return reordered.flatMap((process, order) =>
    process.order === order ? [] : buildUpdate('processes', process, { order }),
  );
}
