import { FORMAT_VERSION } from '@/types/directory';
import {
  type Changeset,
  type ClockReading,
  MAX_CHANGESET_BYTES,
  MAX_CHANGESET_CHANGE_COUNT,
  type PendingChange,
  type SentChange,
} from '@/types/sync';
import { type Author, measureJsonBytes } from './recordFields';
import { getScopeKey } from './scopes';

const MAX_SUSPENSION_MS = 14 * 24 * 3_600_000;

/**
 * Time since the edit. The monotonic clock ignores a clock adjustment but stops while the device sleeps, so a
 * wall-clock interval that exceeds it by up to MAX_SUSPENSION_MS counts as sleep.
 */
function computeAgeMs({ created_at, monotonic_time }: PendingChange, now: ClockReading): number {
  const wallAgeMs = now.timestamp - created_at;
  if (monotonic_time.clock_id !== now.monotonic.clock_id) return wallAgeMs;
  const monotonicAgeMs = Math.round(now.monotonic.elapsed_ms - monotonic_time.elapsed_ms);
  const suspensionMs = wallAgeMs - monotonicAgeMs;
  return suspensionMs >= 0 && suspensionMs <= MAX_SUSPENSION_MS ? wallAgeMs : monotonicAgeMs;
}

function omitDeviceFields({ scope, monotonic_time, record_name, ...change }: PendingChange): SentChange {
  return change;
}

/** The longest prefix of `queue` that fits one changeset. It splits a save only if that save alone is too large. */
export function selectBatch(queue: readonly PendingChange[]): PendingChange[] {
  let byteCount = 1;
  let changeCount = 0;
  for (const change of queue) {
    byteCount += measureJsonBytes(omitDeviceFields(change)) + 1;
    const isFull = byteCount > MAX_CHANGESET_BYTES || changeCount === MAX_CHANGESET_CHANGE_COUNT;
    if (changeCount > 0 && (isFull || getScopeKey(change.scope) !== getScopeKey(queue[0].scope))) {
      const saveStartIndex = queue.findIndex(({ save_id }) => save_id === change.save_id);
      return queue.slice(0, saveStartIndex > 0 ? saveStartIndex : changeCount);
    }
    changeCount += 1;
  }
  return [...queue];
}

export function buildChangeset(author: Author, batch: PendingChange[], now: ClockReading): Changeset {
  const sentChanges = batch.map((change) => ({
    ...omitDeviceFields(change),
    created_at: now.timestamp - computeAgeMs(change, now),
  }));
  return {
    owner_id: author.id,
    org_id: author.org_id,
    ...batch[0].scope,
    format_version: FORMAT_VERSION,
    tables: [...new Set(batch.map(({ table }) => table))],
    payload: JSON.stringify(sentChanges),
    sent_at: now.timestamp,
  };
}
