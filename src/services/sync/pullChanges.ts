import { AppError } from '@/domain/AppError';
import type { Segment } from '@/domain/records/segments';
import { FORMAT_VERSION } from '@/types/directory';
import type { SequenceCounter, SyncedRecord } from '@/types/sync';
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

type Page = TableAddress & { segment: Segment };

/** Whether `page` can be stored before the rest of its pull without showing a part of a save. */
async function canStoreEarly({ table, scope, segment }: Page, replica: Replica): Promise<boolean> {
  // Another tab may have stored the records that `segment` replaces or deletes.
  await replica.reloadState();
  const { records, scopeStatuses } = replica;
  const isFirstDownload = !scopeStatuses.areDownloaded([scope]);
  return segment.versions.every(
    ({ id, revision, record }) =>
      !records.hasHistory(table, scope, id) &&
      // A new record with an `import_id` stays hidden until its import record is stored.
      (!record || (revision <= segment.to && (isFirstDownload || record.import_id !== undefined))),
  );
}

/** Stores the leading full pages that allow it, so that an interrupted download resumes, and returns the others. */
async function fetchTable(
  address: TableAddress,
  targetRevision: number,
  { replica, backend, pageSize = DEFAULT_PAGE_SIZE, signal }: PullContext,
): Promise<Page[]> {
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
  const pages: Page[] = [];
  for (;;) {
    const isLastPage = records.length < pageSize;
    const from = Math.min(afterRevision, targetRevision);
    afterRevision = isLastPage ? targetRevision : records[records.length - 1].revision;
    const versions = tombstones.concat(
      records.map((record) => ({ id: record.id, revision: record.revision, record })),
    );
    // A page can hold revisions above `targetRevision`, but the tombstones are complete only up to it.
    const page = { table, scope, segment: { from, to: Math.min(afterRevision, targetRevision), versions } };
    if (isLastPage || signal?.aborted) return [...pages, page];
    if (pages.length === 0 && table !== 'imports' && (await canStoreEarly(page, replica)))
      await replica.addSegments([page]);
    else pages.push(page);
    records = await fetchPage(afterRevision);
    tombstones = [];
  }
}

/**
 * The queries of a pull share no snapshot, so they can return a part of an import, an undo or a large save that was
 * written after `counter`. Reads the counter again only if `pages` can be affected.
 */
async function isPullTorn(pages: Page[], counter: SequenceCounter, backend: SyncBackend): Promise<boolean> {
  const canBeAffected = pages.some(
    ({ table, segment }) =>
      table === 'imports' ||
      segment.from < (counter.large_save_revision ?? 0) ||
      segment.versions.some(({ revision }) => revision > counter.sequence_number),
  );
  if (!canBeAffected) return false;
  const latest = await backend.fetchCounter(pages[0].scope);
  return (
    latest?.large_save_revision !== counter.large_save_revision ||
    latest?.table_revisions.imports !== counter.table_revisions.imports
  );
}

/**
 * Brings loaded tables of one scope up to `counter`. A table that has not changed costs no read. Resolves to false,
 * with no visible change, if the pull needs the next counter.
 */
export async function pullChanges(
  addresses: TableAddress[],
  counter: SequenceCounter | undefined,
  context: PullContext,
): Promise<boolean> {
  if (!counter) return true;
  if (counter.format_version > FORMAT_VERSION) throw new AppError('sync:updateRequired');
  const { replica, backend, signal } = context;
  const getTargetRevision = ({ table }: TableAddress): number => counter.table_revisions[table] ?? 0;
  const outdated = addresses.filter(
    (address) => replica.records.getCursor(address) < getTargetRevision(address),
  );
  if (outdated.length === 0) return true;
  if (counter.is_locked) return false;
  const pages = (
    await Promise.all(outdated.map((address) => fetchTable(address, getTargetRevision(address), context)))
  ).flat();
  if (await isPullTorn(pages, counter, backend)) return false;
  // Stored together, so that an import, or a feature and its new vertices, appear at once.
  if (!signal?.aborted) await replica.addSegments(pages);
  return true;
}
