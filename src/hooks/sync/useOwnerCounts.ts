import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import { countRecordsByOwner, listOwnedTables } from '@/domain/records/ownershipTransfer';
import type { RecordScope } from '@/types/records/table';
import type { SyncedRecord } from '@/types/sync';
import { useMemberSession } from './useMemberSession';

/** The number of records in `scope`, by member id. */
export function useOwnerCounts(scope: RecordScope): ReadonlyMap<string, number> {
  const { records } = useMemberSession().replica;
  const countRecords = useMemo(
    () => lruMemoize((...lists: (readonly SyncedRecord[])[]) => countRecordsByOwner(lists)),
    [],
  );
  return useSyncExternalStore(records.subscribe, () =>
    countRecords(...listOwnedTables(scope).map((table) => records.listRecords(table, scope))),
  );
}
