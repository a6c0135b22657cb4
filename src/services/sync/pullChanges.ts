import { AppError } from '@/domain/AppError';
import type { Segment } from '@/domain/records/segments';
import { FORMAT_VERSION } from '@/types/directory';
import type { RecordVersion, SequenceCounter, SyncedRecord } from '@/types/sync';
import type { TableAddress } from './RecordCache';
import type { Replica } from './Replica';
import type { SyncBackend } from './SyncBackend';

const DEFAULT_PAGE_SIZE = 1_000;

interface PullContext {
  replica: Replica;
  backend: SyncBackend;
  pageSize?: number;
  signal?: AbortSignal;
}

/** Stores each full page, so that an interrupted download resumes, and returns the last page unstored. */
async function fetchTable(
  address: TableAddress,
  targetRevision: number,
  { replica, backend, pageSize = DEFAULT_PAGE_SIZE, signal }: PullContext,
): Promise<TableAddress & { segment: Segment }> {
  const { table, scope } = address;
  // A response that fails midway looks like a short page, so a page ends only at the target or at an empty response.
  const fetchPage = async (revision: number): Promise<SyncedRecord[]> => {
    const page = await backend.fetchRecords(table, scope, revision, pageSize);
    const lastRevision = page.at(-1)?.revision ?? targetRevision;
    const isComplete = page.length >= pageSize || lastRevision >= targetRevision;
    return isComplete ? page : page.concat(await fetchPage(lastRevision));
  };
  let afterRevision = replica.records.getCursor(address);
  let [records, tombstones] = await Promise.all([
    fetchPage(afterRevision),
    backend.fetchTombstones(table, scope, afterRevision),
  ]);
  for (;;) {
    const isLastPage = records.length < pageSize;
    const from = Math.min(afterRevision, targetRevision);
    afterRevision = isLastPage ? targetRevision : records[records.length - 1].revision;
    // An import record newer than the counter would show an import whose other records are not fetched yet.
    const isUsable = ({ revision }: RecordVersion): boolean =>
      table !== 'imports' || revision <= targetRevision;
    const versions = tombstones
      .concat(records.map((record) => ({ id: record.id, revision: record.revision, record })))
      .filter(isUsable);
    // A page can hold revisions above `targetRevision`, but the tombstones are complete only up to it.
    const page = { table, scope, segment: { from, to: Math.min(afterRevision, targetRevision), versions } };
    if (isLastPage || signal?.aborted) return page;
    await replica.addSegments([page]);
    records = await fetchPage(afterRevision);
    tombstones = [];
  }
}

/** Brings loaded tables of one scope up to `counter`. A table that has not changed costs no read. */
export async function pullChanges(
  addresses: TableAddress[],
  counter: SequenceCounter | undefined,
  context: PullContext,
): Promise<void> {
  if (!counter) return;
  if (counter.format_version > FORMAT_VERSION) throw new AppError('sync:updateRequired');
  const lastPages = await Promise.all(
    addresses.flatMap((address) => {
      const targetRevision = counter.table_revisions[address.table] ?? 0;
      const isBehind = context.replica.records.getCursor(address) < targetRevision;
      return isBehind ? fetchTable(address, targetRevision, context) : [];
    }),
  );
  // Stored together, so that a feature and its new vertices appear at once.
  if (lastPages.length > 0 && !context.signal?.aborted) await context.replica.addSegments(lastPages);
}
