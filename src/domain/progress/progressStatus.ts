import type { ProgressCellFields, ProgressStatus } from '@/types/records/progressCell';

export type CellProgress = Omit<ProgressCellFields, 'process_id'>;

/** The state of a cell that nobody has edited. */
export const INITIAL_PROGRESS: CellProgress = { status: 'not_started', percent: 0, note: '' };

/** The percentage that `status` fixes, if any. */
export function getImpliedPercent(status: ProgressStatus): number | undefined {
  return { not_started: 0, done: 100, in_progress: undefined, on_hold: undefined }[status];
}

/** The status after the user enters `percent`. Work on hold stays on hold. */
export function deriveStatus(status: ProgressStatus, percent: number): ProgressStatus {
  if (status === 'on_hold' || getImpliedPercent(status) === percent) return status;
  return percent === 100 ? 'done' : 'in_progress';
}

/** The fields of `next` that differ from `previous`. Status and percent constrain each other, so they stay a pair. */
export function diffProgress(previous: CellProgress, next: CellProgress): Partial<CellProgress> {
  const { status, percent, note, assignee_id } = next;
  return {
    ...((status !== previous.status || percent !== previous.percent) && { status, percent }),
    ...(note !== previous.note && { note }),
    ...(assignee_id !== previous.assignee_id && { assignee_id }),
  };
}
