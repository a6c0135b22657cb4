import { useMemo, useSyncExternalStore } from 'react';
import { isConnectionError } from '@/services/sync/firestoreBackend';
import type { OutboxEntry } from '@/services/sync/outboxes';
import type { ConflictNotice, PendingChange, RefusalNotice } from '@/types/sync';
import { useDirectory } from '../directory/useDirectory';
import { useServices } from '../useServices';
import { useMemberSession } from './useMemberSession';
import { useObservable } from '../useObservable';

export type SyncState = 'failed' | 'offline' | 'pending' | 'connecting' | 'downloading' | 'synced';

export interface SyncStatus {
  state: SyncState;
  pendingChanges: readonly PendingChange[];
  refusals: readonly RefusalNotice[];
  conflicts: readonly ConflictNotice[];
  outboxEntries: readonly OutboxEntry[];
  /** Records, photos and messages that wait for a connection. A chunk is part of its record. */
  pendingCount: number;
  /** Those that the server refused, and that wait for the user. */
  refusedCount: number;
  /** A failure that is being retried although the server is reachable. */
  error: unknown;
}

/** A record's chunks and files count as part of its change. */
function countItems(changes: readonly PendingChange[], entries: readonly OutboxEntry[]): number {
  const otherRecordIds = new Set(entries.map(({ recordId }) => recordId));
  changes.forEach(({ record_id }) => otherRecordIds.delete(record_id));
  return changes.filter(({ table }) => table !== 'chunks').length + otherRecordIds.size;
}

export function useSyncStatus(): SyncStatus {
  const session = useMemberSession();
  const { outboxes } = useServices();
  const memberId = useDirectory().roles.id;
  const pendingChanges = useObservable(session.replica.queue);
  const notices = useObservable(session.replica.notices);
  const connection = useObservable(session.connection);
  const errors = useObservable(session.errors);
  const isPrefetching = useObservable(session.isPrefetching);
  const isStale = useObservable(session.staleScopes).length > 0 || isPrefetching;
  const outboxEntries = useSyncExternalStore(outboxes.subscribe, () => outboxes.listEntries(memberId));

  return useMemo(() => {
    const refusals = notices.filter((notice) => notice.kind === 'refusal');
    const conflicts = notices.filter((notice) => notice.kind === 'conflict');
    const pendingCount = countItems(
      pendingChanges,
      outboxEntries.filter((entry) => !entry.error),
    );
    const refusedCount = countItems(
      refusals.map(({ change }) => change),
      outboxEntries.filter((entry) => entry.error),
    );
    const failures = [...errors.values()];
    const isOffline = connection === 'offline' || failures.some(isConnectionError);
    const [error] = connection === 'online' && !isOffline ? failures : [];
    let state: SyncState = isStale ? 'downloading' : 'synced';
    if (connection === 'connecting') state = 'connecting';
    if (pendingCount > 0) state = 'pending';
    if (isOffline) state = 'offline';
    if (refusedCount > 0 || error !== undefined) state = 'failed';
    return { state, pendingChanges, refusals, conflicts, outboxEntries, pendingCount, refusedCount, error };
  }, [pendingChanges, notices, connection, errors, isStale, outboxEntries]);
}
