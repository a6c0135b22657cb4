import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import type { Drawing, DrawingWriter } from '@/domain/cad/drawing';
import { writeDxf } from '@/domain/cad/dxf/writeDxf';
import { writeJLandXml, writeLandXml } from '@/domain/cad/landxml/writeLandXml';
import { runTaskSync } from '@/domain/task';
import { encodeCp932 } from '@/domain/text/encoding';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kuimori-exports-'));
const layer = '境界';
const vertices = [-35000, -6000, 1, -34990, -6000, 2, -34990, -5980, 3];
const DRAWING: Drawing = {
  layers: [{ name: layer, color: 0xff0000 }],
  entities: [
    { type: 'point', layer, name: '髙<1>&表', x: -35000.123, y: -6000.456, h: 12.345 },
    { type: 'polyline', layer, role: 'parcel', name: '10-1', isClosed: true, vertices },
    { type: 'polyline', layer, isClosed: false, vertices: [1, 2, NaN, 3, 4, NaN], bulges: [0.5, 0] },
    { type: 'polyline', layer, role: 'pipe', pipeDiameterMm: 150, isClosed: false, vertices },
    { type: 'arc', layer, x: 10, y: 20, radius: 5, startAngle: 300, sweepAngle: 90, color: 0x0000ff },
    { type: 'text', layer, x: 1, y: 2, text: '道路', height: 2, angle: -30, anchor: 9 },
    { type: 'surface', layer, vertices, faces: [0, 1, 2] },
  ],
};

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function exportFile(fileName: string, write: DrawingWriter, unit?: 'mm') {
  const options = { title: '現場 "A"\x01', zone: 9, isLocalFrame: false, createdAt: new Date(0), unit };
  const { text, encoding } = runTaskSync(write(DRAWING, options));
  const filePath = path.join(outputDirectory, fileName);
  writeFileSync(filePath, encoding === 'cp932' ? encodeCp932(text) : text);
  return filePath;
}

const runProgram = (program: string, ...args: string[]) => execFileSync(program, args, { encoding: 'utf8' });

function queryXml(filePath: string, name: string, suffix = '') {
  return runProgram(
    'xmllint',
    '--nonet',
    '--xpath',
    `string(//*[local-name()="${name}"]${suffix})`,
    filePath,
  ).trim();
}

it('writes a DXF that passes the audit of ezdxf', () => {
  const output = runProgram(
    '/usr/bin/python3',
    'tests/interop/describe_dxf.py',
    exportFile('m.dxf', writeDxf),
  );
  expect(JSON.parse(output)).toMatchObject({
    version: 'AC1009',
    encoding: 'cp932',
    findings: [],
    entities: [
      { type: 'POINT', layer, location: [-6000.456, -35000.123, 12.345] },
      { type: 'TEXT', text: '髙<1>&表' },
      { type: 'POLYLINE', flags: 9, vertices: expect.arrayContaining([[-5980, -34990, 3, 0]]) },
      { type: 'TEXT', text: '10-1' },
      { type: 'POLYLINE', flags: 0, vertices: expect.arrayContaining([[2, 1, 0, 0.5]]) },
      { type: 'POLYLINE', flags: 8 },
      { type: 'ARC', center: [20, 10, 0], radius: 5, start_angle: 300, end_angle: 30, color: 5 },
      { type: 'TEXT', text: '道路', rotation: 330, halign: 2, valign: 3, align_point: [2, 1, 0] },
      { type: '3DFACE', vtx0: [-6000, -35000, 1], vtx1: [-5980, -34990, 3], vtx2: [-6000, -34990, 2] },
    ],
  });
});

it('writes a DXF in millimetres that GDAL reads', () => {
  const { features } = JSON.parse(
    runProgram('ogr2ogr', '-f', 'GeoJSON', '/vsistdout/', exportFile('mm.dxf', writeDxf, 'mm')),
  );
  expect(features).toHaveLength(9);
  expect(features[0]).toMatchObject({
    properties: { Layer: layer },
    geometry: { coordinates: [-6000456, -35000123, 12345] },
  });
  expect(features[1].properties.Text).toBe('髙<1>&表');
  expect(features[2].geometry.coordinates).toContainEqual([-5980000, -34990000, 3000]);
});

it.each([writeLandXml, writeJLandXml])('writes XML that xmllint reads: %o', (write) => {
  const filePath = exportFile(`${write.name}.xml`, write);
  expect(queryXml(filePath, 'CgPoint')).toBe('-35000.123000 -6000.456000 12.345000');
  expect(queryXml(filePath, 'CgPoint', '/@name')).toBe('髙<1>&表');
  expect(queryXml(filePath, 'CoordinateSystem', '/@horizontalCoordinateSystemName')).toBe('9(X,Y)');
  expect(queryXml(filePath, 'F')).toBe('1 3 2');
  expect([queryXml(filePath, 'Parcel', '/@name'), queryXml(filePath, 'PlanFeature', '/@desc')]).toEqual(
    write === writeLandXml ? ['10-1', 'φ150'] : ['', ''],
  );
});
