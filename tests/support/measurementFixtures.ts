import type { PositionedEpoch } from '@/domain/measurement/acceptance';
import { buildMeasurement, type InstrumentSetup } from '@/domain/measurement/measuredPoint';
import type { ReductionContext } from '@/domain/measurement/reduction';
import type { SurveyPoint } from '@/types/records/surveyPoint';

export const OBSERVED_AT = Date.parse('2025-06-06T03:00:00Z');

/** Grid metres per degree at 36°N on the central meridian: GRS80's radii of curvature times 0.9999. */
const METERS_PER_DEGREE = { north: 110_947.9, east: 90_154.7 };

/** A Fix epoch, `north`, `east` and `up` metres from an antenna 52 m above the ellipsoid at zone 9's origin. */
export function buildEpoch({
  north = 0,
  east = 0,
  up = 0,
  sigmaH = 0.01,
  ...overrides
}: Partial<PositionedEpoch> & {
  north?: number;
  east?: number;
  up?: number;
  sigmaH?: number;
} = {}): PositionedEpoch {
  return {
    source: 'receiver',
    timestamp: OBSERVED_AT,
    status: 'fix',
    position: {
      lat: 36 + north / METERS_PER_DEGREE.north,
      lon: 139 + 50 / 60 + east / METERS_PER_DEGREE.east,
    },
    ellipsoidalHeight: 52 + up,
    accuracy: { sigmaH, sigmaV: 1.5 * sigmaH, basis: 'gst' },
    ...overrides,
  };
}

export const REFERENCE_SETUP: InstrumentSetup = { antennaHeight: 2, coordinateEpoch: 'reference' };
export const CLAS_SETUP: InstrumentSetup = { antennaHeight: 2, coordinateEpoch: 'current' };

/** Zone 9 in the national datum, with a geoid height of 36.5 m. */
export function buildContext(overrides: Partial<ReductionContext> = {}): ReductionContext {
  return {
    planeZone: 9,
    settings: { frame: 'jgd' },
    geoid: { getGeoidHeight: () => 36.5 },
    parameterFiles: [],
    ...overrides,
  };
}

export function buildMeasuredPoint(
  epochs = [buildEpoch()],
  setup = REFERENCE_SETUP,
  context = buildContext(),
) {
  return {
    ...buildMeasurement(epochs, setup, context),
    name: 'P1',
    kind: 'measured',
    id: 'point',
    org_id: 'org',
    site_id: 'site',
    section_id: 'section',
    owner_id: 'owner',
    updated_by: 'owner',
    updated_at: OBSERVED_AT,
    revision: 1,
  } satisfies SurveyPoint;
}

/** A SemiDyna file for `year`, in GSI's layout. Each record is `meshCode dB dL dH`. */
export function buildSemiDynaText(year: number, records: readonly (readonly number[])[]) {
  return [
    'for SemiDynaEXE    Ver.1.0.0',
    '',
    `適用期間：${year}年4月1日から${year + 1}年3月31日まで`,
    'MeshCode dB(sec)  dL(sec) dH(m)',
    ...records.map(
      ([meshCode, ...values]) => meshCode + values.map((value) => value.toFixed(5).padStart(10)).join(''),
    ),
    '',
  ].join('\r\n');
}

/** The nodes around zone 9's origin, displaced by −0.01″, +0.02″ and +0.1 m: 0.308 m south and 0.501 m east. */
export const ORIGIN_RECORDS = [53397655, 53397750, 54390605, 54390700, 54390655, 54390750].map((meshCode) => [
  meshCode,
  -0.01,
  0.02,
  0.1,
]);
