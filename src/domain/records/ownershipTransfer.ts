import type { RecordScope } from '@/types/records/table';
import type { TableName } from '@/types/records/tables';
import { getTableDefinition, listReplicatedTables } from './scopes';

export function listOwnedTables(scope: RecordScope): TableName[] {
  return listReplicatedTables(scope).filter((table) => !getTableDefinition(table).isServerOwned);
}

export function countRecordsByOwner(recordLists: (readonly { owner_id: string }[])[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { owner_id } of recordLists.flat()) counts.set(owner_id, (counts.get(owner_id) ?? 0) + 1);
  return counts;
}
