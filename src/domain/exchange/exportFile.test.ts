import { expect, it } from 'vitest';
import type { Drawing } from '../cad/drawing';
import { runTaskSync } from '../task';
import { writeExportFile } from './exportFile';
import { readSource, resolveSourceDrawings } from './readSource';

const POSITION = { x: -35_000.123, y: -6_000.456, h: 12.345 };
const DRAWING: Drawing = { layers: [], entities: [{ type: 'point', layer: '0', name: 'K1', ...POSITION }] };

it.each([
  ['csv', 'm', '点名,X,Y,H,備考', 'K1,-35000.123,-6000.456,12.345,'],
  ['csv', 'mm', '点名,X(mm),Y(mm),H(mm),備考', 'K1,-35000123,-6000456,12345,'],
  ['landxml', 'm', 'linearUnit="meter"', '>-35000.123000 -6000.456000 12.345000<'],
  ['landxml', 'mm', 'linearUnit="millimeter"', '>-35000123.000000 -6000456.000000 12345.000000<'],
  ['jlandxml', 'mm', 'linearUnit="meter"', '>-35000.123000 -6000.456000 12.345000<'],
] as const)(
  '%s with the unit %s states its unit and is read back in metres',
  (format, unit, declaration, record) => {
    const options = { title: '現場', isLocalFrame: false, createdAt: new Date(0), unit };
    const { bytes } = runTaskSync(writeExportFile(DRAWING, format, options));
    const text = new TextDecoder().decode(bytes);
    expect(text).toContain(declaration);
    expect(text).toContain(record);

    const [{ drawing, unitHint }] = runTaskSync(resolveSourceDrawings(runTaskSync(readSource(bytes))));
    expect(unitHint).toBe(format === 'csv' && unit === 'mm' ? 'mm' : undefined);
    expect(drawing.entities).toMatchObject([
      {
        x: expect.closeTo(POSITION.x, 6),
        y: expect.closeTo(POSITION.y, 6),
        h: expect.closeTo(POSITION.h, 6),
      },
    ]);
  },
);
