import { lruMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { findVisibleRecord, listVisibleRecords } from '@/services/sync/visibleRecords';
import type { RecordScope } from '@/types/records/table';
import type { StoredRecord, TableName } from '@/types/records/tables';
import { useOpenSite } from '../site/useOpenSite';
import { useMemberSession } from '../sync/useMemberSession';

// Every list has the pending changes applied, is in no particular order, and keeps its identity until it changes.

type RecordsGetter = <Table extends TableName>(
  table: Table,
  scope: RecordScope,
) => readonly StoredRecord<Table>[];

function useSiteScopes(): RecordScope[] {
  const { site, sections } = useOpenSite();
  return useMemo(
    () => [null, ...sections.map(({ id }) => id)].map((section_id) => ({ site_id: site.id, section_id })),
    [site.id, sections],
  );
}

/** Reads the current records without subscribing to them. */
export function useRecordsGetter(): RecordsGetter {
  const { records } = useMemberSession().replica;
  return useCallback((table, scope) => listVisibleRecords(records, table, scope), [records]);
}

export function useRecords<Table extends TableName>(
  table: Table,
  scope: RecordScope,
): readonly StoredRecord<Table>[] {
  const { records } = useMemberSession().replica;
  return useSyncExternalStore(records.subscribe, () => listVisibleRecords(records, table, scope));
}

/** The records of the selected section. */
export function useSectionRecords<Table extends TableName>(table: Table): readonly StoredRecord<Table>[] {
  return useRecords(table, useOpenSite().sectionScope);
}

/** The site-level records, then those of each section that the member may see. */
export function useSiteRecords<Table extends TableName>(table: Table): readonly StoredRecord<Table>[] {
  const { records } = useMemberSession().replica;
  const scopes = useSiteScopes();
  const concatLists = useMemo(
    () => lruMemoize((...lists: (readonly StoredRecord<Table>[])[]) => lists[0].concat(...lists.slice(1))),
    [],
  );
  return useSyncExternalStore(records.subscribe, () =>
    concatLists(...scopes.map((scope) => listVisibleRecords(records, table, scope))),
  );
}

/** A record anywhere in the open site. */
export function useRecord<Table extends TableName>(
  table: Table,
  id: string | undefined,
): StoredRecord<Table> | undefined {
  const { records } = useMemberSession().replica;
  const scopes = useSiteScopes();
  return useSyncExternalStore(records.subscribe, () =>
    id === undefined ? undefined : findVisibleRecord(records, table, scopes, id),
  );
}

/** Finds records anywhere in the open site in O(1). The function's identity changes when the table does. */
export function useRecordLookup<Table extends TableName>(
  table: Table,
): (id: string) => StoredRecord<Table> | undefined {
  const { records } = useMemberSession().replica;
  const scopes = useSiteScopes();
  const createLookup = useMemo(
    () =>
      lruMemoize(
        (..._lists: unknown[]) =>
          (id: string) =>
            findVisibleRecord(records, table, scopes, id),
      ),
    [records, table, scopes],
  );
  return useSyncExternalStore(records.subscribe, () =>
    createLookup(...scopes.map((scope) => listVisibleRecords(records, table, scope))),
  );
}
