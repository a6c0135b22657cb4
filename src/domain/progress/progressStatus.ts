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
