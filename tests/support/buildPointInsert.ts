import type { RecordScope } from '@/types/records/table';

export function buildPointInsert(id: string, scope: RecordScope) {
  const fields = {
    name: id,
    x: 100,
    y: 200,
    kind: 'boundary',
    fix: 'manual',
    epochs: 0,
    measured_at: 0,
  } as const;
  return { table: 'points', op: 'insert', id, scope, fields } as const;
}
