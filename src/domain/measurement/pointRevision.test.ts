import { expect, it } from 'vitest';
import {
  buildContext,
  buildEpoch,
  buildMeasuredPoint,
  REFERENCE_SETUP,
} from '../../../tests/support/measurementFixtures';
import { buildManualPointFields, buildPositionPatch } from './manualPoint';
import { buildTwoSetMeasurement } from './measuredPoint';
import { INITIAL_MEASUREMENT_DEFAULTS } from './measurementDefaults';
import { correctAntennaHeight } from './pointRevision';
import { formatMetersForInput } from './pointText';

const tin_correction = { correction_id: 'tin', offset: 0.05 };

it('moves the height and both sets with the antenna height, and keeps the TIN correction', () => {
  const sets = [[buildEpoch({ north: 5 })], [buildEpoch({ north: 5, up: 0.02 })]];
  const measurement = buildTwoSetMeasurement(
    sets,
    INITIAL_MEASUREMENT_DEFAULTS,
    REFERENCE_SETUP,
    buildContext(),
  );
  const point = { ...buildMeasuredPoint(), ...measurement, h: 13.56, tin_correction };
  const correctedPoint = correctAntennaHeight(point, 1.8);
  expect(correctedPoint).toMatchObject({
    x: 5,
    y: 0,
    h: 13.76,
    ell_h: 50.21,
    sets: { first: { h: 13.7 }, second: { h: 13.72 } },
  });
  expect(correctAntennaHeight(correctedPoint, 2)).toEqual(point);
});

it('drops only the provenance that a typed position invalidates', () => {
  const position = { x: 1, y: 2, h: 3 };
  const point = {
    ...buildManualPointFields({ name: 'K1', ...position }, 'boundary', 0),
    tin_correction,
    fit_status: 'passed' as const,
  };
  const editPoint = (patch: object) => ({
    ...point,
    ...buildPositionPatch(point, { ...position, ...patch }),
  });
  expect(editPoint({})).toEqual(point);
  expect(editPoint({ h: 4 })).toEqual({ ...point, h: 4, tin_correction: undefined });
  expect(editPoint({ x: 4 })).toEqual({ ...point, x: 4, fit_status: undefined });
});

it('offers a coordinate for editing without rounding it', () => {
  expect([12.5, -35000.12345, undefined].map(formatMetersForInput)).toEqual(['12.500', '-35000.12345', '']);
});
