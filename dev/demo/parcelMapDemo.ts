import type { PolylineEntity } from '@/domain/cad/drawing';
import { computeDrawingBounds } from '@/domain/cad/drawingBounds';
import { packVertices } from '@/domain/cad/vertices';
import { buildImport } from '@/domain/exchange/buildImport';
import { runTaskSync } from '@/domain/task';
import type { NamedPosition } from '@/types/primitives';
import { DEMO_MEMBERS, DEMO_SITES, type DemoSave, getDemoScope } from './demoSites';
import { DEMO_LOT_PLAN, DEMO_ROAD_PLAN, locateOnGround } from './groundMarkers';

const LOCALITY = '春日一丁目';
const PARCEL_COLOR = 0x8a7a5c;

/** In the coordinates of the demo's old plans. */
const CORNERS: NamedPosition[] = [
  ...DEMO_LOT_PLAN,
  ...DEMO_ROAD_PLAN,
  { name: 'A', x: 100.21, y: 86.43 },
  { name: 'B', x: 115.35, y: 86.02 },
  { name: 'C', x: 130.84, y: 85.77 },
  { name: 'D', x: 131.22, y: 106.51 },
  { name: 'E', x: 131.57, y: 129.66 },
  { name: 'F', x: 116.31, y: 129.38 },
  { name: 'G', x: 131.9, y: 148.25 },
  { name: 'H', x: 94.22, y: 86.35 },
  { name: 'I', x: 93.88, y: 107.9 },
  { name: 'J', x: 77.46, y: 86.81 },
  { name: 'L', x: 77.13, y: 107.62 },
  { name: 'M', x: 76.82, y: 128.74 },
  { name: 'N', x: 76.55, y: 147.8 },
];

const LOT_CORNERS = {
  '12-1': 'B C D K3 K2',
  '12-2': 'A B K2 K1',
  '12-3': 'K1 K2 K3 K4 K5 K6 K7',
  '12-4': 'K3 D E F K4',
  '13-1': 'K7 K6 K5 K4 F R1',
  '13-2': 'R1 F E G R2',
  '20-1': 'J H I L',
  '20-2': 'L I R6 M',
  '21': 'M R6 R5 N',
  '道-1': 'H A K1 K7 R1 R2 R3 R4 R5 R6 I',
};

/** The parcel background around the boundary site's lot. */
export function buildParcelMapDemo(): DemoSave[] {
  const positionsByName = new Map(
    CORNERS.map((corner) => [corner.name, { ...locateOnGround(corner), h: undefined }]),
  );
  const entities = Object.entries(LOT_CORNERS).map<PolylineEntity>(([name, cornerNames]) => ({
    type: 'polyline',
    role: 'parcel',
    layer: LOCALITY,
    name,
    isClosed: true,
    vertices: packVertices(cornerNames.split(' ').map((cornerName) => positionsByName.get(cornerName)!)),
  }));
  const task = buildImport({
    fileName: `${LOCALITY} 地番図.xml`,
    destination: 'parcelBackground',
    drawing: { layers: [{ name: LOCALITY, color: PARCEL_COLOR }], entities },
    bounds: runTaskSync(computeDrawingBounds(entities))!,
    sectionScope: getDemoScope(DEMO_SITES.boundary, 0),
    existingPoints: [],
    policy: 'skip',
    canChange: () => false,
    now: Date.now(),
  });
  return [{ memberId: DEMO_MEMBERS.manager.id, changes: runTaskSync(task).changes }];
}
