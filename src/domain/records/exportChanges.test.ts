import { expect, it } from 'vitest';
import type { PendingChange } from '@/types/sync';
import { buildPoint } from '../../../tests/support/boundaryRecords';
import { readCoordinateTable } from '../cad/csv/coordinateTable';
import { encodePointChangesCsv } from './exportChanges';

it('keeps a date-like point name as text in Excel and on import', () => {
  const change = { table: 'points', op: 'insert', record_id: 'id', payload: buildPoint('12-3', 1, 2) };
  const csv = new TextDecoder().decode(encodePointChangesCsv([change as unknown as PendingChange]));
  expect(csv).toContain('"=""12-3""",1.000,2.000');
  expect(readCoordinateTable(csv).points).toMatchObject([{ name: '12-3' }]);
});
