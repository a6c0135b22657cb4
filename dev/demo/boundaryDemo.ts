import { buildManualPointFields } from '@/domain/measurement/manualPoint';
import { computeLegalArea } from '@/domain/parcel/area';
import { buildRestoredLotChanges } from '@/domain/parcel/restoredLot';
import { buildInsert } from '@/domain/records/recordChanges';
import { buildControlPairs } from '@/domain/restoration/pairing';
import { RestorationIndex } from '@/domain/restoration/RestorationIndex';
import { listRestoredOutlines } from '@/domain/restoration/solution';
import { solveRestoration } from '@/domain/restoration/solveRestoration';
import type { NamedPosition } from '@/types/primitives';
import type { CoordinateSetFields } from '@/types/records/coordinateSet';
import { DEFAULT_TOLERANCE_MM } from '@/types/records/restorationJob';
import type { MarkerType, SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordScope } from '@/types/records/table';
import type { RecordChange } from '@/types/records/tables';
import { buildEnvelope, buildObservedPoint, FIELDWORK_START } from './demoPoints';
import { DEMO_MEMBERS, DEMO_SITES, type DemoSave, getDemoScope } from './demoSites';
import { DEMO_GROUND_MARKERS, DEMO_LOT_PLAN, DEMO_ROAD_PLAN, locateOnGround } from './groundMarkers';

const site = DEMO_SITES.boundary;
const memberId = DEMO_MEMBERS.editor.id;

const MINUTE_MS = 60_000;

function buildMarkerPoints(scope: RecordScope, markerTypes: Record<string, MarkerType>): SurveyPoint[] {
  return DEMO_GROUND_MARKERS.flatMap((marker, index) =>
    marker.name in markerTypes
      ? {
          ...buildObservedPoint(site, marker, 11 * index),
          kind: 'boundary' as const,
          ...buildEnvelope(`demo-marker-${marker.name}`, scope),
          marker_type: markerTypes[marker.name],
        }
      : [],
  );
}

function buildPlan(name: string, lotNumber: string, points: NamedPosition[]): CoordinateSetFields {
  return { name, points, rings: [{ name: lotNumber, point_indexes: [...points.keys()] }] };
}

/** The job that is left to do: the plan is entered, and four markers are measured, of which K4 was moved. */
function buildLotSection(scope: RecordScope): RecordChange[] {
  const markers = buildMarkerPoints(scope, {
    K1: 'concrete',
    K2: 'concrete',
    K4: 'plastic',
    K6: 'metal_plate',
  });
  const controlPoints = [
    { name: 'T1', x: 96.214, y: 97.538 },
    { name: 'T2', x: 95.871, y: 117.902 },
  ].map((point) =>
    buildManualPointFields({ ...point, ...locateOnGround(point) }, 'control', FIELDWORK_START),
  );
  return [
    buildInsert('coordinate_sets', scope, buildPlan('平成7年 地積測量図', '12-3', DEMO_LOT_PLAN)),
    ...markers.map((marker) => buildInsert('points', scope, marker, marker.id)),
    ...controlPoints.map((point) =>
      buildInsert('points', scope, { ...point, marker_type: 'metal_pin', note: '街区多角点' }),
    ),
  ];
}

/** A job in progress: the road is restored and registered as a lot, and one of its two lost corners is staked. */
function buildRoadSection(scope: RecordScope): RecordChange[] {
  const planId = 'demo-road-plan';
  const plan = buildPlan('昭和62年 道路境界確定図', '905-2', DEMO_ROAD_PLAN);
  const points = buildMarkerPoints(scope, { R1: 'stone', R3: 'concrete', R5: 'metal_plate', R6: 'stone' });
  const pairs = buildControlPairs(plan.points, points, []);
  const now = FIELDWORK_START + 110 * MINUTE_MS;
  const job = {
    ...solveRestoration({ plan, pairs, method: 'fixed_scale', toleranceMm: DEFAULT_TOLERANCE_MM }),
    ...buildEnvelope('demo-road-job', scope),
    name: plan.name,
    coordinate_set_id: planId,
    created_at: now,
  };
  const [outline] = listRestoredOutlines(job);
  const land_category = '公衆用道路';
  const lot = {
    lot_number: outline.name,
    land_category,
    registered_area: computeLegalArea(plan.points, land_category),
  };
  const index = new RestorationIndex({ jobs: [job], plans: [], points });
  const [design] = index.listDesigns(job);
  const stake = buildObservedPoint(
    site,
    { name: `${design.name}S`, x: design.x + 0.003, y: design.y - 0.004 },
    190,
  );
  return [
    buildInsert('coordinate_sets', scope, plan, planId),
    ...points.map((point) => buildInsert('points', scope, point, point.id)),
    buildInsert('restoration_jobs', scope, job, job.id),
    ...buildRestoredLotChanges({ job, outline, index, canChange: () => true, now }, lot),
    buildInsert('points', scope, { ...stake, kind: 'staked', marker_type: 'concrete', design }),
  ];
}

export function buildBoundaryDemo(): DemoSave[] {
  return [
    { memberId, changes: buildLotSection(getDemoScope(site, 0)) },
    { memberId, changes: buildRoadSection(getDemoScope(site, 1)) },
  ];
}
