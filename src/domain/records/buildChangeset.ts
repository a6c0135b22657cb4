import { FORMAT_VERSION } from '@/types/directory';
import {
  type Changeset,
  type ClockReading,
  MAX_CHANGESET_BYTES,
  MAX_CHANGESET_CHANGE_COUNT,
  MAX_LARGE_SAVE_CHANGE_COUNT,
  MAX_LARGE_SAVE_PART_COUNT,
  type PendingChange,
  type SentChange,
} from '@/types/sync';
import { type Author, measureJsonBytes } from './recordFields';
import { isStagedChange } from './saveOrder';
import { getScopeKey, getTableDefinition } from './scopes';

const MAX_SUSPENSION_MS = 14 * 24 * 3_600_000;
const PART_ID_SUFFIX = '-part';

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

function buildSentChange(change: PendingChange, createdAt: number = change.created_at): SentChange {
  return {
    id: change.id,
    save_id: change.save_id,
    queue_id: change.queue_id,
    table: change.table,
    op: change.op,
    record_id: change.record_id,
    payload: change.payload,
    base_revision: change.base_revision,
    base_change_id: change.base_change_id,
    pulled_revision: change.pulled_revision,
    coordinate_system: change.coordinate_system,
    recomputed_point_ids: change.recomputed_point_ids,
    created_at: createdAt,
  } satisfies Record<Exclude<keyof SentChange, 'part_ids'>, unknown>;
}

/**
 * Where to end a batch that cannot include `queue[limitIndex]`: before that change's save if possible, otherwise
 * after the save's staged changes, so that its visible changes share one transaction.
 */
function findSplitIndex(queue: readonly PendingChange[], limitIndex: number): number {
  const saveStartIndex = queue.findIndex(({ save_id }) => save_id === queue[limitIndex].save_id);
  if (saveStartIndex > 0) return saveStartIndex;
  const visibleIndex = queue.slice(0, limitIndex).findIndex((change) => !isStagedChange(change));
  return visibleIndex > 0 ? visibleIndex : limitIndex;
}

function canShareChangeset(head: PendingChange, change: PendingChange): boolean {
  // The rules deny a whole changeset for one table that needs a higher role, which must not refuse earlier saves.
  const needsHigherRole = getTableDefinition(change.table).minimumRole !== undefined;
  return (
    getScopeKey(change.scope) === getScopeKey(head.scope) &&
    (!needsHigherRole || change.save_id === head.save_id)
  );
}

/**
 * The longest prefix of `queue` that fits `preferredBytes`. The visible changes of the first save may exceed that,
 * and are split only if they exceed one changeset.
 */
export function selectBatch(
  queue: readonly PendingChange[],
  preferredBytes: number = MAX_CHANGESET_BYTES,
): PendingChange[] {
  const [head] = queue;
  let byteCount = 1;
  const limitIndex = queue.findIndex((change, index) => {
    byteCount += measureJsonBytes(buildSentChange(change)) + 1;
    const isSeparable = change.save_id !== head.save_id || isStagedChange(head);
    const isFull =
      byteCount > (isSeparable ? preferredBytes : MAX_CHANGESET_BYTES) ||
      index === MAX_CHANGESET_CHANGE_COUNT;
    return index > 0 && (isFull || !canShareChangeset(head, change));
  });
  return queue.slice(0, limitIndex < 0 ? queue.length : findSplitIndex(queue, limitIndex));
}

/**
 * If `batch`, a prefix of `queue`, ends within the visible changes of a save, the batches that hold the rest of that
 * save in the same scope. The server applies them together with `batch`, as one large save.
 */
export function selectParts(
  queue: readonly PendingChange[],
  batch: readonly PendingChange[],
): PendingChange[][] {
  if (batch.every(isStagedChange)) return [];
  const [{ save_id, scope }] = batch;
  const endIndex = queue.findIndex(
    (change) => change.save_id !== save_id || getScopeKey(change.scope) !== getScopeKey(scope),
  );
  const save = endIndex < 0 ? queue : queue.slice(0, endIndex);
  const parts: PendingChange[][] = [];
  for (let index = batch.length; index < save.length && parts.length < MAX_LARGE_SAVE_PART_COUNT;) {
    const part = selectBatch(save.slice(index));
    index += part.length;
    if (index > MAX_LARGE_SAVE_CHANGE_COUNT) break;
    parts.push(part);
  }
  return parts;
}

/** Differs from the id under which the server stores the part's results, so an unused part never blocks the queue. */
export function getPartId([{ id }]: readonly SentChange[]): string {
  return `${id}${PART_ID_SUFFIX}`;
}

export function isPartId(changesetId: string): boolean {
  return changesetId.endsWith(PART_ID_SUFFIX);
}

export function buildChangeset(
  author: Author,
  batch: PendingChange[],
  now: ClockReading,
  parts: readonly PendingChange[][] = [],
): Changeset {
  const sentChanges = batch.map((change) =>
    buildSentChange(change, now.timestamp - computeAgeMs(change, now)),
  );
  if (parts.length > 0) sentChanges[0].part_ids = parts.map(getPartId);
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
