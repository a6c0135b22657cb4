import type { RecordScope } from '@/types/records/table';
import { useMemberSession } from '../sync/useMemberSession';

/** Reads the bytes behind a record's `chunk_ids`. An open site downloads its chunks for offline use. */
export function useReadChunks(): (scope: RecordScope, chunkIds: readonly string[]) => Promise<Uint8Array> {
  return useMemberSession().replica.chunks.readBytes;
}
