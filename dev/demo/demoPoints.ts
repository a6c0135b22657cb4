import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createGeoidModel } from '@/domain/geodesy/geoid';
import { projectToGeographic } from '@/domain/geodesy/planeProjection';
import { buildTwoSetMeasurement } from '@/domain/measurement/measuredPoint';
import { INITIAL_MEASUREMENT_DEFAULTS } from '@/domain/measurement/measurementDefaults';
import { DEFAULT_COORDINATE_SETTINGS } from '@/domain/measurement/reduction';
import type { NamedPosition } from '@/types/primitives';
import type { SurveyPointFields } from '@/types/records/surveyPoint';
import type { RecordEnvelope, RecordScope } from '@/types/records/table';
import { DEMO_MEMBERS, DEMO_ORGANIZATION, type DemoSite } from './demoSites';

const memberId = DEMO_MEMBERS.editor.id;
const geoid = createGeoidModel(readFileSync(path.resolve(__dirname, '../../assets/geoid/jpgeo2024.bin')));

const ANTENNA_HEIGHT_METERS = 2;
const MINUTE_MS = 60_000;
/** 10:00 in Japan on the day before the demo is seeded. */
export const FIELDWORK_START = new Date().setUTCHours(1 - 24, 0, 0, 0);

/** Of a record that the demo's editor owns. */
export function buildEnvelope(id: string, scope: RecordScope): RecordEnvelope {
  return {
    ...scope,
    id,
    org_id: DEMO_ORGANIZATION.id,
    owner_id: memberId,
    updated_by: memberId,
    updated_at: 0,
    revision: 0,
  };
}

/** Two sets that differ by a few millimetres, and whose mean is the given position. */
export function buildObservedPoint(
  site: DemoSite,
  { name, x, y, h = site.origin.h }: NamedPosition,
  minuteOffset: number,
): SurveyPointFields {
  const sets = [-1, 1].map((sign) => {
    const [dx, dy, dh] = [1, 2, 3].map(
      (axis) => sign * 0.001 * Math.round(3 * Math.sin(axis * (minuteOffset + 1))),
    );
    const position = projectToGeographic(site.plane_zone, { x: x + dx, y: y + dy });
    return Array.from({ length: INITIAL_MEASUREMENT_DEFAULTS.epoch_count }, (_, second) => ({
      source: 'receiver' as const,
      status: 'fix' as const,
      timestamp: FIELDWORK_START + (minuteOffset + sign) * MINUTE_MS + second * 1000,
      position,
      ellipsoidalHeight: h + dh + geoid.getGeoidHeight(position)! + ANTENNA_HEIGHT_METERS,
      accuracy: { sigmaH: 0.009, sigmaV: 0.015, basis: 'gst' as const },
      correctionAgeSeconds: 1,
      hdop: 0.7,
      satelliteCount: 22 + sign + (minuteOffset % 3),
    }));
  });
  const measurement = buildTwoSetMeasurement(
    sets,
    INITIAL_MEASUREMENT_DEFAULTS,
    { antennaHeight: ANTENNA_HEIGHT_METERS, coordinateEpoch: 'reference' },
    { planeZone: site.plane_zone, settings: DEFAULT_COORDINATE_SETTINGS, geoid, parameterFiles: [] },
  );
  return { ...measurement, name, kind: 'measured', observer_id: memberId };
}
