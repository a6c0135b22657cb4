import type { Fields } from '@/types/sync';
import { listDifferentKeys } from './recordFields';

export interface FieldDifference {
  /** The innermost key, such as `lot_number` for `lot.lot_number`. */
  key: string;
  local: unknown;
  remote: unknown;
}

/** Objects whose own fields the user edits. Others, such as `design`, repeat keys of the record. */
const EXPANDED_KEYS = ['lot', 'observation'];

export function listFieldDifferences(local: Fields, remote: Fields): FieldDifference[] {
  return listDifferentKeys(local, remote).flatMap((key) =>
    EXPANDED_KEYS.includes(key)
      ? listFieldDifferences((local[key] ?? {}) as Fields, (remote[key] ?? {}) as Fields)
      : [{ key, local: local[key], remote: remote[key] }],
  );
}
