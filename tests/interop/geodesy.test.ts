import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { convertToReferenceEpoch } from '@/domain/geodesy/deformationGrid';
import { createGeoidModel, hasIslandHeightDatum } from '@/domain/geodesy/geoid';
import { parseParameterFile } from '@/domain/geodesy/parameterFile';
import { computeConvergence, projectToGeographic, projectToPlane } from '@/domain/geodesy/planeProjection';
import { getPlaneZone } from '@/domain/geodesy/planeZones';
import { computeDistance } from '@/domain/geometry/plane';
import type { GeographicPosition } from '@/types/primitives';
import { readTestData, readTestTable } from './testData';

const TOLERANCE_METERS = 0.0001;
const MAX_METERS_PER_DEGREE = 111_700;

const readPosition = (row: Record<string, string>, prefix = '') => ({
  lat: Number(row[`${prefix}lat`]),
  lon: Number(row[`${prefix}lon`]),
});

/** An upper bound in metres. */
const computeSeparation = (left: GeographicPosition, right: GeographicPosition) =>
  Math.hypot(left.lat - right.lat, left.lon - right.lon) * MAX_METERS_PER_DEGREE;

const filesByYear = Object.fromEntries(
  [2019, 2023, 2024, 2025].map((year) => [
    year,
    parseParameterFile(readTestData(`geodesy/SemiDyna${year}.par`)),
  ]),
);

it('projects as PROJ does in all 19 zones, within 0.1 mm', () => {
  const rows = readTestTable('geodesy/plane_zone_vectors.csv');
  expect(new Set(rows.map(({ zone }) => zone)).size).toBe(19);
  for (const row of rows) {
    const zone = Number(row.zone);
    const position = readPosition(row);
    const expected = { x: Number(row.x_northing_m), y: Number(row.y_easting_m) };
    expect(getPlaneZone(zone).epsgCode).toBe(Number(row.epsg));
    expect(computeDistance(projectToPlane(zone, position), expected)).toBeLessThan(TOLERANCE_METERS);
    expect(computeSeparation(projectToGeographic(zone, expected), position)).toBeLessThan(TOLERANCE_METERS);
    expect(computeConvergence(zone, position)).toBeCloseTo(Number(row.meridian_convergence_deg), 5);
  }
});

it('interpolates JPGEO2024 within 0.1 mm, and knows where Hrefconv2024 applies', () => {
  const model = createGeoidModel(readFileSync('assets/geoid/jpgeo2024.bin'));
  const rows = readTestTable('geodesy/geoid_vectors.csv');
  expect(rows).toHaveLength(210);
  for (const row of rows) {
    const position = readPosition(row);
    expect(model.getGeoidHeight(position)).toEqual(
      row.jpgeo2024_m ? expect.closeTo(Number(row.jpgeo2024_m), 4) : undefined,
    );
    if (row.hrefconv2024_m) expect(hasIslandHeightDatum(position)).toBe(Number(row.hrefconv2024_m) !== 0);
  }
});

it('reads the period and the nodes of GSI’s files', () => {
  for (const [year, { validFrom }] of Object.entries(filesByYear))
    expect(validFrom).toBe(Date.parse(`${year}-04-01T00:00+09:00`));
  expect(filesByYear[2025].grid.size).toBe(21_134);
});

it.each(readTestTable('geodesy/gsi_check_values.csv'))(
  'matches GSI’s calculator at $lat, $lon within 1 mm',
  (row) => {
    const isForward = row.direction === 'reference_to_current';
    const positions = [readPosition(row), readPosition(row, 'expected_')];
    const [current, reference] = isForward ? positions.reverse() : positions;
    const result = convertToReferenceEpoch(filesByYear[row.parameter_year].grid, current)!;
    expect(computeSeparation(result, reference)).toBeLessThan(0.001);
    if (row.expected_height_change_m)
      expect(result.heightChange).toBeCloseTo(Number(row.expected_height_change_m) * (isForward ? -1 : 1), 3);
  },
);

it('corrects across Japan within 0.1 mm, and not on islands without parameters', () => {
  const rows = readTestTable('geodesy/semidyna_vectors.csv');
  expect(rows.length).toBeGreaterThan(100);
  for (const row of rows) {
    const result = convertToReferenceEpoch(
      filesByYear[row.parameter_year].grid,
      readPosition(row, 'current_'),
    );
    if (row.reference_lat)
      expect(computeSeparation(result!, readPosition(row, 'reference_')), row.name).toBeLessThan(
        TOLERANCE_METERS,
      );
    else expect(result, row.name).toBeUndefined();
  }
});
