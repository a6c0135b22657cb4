import type { Site } from '@/types/directory';
import type { ProgressCell } from '@/types/records/progressCell';
import type { WorkProcess } from '@/types/records/workProcess';

export interface ProgressSummary {
  /** Mean over all cells, rounded down so that 100 means finished. Absent when there is no cell. */
  percent?: number;
  onHoldCount: number;
  /** The member's own unfinished cells. */
  assignedCount: number;
}

export interface SiteSummary extends ProgressSummary {
  site: Site;
  lastActivityAt?: number;
  /** False while the site's processes have not been pulled. */
  isCurrent: boolean;
}

export function isProcessInSection(process: Pick<WorkProcess, 'section_id'>, sectionId: string): boolean {
  return process.section_id === null || process.section_id === sectionId;
}

export function getProgressCellId(sectionId: string, processId: string): string {
  return `${sectionId}_${processId}`;
}

export function isOpenAssignment(
  cell: Pick<ProgressCell, 'status' | 'assignee_id'>,
  memberId: string,
): boolean {
  return cell.assignee_id === memberId && cell.status !== 'done';
}

/** A cell that nobody has edited counts as 0%. A cell of a deleted process does not count. */
export function summarizeProgress(
  sectionIds: readonly string[],
  processes: readonly Pick<WorkProcess, 'id' | 'section_id'>[],
  cells: readonly Pick<ProgressCell, 'id' | 'status' | 'percent' | 'assignee_id'>[],
  memberId: string,
): ProgressSummary {
  const cellsById = new Map(cells.map((cell) => [cell.id, cell]));
  const matrixCells = sectionIds.flatMap((sectionId) =>
    processes
      .filter((process) => isProcessInSection(process, sectionId))
      .map((process) => cellsById.get(getProgressCellId(sectionId, process.id))),
  );
  const percentSum = matrixCells.reduce((sum, cell) => sum + (cell?.percent ?? 0), 0);
  return {
    percent: matrixCells.length > 0 ? Math.floor(percentSum / matrixCells.length) : undefined,
    onHoldCount: matrixCells.filter((cell) => cell?.status === 'on_hold').length,
    assignedCount: matrixCells.filter((cell) => cell && isOpenAssignment(cell, memberId)).length,
  };
}
