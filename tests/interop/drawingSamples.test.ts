import { execFileSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import type { PolylineEntity } from '@/domain/cad/drawing';
import { computePolylineArea } from '@/domain/cad/paths';
import { tessellateEntity } from '@/domain/cad/tessellation';
import { unpackVertices } from '@/domain/cad/vertices';
import { decodeText } from '@/domain/text/encoding';
import { countDiagnostics, listSamples, readSample, selectEntities } from './drawingSamples';
import { getTestDataPath, readTestData } from './testData';

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function computeNetArea(parcel: PolylineEntity) {
  const holeAreas = (parcel.holes ?? []).map((vertices) => computePolylineArea({ ...parcel, vertices }));
  return computePolylineArea(parcel) - sumValues(holeAreas);
}

/**
 * Points and the ends of lines. The manifest's DXF positions are raw group values, without the extrusion and the
 * block placement that GDAL applies.
 */
function readPositionsWithGdal(file: string): number[][] {
  const args = ['-f', 'GeoJSON', '-explodecollections', '/vsistdout/', getTestDataPath(`cad/${file}`)];
  const { features } = JSON.parse(execFileSync('ogr2ogr', args, { encoding: 'utf8', stdio: 'pipe' }));
  const text = decodeText(readTestData(`cad/${file}`));
  const positions = [];
  for (const { geometry, properties } of features) {
    // GDAL also draws dimensions, leaders and a mesh without faces, which the reader counts as skipped.
    const isAnnotation = new RegExp(`(DIMENSION|LEADER)\\s+5\\s+${properties.EntityHandle}\\s`).test(text);
    if (isAnnotation || /Mesh/.test(properties.SubClasses) || properties.Text || properties.PaperSpace)
      continue;
    if (geometry?.type === 'Point') positions.push(geometry.coordinates);
    if (geometry?.type === 'LineString') positions.push(geometry.coordinates[0], geometry.coordinates.at(-1));
  }
  return positions;
}

describe('DXF', () => {
  it.each(listSamples('dxf').filter(({ file }) => !file.includes('binary')))('$file', ({ file, facts }) => {
    const result = readSample(file);
    const { entities } = result.drawings[0];
    const { INSERT: insertCount, '3DFACE': faceCount, ...counts } = facts.modelspace;
    const labelCount = selectEntities(result, 'point').filter(({ name }) => name).length;
    const accountedCount = entities.length + labelCount + sumValues(Object.values(result.skippedCounts));
    const recordCount = sumValues(Object.values(counts));
    if (insertCount || faceCount) expect(accountedCount).toBeGreaterThan(recordCount);
    else expect(accountedCount).toBe(recordCount);
    expect(selectEntities(result, 'point')).toHaveLength(counts.POINT ?? 0);
    expect(
      sumValues(selectEntities(result, 'surface').map(({ faces }) => faces.length / 3)),
    ).toBeGreaterThanOrEqual(faceCount ?? 0);

    const positions = entities.flatMap((entity) => {
      if (entity.type === 'point' || entity.type === 'text') return [entity];
      return unpackVertices(entity.type === 'surface' ? entity.vertices : tessellateEntity(entity));
    });
    const expectedPositions = readPositionsWithGdal(file);
    expect(expectedPositions.length).toBeGreaterThan(0);
    expect(
      expectedPositions.filter(
        ([east, north]) => !positions.some(({ x, y }) => Math.hypot(x - north, y - east) < 1e-5),
      ),
    ).toEqual([]);
  });
});

describe('LandXML', () => {
  it.each(listSamples('landxml'))('$file', ({ file, facts }) => {
    const result = readSample(file);
    const { CgPoint = 0, Struct = 0, Pipe = 0, Parcel = 0, Alignment = 0 } = facts.counts;
    const { ccw = 0, invisible = 0, unresolved } = facts.faces;
    const scale = facts.unit === 'foot' ? 0.3048 : 1;
    const matchPosition = (text: string) =>
      text.split(' ').map((value) => expect.closeTo(Number(value) * scale, 6));
    const points = selectEntities(result, 'point');
    const surfaces = selectEntities(result, 'surface');
    const countLines = (role: string) =>
      selectEntities(result, 'polyline').filter((line) => line.role === role).length;

    expect(points).toHaveLength(CgPoint + Struct);
    expect(['pipe', 'parcel', 'alignment'].map(countLines)).toEqual([Pipe, Parcel, Alignment]);
    expect(sumValues(surfaces.map(({ faces }) => faces.length / 3))).toBe(ccw - invisible);
    expect(result.skippedCounts.F).toBe(unresolved);
    expect(result.skippedCounts.PlanFeature).toBeUndefined();
    expect(result.declaredZone).toBe(
      facts.crs ? parseInt(facts.crs.horizontalCoordinateSystemName) : undefined,
    );
    if (ccw) expect(surfaces[0].vertices.slice(0, 3)).toEqual(matchPosition(facts.first_P[1]));
    if (CgPoint) {
      const [x, y, h] = matchPosition(facts.first_CgPoint[1]);
      expect(points[0]).toMatchObject({ name: facts.first_CgPoint[0], x, y, h });
    }
  });

  it('gives every parcel the area that the file declares', () => {
    const file = 'landxml/landdesktop2005_subdivision.xml';
    const declarations = [
      ...decodeText(readTestData(`cad/${file}`)).matchAll(/<Parcel name="(.*?)" area="(.*?)"/g),
    ];
    const parcels = selectEntities(readSample(file), 'polyline').filter(({ role }) => role === 'parcel');
    expect(parcels.map((parcel) => [parcel.name, computeNetArea(parcel)])).toEqual(
      declarations.map(([, name, area]) => [name, expect.closeTo(Number(area) * 0.3048 ** 2, 0)]),
    );
  });
});

it.each(listSamples('mojxml'))('$file', ({ file, facts }) => {
  const result = readSample(file);
  const points = selectEntities(result, 'point');
  const parcels = selectEntities(result, 'polyline');
  const fillerCount = facts.outside_or_separate_count;
  expect(result.declaredDatum === 'arbitrary' ? '任意座標系' : `公共座標${result.declaredZone}系`).toBe(
    facts.crs,
  );
  expect(points).toHaveLength(facts.counts.GM_Point);
  expect(points.map(({ x, y }) => [x, y])).toContainEqual(facts.first_point_XY);
  expect(parcels).toHaveLength(facts.counts.筆 - fillerCount);
  expect(countDiagnostics(result, 'fillerParcelsSkipped')).toBe(fillerCount);
  const expectedAreas = (facts.first_parcel_areas as [string, number][]).filter(
    ([name]) => !name.startsWith('地区外'),
  );
  expect(
    parcels.slice(0, expectedAreas.length).map((parcel) => [parcel.name, computeNetArea(parcel)]),
  ).toEqual(expectedAreas.map(([name, area]) => [name, expect.closeTo(area, 2)]));
  if (fillerCount === 0) expect(sumValues(parcels.map(computeNetArea))).toBeCloseTo(facts.total_area, 1);
});

it.each(listSamples('jsima'))('$file', ({ file, facts }) => {
  const result = readSample(file);
  expect(result).toMatchObject({ declaredZone: Number(facts.zone), declaredDatum: 'jgd', diagnostics: [] });
  expect(selectEntities(result, 'point')).toHaveLength(facts.counts.Sokuten);
  expect(selectEntities(result, 'polyline').map(computeNetArea)).toEqual(facts.declared_areas.map(Number));
});
