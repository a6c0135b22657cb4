import { MAX_NAME_LENGTH } from '@/types/primitives';

/** A record's default name: the file's name without its extension. macOS delivers it decomposed. */
export function deriveRecordName(fileName: string): string {
  return (fileName.replace(/\.\w+$/, '').trim() || fileName).normalize('NFC').slice(0, MAX_NAME_LENGTH);
}
