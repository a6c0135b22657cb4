import type { TableName } from '@/types/records/tables';
import type { CoordinateSystem, Fields, SentChange } from '@/types/sync';

/** Tables with positions in the site's system. A coordinate set is in its old plan's own system. */
const COORDINATE_TABLES: readonly TableName[] = [
  'points',
  'restoration_jobs',
  'imports',
  'tin_corrections',
  'backgrounds',
];

export function hasCoordinates({ table, op }: Pick<SentChange, 'table' | 'op'>): boolean {
  return op !== 'delete' && COORDINATE_TABLES.includes(table);
}

export function getFrame(coordinateSettings: Fields | undefined): CoordinateSystem['frame'] {
  return coordinateSettings?.frame === 'local' ? 'local' : 'jgd';
}

export function isFrameChange({ table, payload }: SentChange, current: Fields | undefined): boolean {
  return table === 'coordinate_settings' && getFrame(payload) !== getFrame(current);
}
