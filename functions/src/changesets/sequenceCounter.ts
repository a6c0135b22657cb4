import { AppError } from '@/domain/AppError';
import { FORMAT_VERSION } from '@/types/directory';
import type { TableName } from '@/types/records/tables';
import type { SequenceCounter } from '@/types/sync';

export function getCounterPath(scopePath: string): string {
  return `${scopePath}/counters/sequence`;
}

export class ScopeLockedError extends AppError {
  constructor(readonly scopePath: string) {
    super('sync:scopeLocked');
  }
}

/** Every transaction that writes to a scope, or depends on all of its records, checks this first. */
export function assertScopeUnlocked(scopePath: string, counter: Partial<SequenceCounter> | undefined): void {
  if (counter?.is_locked) throw new ScopeLockedError(scopePath);
}

/** `writes` is not empty, and is in ascending order of revision. */
export function advanceCounter(
  counter: SequenceCounter | undefined,
  writes: { table: TableName; revision: number }[],
  updatedAt: number,
): SequenceCounter {
  return {
    ...counter,
    format_version: FORMAT_VERSION,
    sequence_number: writes[writes.length - 1].revision,
    table_revisions: {
      ...counter?.table_revisions,
      ...Object.fromEntries(writes.map(({ table, revision }) => [table, revision])),
    },
    created_at: counter?.created_at ?? updatedAt,
    updated_at: updatedAt,
  };
}
