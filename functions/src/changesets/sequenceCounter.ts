import { FORMAT_VERSION } from '@/types/directory';
import type { TableName } from '@/types/records/tables';
import type { SequenceCounter } from '@/types/sync';

export function getCounterPath(scopePath: string): string {
  return `${scopePath}/counters/sequence`;
}

/** `writes` is not empty, and is in ascending order of revision. */
export function advanceCounter(
  counter: SequenceCounter | undefined,
  writes: { table: TableName; revision: number }[],
  updatedAt: number,
): SequenceCounter {
  return {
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
