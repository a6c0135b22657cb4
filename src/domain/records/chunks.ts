import { fromByteArray, toByteArray } from 'base64-js';
import { MAX_CHUNK_TEXT_LENGTH } from '@/types/records/chunk';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import { concatBytes } from '../bytes';
import type { Task } from '../task';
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

export function* joinChunks(chunkTexts: readonly string[]): Task<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (const text of chunkTexts) {
    parts.push(toByteArray(text));
    yield parts.length / chunkTexts.length;
  }
  return concatBytes(parts);
}
