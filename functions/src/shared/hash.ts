import { createHash } from 'node:crypto';

/** Hexadecimal, so that the result is valid as a document id. */
export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
