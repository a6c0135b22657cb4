import { AppError } from '@/domain/AppError';
import { getRecordScope } from '@/domain/records/recordChanges';
import { measureJsonBytes } from '@/domain/records/recordFields';
import { groupBySave } from '@/domain/records/saveOrder';
import { buildRefusal } from '@/domain/records/settleResults';
import { FORMAT_VERSION } from '@/types/directory';
import { type ChangeResult, type Changeset, changesetPayloadSchema, type SentChange } from '@/types/sync';
import { applyChanges, type ChangesetOutcome, refuseSaves } from './applyChanges';
import type { DocumentTransaction } from './DocumentTransaction';

type StoredChangeset = Changeset & { received_at: { toMillis(): number }; results?: string };

/** With recomputed fields, which are about as large as the payload, the results stay under Firestore's 1 MiB. */
const MAX_REMOTE_VERSION_BYTES = 300 * 1024;

function parsePayload({ payload, sent_at }: Changeset): SentChange[] | undefined {
  try {
    return Number.isFinite(sent_at) ? changesetPayloadSchema.parse(JSON.parse(payload)) : undefined;
  } catch {
    return undefined;
  }
}

function truncateRemoteVersions(results: ChangeResult[]): ChangeResult[] {
  let byteCount = 0;
  return results.map((result) => {
    if (result.status === 'refused' || !result.remote) return result;
    byteCount += measureJsonBytes(result.remote);
    if (byteCount <= MAX_REMOTE_VERSION_BYTES) return result;
    const { x, y, h } = result.remote.fields;
    return { ...result, remote: { ...result.remote, fields: { x, y, h }, is_truncated: true } };
  });
}

async function decideChangeset(
  transaction: DocumentTransaction,
  changesetId: string,
  changeset: StoredChangeset,
  failureCount: number,
): Promise<ChangesetOutcome> {
  const isSupported = changeset.format_version === FORMAT_VERSION;
  const changes = isSupported ? parsePayload(changeset) : undefined;
  if (!changes) {
    const error = isSupported
      ? new AppError('sync:invalidRecord', { field: 'payload' })
      : new AppError('sync:updateRequired');
    return { results: [buildRefusal({ id: changesetId }, error)], obsoleteChunkPaths: [] };
  }
  const saves = groupBySave(changes);
  const attemptedSaves = saves.slice(0, Math.floor(saves.length / 2 ** failureCount));
  if (attemptedSaves.length === 0) return refuseSaves(saves[0], new AppError('sync:serverFailure'));
  return applyChanges(transaction, {
    author: { id: changeset.owner_id, org_id: changeset.org_id },
    scope: getRecordScope(changeset),
    changes: attemptedSaves.flat(),
    sentAt: changeset.sent_at,
    receivedAt: changeset.received_at.toMillis(),
  });
}

/**
 * Replaces the payload of the changeset at `path` with its results. Idempotent: a changeset that has results is
 * left as it is. Each of `failureCount` earlier failures halves the saves that are attempted, until the first one
 * is refused. The device sends the saves without a result again, so only a save that fails alone is refused.
 */
export async function processChangeset(
  transaction: DocumentTransaction,
  path: string,
  failureCount: number = 0,
): Promise<ChangesetOutcome> {
  const [changeset] = (await transaction.getDocuments([path])) as [StoredChangeset?];
  if (!changeset || changeset.results !== undefined) {
    return { results: JSON.parse(changeset?.results ?? '[]'), obsoleteChunkPaths: [] };
  }
  const changesetId = path.slice(path.lastIndexOf('/') + 1);
  const outcome = await decideChangeset(transaction, changesetId, changeset, failureCount);
  const results = truncateRemoteVersions(outcome.results);
  const { payload, ...envelope } = changeset;
  transaction.setDocument(path, { ...envelope, results: JSON.stringify(results) });
  return { ...outcome, results };
}
