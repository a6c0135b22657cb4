import { fromByteArray, toByteArray } from 'base64-js';
import { MAX_CHUNK_TEXT_LENGTH } from '@/types/records/chunk';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import { buildInsert } from './recordChanges';

const CHUNK_BYTES = (MAX_CHUNK_TEXT_LENGTH / 4) * 3;

/** Save `changes` together with the record `parentId`, whose `chunk_ids` are `chunkIds`. */
export function buildChunkInserts(
  scope: RecordScope,
  parentId: string,
  bytes: Uint8Array,
): { chunkIds: string[]; changes: RecordChange[] } {
  const changes: RecordChange[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const data = fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTES));
    changes.push(buildInsert('chunks', scope, { data, parent_id: parentId }));
  }
  return { chunkIds: changes.map(({ id }) => id), changes };
}

/** Only the last chunk has Base64 padding, so the texts concatenate. */
export function joinChunks(chunkTexts: string[]): Uint8Array {
  return toByteArray(chunkTexts.join(''));
}
