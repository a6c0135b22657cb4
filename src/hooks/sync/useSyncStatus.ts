import { useMemo, useSyncExternalStore } from 'react';
import type { OutboxEntry } from '@/services/sync/outboxes';
import type { ConflictNotice, PendingChange, RefusalNotice } from '@/types/sync';
import { useDirectory } from '../directory/useDirectory';
import { useServices } from '../useServices';
import { useMemberSession, useObservableValue } from './useMemberSession';

export type SyncState = 'failed' | 'offline' | 'pending' | 'connecting' | 'synced';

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

function countRecords(changes: readonly PendingChange[]): number {
  return changes.filter(({ table }) => table !== 'chunks').length;
}

export function useSyncStatus(): SyncStatus {
  const session = useMemberSession();
  const { outboxes } = useServices();
  const memberId = useDirectory().roles.id;
  const pendingChanges = useObservableValue(session.replica.queue);
  const notices = useObservableValue(session.replica.notices);
  const connection = useObservableValue(session.connection);
  const errors = useObservableValue(session.errors);
  const outboxEntries = useSyncExternalStore(outboxes.subscribe, () => outboxes.listEntries(memberId));

  return useMemo(() => {
    const refusals = notices.filter((notice) => notice.kind === 'refusal');
    const conflicts = notices.filter((notice) => notice.kind === 'conflict');
    const refusedEntryCount = outboxEntries.filter((entry) => entry.error !== undefined).length;
    const pendingCount = countRecords(pendingChanges) + outboxEntries.length - refusedEntryCount;
    const refusedCount = countRecords(refusals.map(({ change }) => change)) + refusedEntryCount;
    const [error] = connection === 'online' ? errors.values() : [];
    let state: SyncState = connection === 'online' ? 'synced' : connection;
    if (pendingCount > 0 && connection !== 'offline') state = 'pending';
    if (refusedCount > 0 || error !== undefined) state = 'failed';
    return { state, pendingChanges, refusals, conflicts, outboxEntries, pendingCount, refusedCount, error };
  }, [pendingChanges, notices, connection, errors, outboxEntries]);
}
