import { getRecordScope } from '@/domain/records/recordChanges';
import { measureJsonBytes } from '@/domain/records/recordFields';
import { FORMAT_VERSION } from '@/types/directory';
import { type ChangeResult, type Changeset, changesetPayloadSchema, type SentChange } from '@/types/sync';
import type { ChangesetContent } from './applyChanges';
import type { DocumentTransaction } from './DocumentTransaction';

export type StoredChangeset = Changeset & { received_at: { toMillis(): number }; results?: string };

/** With recomputed fields, which are about as large as the payload, the results stay under Firestore's 1 MiB. */
const MAX_REMOTE_VERSION_BYTES = 300 * 1024;

function parsePayload({ payload, sent_at }: Changeset): SentChange[] | undefined {
  try {
    return Number.isFinite(sent_at) ? changesetPayloadSchema.parse(JSON.parse(payload)) : undefined;
  } catch {
    return undefined;
  }
}

/** Gives the same results if a prefix of `results` has been truncated before. */
export function truncateRemoteVersions(results: ChangeResult[]): ChangeResult[] {
  let byteCount = 0;
  return results.map((result) => {
    if (result.status === 'refused' || !result.remote) return result;
    byteCount += result.remote.is_truncated ? Infinity : measureJsonBytes(result.remote);
    if (byteCount <= MAX_REMOTE_VERSION_BYTES) return result;
    const { x, y, h } = result.remote.fields;
    return { ...result, remote: { ...result.remote, fields: { x, y, h }, is_truncated: true } };
  });
}

export async function readChangesets(
  transaction: DocumentTransaction,
  paths: string[],
): Promise<(StoredChangeset | undefined)[]> {
  return (await transaction.getDocuments(paths)) as (StoredChangeset | undefined)[];
}

/** Undefined if the changeset is missing, processed, invalid or of another format version. */
export function parseChangeset(changeset: StoredChangeset | undefined): ChangesetContent | undefined {
  if (changeset?.format_version !== FORMAT_VERSION) return undefined;
  const changes = parsePayload(changeset);
  return (
    changes && {
      author: { id: changeset.owner_id, org_id: changeset.org_id },
      scope: getRecordScope(changeset),
      changes,
      sentAt: changeset.sent_at,
      receivedAt: changeset.received_at.toMillis(),
    }
  );
}

/** Stores `changeset` at `path` with `results` in place of its payload. Returns the results as stored. */
export function writeResults(
  transaction: DocumentTransaction,
  path: string,
  changeset: StoredChangeset,
  results: ChangeResult[],
): ChangeResult[] {
  const storedResults = truncateRemoteVersions(results);
  // The rules do not limit the size of `tables`, and a write above 1 MiB could not unlock its scope.
  const { payload, tables, ...envelope } = changeset;
  transaction.setDocument(path, { ...envelope, results: JSON.stringify(storedResults) });
  return storedResults;
}
