import { buildChangeset, getPartId, selectBatch, selectParts } from '@/domain/records/buildChangeset';
import type { Author } from '@/domain/records/recordFields';
import { buildDenialResults } from '@/domain/records/settleResults';
import type { ChangeResult, ClockReading, PendingChange } from '@/types/sync';
import type { SyncBackend } from './SyncBackend';

/** Sends the start of a queue to the server. It changes nothing on the device. */
export class ChangesetSender {
  /** Only saves requests: a repeated upload changes nothing. */
  private readonly uploadedPartIds = new Set<string>();

  constructor(
    private readonly author: Author,
    private readonly backend: SyncBackend,
    private readonly readClock: () => ClockReading,
  ) {}

  /**
   * Resolves to the results of one changeset, or of a whole large save: a part that stayed in the queue would show as
   * applied, even if it lost a conflict.
   */
  async submitNextBatch(queue: readonly PendingChange[], preferredBytes?: number): Promise<ChangeResult[]> {
    const batch = selectBatch(queue, preferredBytes);
    const parts = selectParts(queue, batch);
    const results = await this.submitBatch(batch, parts);
    const isAccepted = results.length === batch.length && results.every(({ status }) => status !== 'refused');
    if (parts.length === 0 || !isAccepted) return results;
    return results.concat(await this.submitNextBatch(queue.slice(batch.length), preferredBytes));
  }

  private async submitBatch(batch: PendingChange[], parts: PendingChange[][]): Promise<ChangeResult[]> {
    const { author, backend, readClock } = this;
    for (const part of parts.filter((candidate) => !this.uploadedPartIds.has(getPartId(candidate)))) {
      await backend.uploadPart(getPartId(part), buildChangeset(author, part, readClock()));
      this.uploadedPartIds.add(getPartId(part));
    }
    // `id` was stored with the change, so every attempt, in any tab or run, uses one idempotency key.
    const [{ id, scope }] = batch;
    const response = await backend.submitChangeset(id, buildChangeset(author, batch, readClock(), parts));
    if (response !== 'denied') return response;
    return (await backend.cancelChangeset(id, scope)) ?? buildDenialResults(batch);
  }
}
