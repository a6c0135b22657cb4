import { describe, expect, it } from 'vitest';
import {
  buildContext,
  buildEpoch,
  buildMeasuredPoint,
  buildSemiDynaText,
  CLAS_SETUP,
  OBSERVED_AT,
  ORIGIN_RECORDS,
  REFERENCE_SETUP,
} from '../../../tests/support/measurementFixtures';
import { parseParameterFile } from '../geodesy/parameterFile';
import { createNmeaDecoder } from '../gnss/nmeaDecoder';
import { formatNmeaSentence } from '../gnss/nmeaFramer';
import { hasPosition, type PositionedEpoch } from './acceptance';
import { canDefineShift, computeKnownPointShift } from './knownPointShift';
import { computeLivePosition } from './livePosition';
import { buildTwoSetMeasurement } from './measuredPoint';
import { INITIAL_MEASUREMENT_DEFAULTS } from './measurementDefaults';
import { hasQualityWarning } from './pointQuality';
import { compareSets } from './positionDifference';
import { getMissingHeightReason } from './reduction';

function decodeGga(altitude: string, separation: string) {
  const epochs: PositionedEpoch[] = [];
  const decoder = createNmeaDecoder({ onEpoch: (epoch) => hasPosition(epoch) && epochs.push(epoch) });
  decoder.push(
    Buffer.from(
      formatNmeaSentence(
        `GNGGA,030000.00,3600.0000000,N,13950.0000000,E,4,20,0.6,${altitude},M,${separation},M,1.0,`,
      ),
    ),
  );
  decoder.flush();
  return epochs;
}

describe('heights', () => {
  it('gives 13.500 from altitude 15, separation 37, antenna height 2 and N 36.5', () => {
    expect(buildMeasuredPoint(decodeGga('15.000', '37.000'))).toMatchObject({
      x: 0,
      y: 0,
      ell_h: 50,
      h: 13.5,
    });
  });

  it('replaces the receiver’s own geoid, and records its low resolution', () => {
    const context = buildContext({ geoid: { getGeoidHeight: () => 33.515 } });
    const point = buildMeasuredPoint(
      decodeGga('203.7', '30.1'),
      { ...REFERENCE_SETUP, antennaHeight: 0 },
      context,
    );
    expect(point).toMatchObject({ h: 200.285, quality: { has_low_resolution: true } });
    expect(hasQualityWarning(point)).toBe(true);
  });

  it.each([
    ['not_reported', decodeGga('15.000', ''), buildContext()],
    ['not_reported', [buildEpoch({ source: 'phone' })], buildContext()],
    [
      'not_reported',
      [buildEpoch(), buildEpoch({ ellipsoidalHeight: undefined }), buildEpoch()],
      buildContext(),
    ],
    ['outside_geoid', [buildEpoch()], buildContext({ geoid: { getGeoidHeight: () => undefined } })],
    ['island_datum', [buildEpoch({ position: { lat: 26.2, lon: 127.7 } })], buildContext({ planeZone: 15 })],
  ])('is absent, not 0, for the reason %s', (expectedReason, epochs, context) => {
    const { h, observation, reduction } = buildMeasuredPoint(epochs, REFERENCE_SETUP, context);
    expect([h, getMissingHeightReason(observation, reduction)]).toEqual([undefined, expectedReason]);
  });

  it('ignores an island offset on the mainland', () => {
    const context = buildContext({ settings: { frame: 'jgd', height_datum_offset: 0.684 } });
    expect(buildMeasuredPoint([buildEpoch()], REFERENCE_SETUP, context).h).toBe(13.5);
  });
});

it('stores the mean with the worst quality and the sample standard deviation', () => {
  const epochs = [
    buildEpoch({ north: 10, up: 0.02, satelliteCount: 20, hdop: 0.6 }),
    buildEpoch({ north: 10.01, up: 0.04, status: 'float', sigmaH: 0.1, satelliteCount: 9, hdop: 1.4 }),
    buildEpoch({ north: 10.02, up: 0.06, correctionAgeSeconds: 7 }),
  ];
  expect(buildMeasuredPoint(epochs)).toMatchObject({
    x: 10.01,
    h: 13.54,
    fix: 'float',
    sigma_h: 0.1,
    epochs: 3,
    quality: {
      satellite_count: 9,
      hdop: 1.4,
      correction_age: 7,
      scatter_h: expect.closeTo(0.01, 4),
      scatter_v: expect.closeTo(0.02, 6),
    },
  });
});

it.each([
  [{ north: 0.02, east: -0.02, up: 0.03 }, true],
  [{ east: -0.021 }, false],
  [{ up: 0.031 }, false],
])('compares two sets that differ by %o with 20 and 30 mm', (offset, isWithinTolerance) => {
  const measurement = buildTwoSetMeasurement(
    [[buildEpoch()], [buildEpoch(offset)]],
    INITIAL_MEASUREMENT_DEFAULTS,
    REFERENCE_SETUP,
    buildContext(),
  );
  expect(compareSets(measurement.sets).isWithinTolerance).toBe(isWithinTolerance);
  expect(hasQualityWarning({ ...measurement, name: 'P1', kind: 'measured' })).toBe(!isWithinTolerance);
});

describe('epoch correction', () => {
  const parameterFiles = [
    { name: '2025.par', ...parseParameterFile(Buffer.from(buildSemiDynaText(2025, ORIGIN_RECORDS))) },
  ];
  const context = buildContext({ parameterFiles });
  const localContext = buildContext({ parameterFiles, settings: { frame: 'local' } });
  const corrected = { x: 0.308, y: -0.501, h: 13.4 };
  const uncorrected = { x: 0, y: 0, h: 13.5 };

  it('applies to a current-epoch source in the national datum only', () => {
    expect(buildMeasuredPoint([buildEpoch()], CLAS_SETUP, context)).toMatchObject(corrected);
    expect(buildMeasuredPoint([buildEpoch()], REFERENCE_SETUP, context)).toMatchObject(uncorrected);
    expect(buildMeasuredPoint([buildEpoch()], CLAS_SETUP, localContext)).toMatchObject(uncorrected);
  });

  it('refuses a position that would be in another frame than the site', () => {
    const timestamp = Date.parse('2026-04-01T00:00+09:00');
    expect(() => buildMeasuredPoint([buildEpoch({ timestamp })], CLAS_SETUP, context)).toThrow(
      'epochCorrectionMissing {"date":"2026/04/01"}',
    );
    expect(() => buildMeasuredPoint([buildEpoch({ north: 9000 })], CLAS_SETUP, context)).toThrow(
      'outsideParameterFile',
    );
    expect(() => buildMeasuredPoint([buildEpoch()], REFERENCE_SETUP, localContext)).toThrow(
      'referenceSourceInLocalSite',
    );
  });

  it('gives the live position the same correction, and hides it without one', () => {
    expect(computeLivePosition(buildEpoch(), CLAS_SETUP, context)).toMatchObject({
      x: expect.closeTo(corrected.x, 3),
      y: expect.closeTo(corrected.y, 3),
      h: expect.closeTo(corrected.h, 3),
      lat: expect.closeTo(36 + 0.01 / 3600, 9),
    });
    expect(computeLivePosition(buildEpoch(), CLAS_SETUP, buildContext())).toBeUndefined();
    expect(
      computeLivePosition(buildEpoch(), { ...CLAS_SETUP, antennaHeight: undefined }, context),
    ).toHaveProperty('h', undefined);
  });

  it('prefers the site’s shift for a year, and reproduces the known point with it', () => {
    const knownPoint = { x: 0.3, y: -0.52, h: 13.45 };
    const localPoint = buildMeasuredPoint([buildEpoch()], CLAS_SETUP, localContext);
    const shift = computeKnownPointShift({ id: 'T1', name: 'T1', ...knownPoint }, localPoint);
    const measureAfterDays = (dayCount: number) =>
      buildMeasuredPoint([buildEpoch()], CLAS_SETUP, {
        ...context,
        settings: {
          frame: 'jgd',
          known_point_shift: { ...shift, measured_at: OBSERVED_AT - dayCount * 86_400_000 },
        },
      });
    expect(measureAfterDays(365)).toMatchObject(knownPoint);
    expect(measureAfterDays(366)).toMatchObject(corrected);
    expect(canDefineShift(localPoint)).toBe(false);
    expect(() => computeKnownPointShift({ id: 'T2', name: 'T2', x: 3, y: 4 }, localPoint)).toThrow(
      '"distance":"5.000"',
    );
  });
});
