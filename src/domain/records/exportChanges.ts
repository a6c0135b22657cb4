import { strToU8 } from 'fflate';
import { FORMAT_VERSION } from '@/types/directory';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import type { PendingChange } from '@/types/sync';
import { formatMeters } from '../text/numbers';
import { encodeSpreadsheetCsv, toTextCell } from '../text/spreadsheet';

/** The last change of each point that still exists after `changes`. */
export function listPointChanges(changes: readonly PendingChange[]): PendingChange[] {
  const pointChanges = changes.filter(({ table }) => table === 'points');
  const lastChanges = new Map(pointChanges.map((change) => [change.record_id, change]));
  return [...lastChanges.values()].filter(({ op }) => op !== 'delete');
}

/** Each row states its zone and frame, which can differ from the site's current ones. */
export function encodePointChangesCsv(changes: readonly PendingChange[]): Uint8Array {
  const rows = listPointChanges(changes).map(({ payload, coordinate_system }) => {
    const { name, x, y, h, fix, note } = payload as SurveyPointFields;
    const coordinates = [x, y, h].map((value) => (value === undefined ? undefined : formatMeters(value)));
    return [toTextCell(name), ...coordinates, fix, coordinate_system?.zone, coordinate_system?.frame, note];
  });
  return encodeSpreadsheetCsv([['name', 'x', 'y', 'h', 'fix', 'zone', 'frame', 'note'], ...rows]);
}

/** Every field of every change, raw observations and chunks included. */
export function encodeChangesJson(changes: readonly PendingChange[]): Uint8Array {
  return strToU8(JSON.stringify({ format_version: FORMAT_VERSION, changes }, undefined, 1));
}
