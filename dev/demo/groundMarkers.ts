import { RADIANS_PER_DEGREE } from '@/domain/geometry/plane';
import { roundToMillimeter } from '@/domain/text/numbers';
import type { NamedPosition, PlanePosition } from '@/types/primitives';
import { DEMO_SITES } from './demoSites';

const { id: siteId, origin } = DEMO_SITES.boundary;

/** The 200 m² lot as its plan of 1995 records it, in arbitrary coordinates. The road is on the side K7–K1. */
export const DEMO_LOT_PLAN: NamedPosition[] = [
  { name: 'K1', x: 100, y: 100 },
  { name: 'K2', x: 115.612, y: 100.448 },
  { name: 'K3', x: 116.205, y: 106.973 },
  { name: 'K4', x: 115.874, y: 111.236 },
  { name: 'K5', x: 109.046, y: 111.512 },
  { name: 'K6', x: 108.637, y: 114.018 },
  { name: 'K7', x: 99.792, y: 113.387 },
];

/** The road east of the lot, in the same coordinates. */
export const DEMO_ROAD_PLAN: NamedPosition[] = [
  { name: 'R1', x: 99.548, y: 129.104 },
  { name: 'R2', x: 99.261, y: 147.592 },
  { name: 'R3', x: 102.875, y: 166.31 },
  { name: 'R4', x: 96.984, y: 167.448 },
  { name: 'R5', x: 93.252, y: 148.12 },
  { name: 'R6', x: 93.549, y: 129.011 },
];

const PLAN_CENTER = { x: 108, y: 107 };
const PLAN_ROTATION = 12.4 * RADIANS_PER_DEGREE;
const GROUND_SLOPE = 0.012;

/** Where a position of the plans truly lies in the site's zone. */
export function locateOnGround({ x, y }: PlanePosition): PlanePosition & { h: number } {
  const [north, east] = [x - PLAN_CENTER.x, y - PLAN_CENTER.y];
  const [cosine, sine] = [Math.cos(PLAN_ROTATION), Math.sin(PLAN_ROTATION)];
  return {
    x: roundToMillimeter(origin.x + cosine * north - sine * east),
    y: roundToMillimeter(origin.y + sine * north + cosine * east),
    h: roundToMillimeter(origin.h + GROUND_SLOPE * north),
  };
}

/** Offset in metres of each existing marker from its true position. K4 was moved, and K7 lies buried. */
const MARKER_OFFSETS: Record<string, PlanePosition | undefined> = {
  K1: { x: 0.002, y: -0.001 },
  K2: { x: -0.001, y: -0.002 },
  K4: { x: -0.071, y: 0.094 },
  K6: { x: -0.001, y: 0.001 },
  K7: { x: 0.002, y: 0.002 },
  R1: { x: -0.003, y: 0.002 },
  R3: { x: 0.002, y: 0.004 },
  R5: { x: 0.004, y: -0.003 },
  R6: { x: -0.001, y: -0.002 },
};

/** The markers that exist in the simulated ground. */
export const DEMO_GROUND_MARKERS = [...DEMO_LOT_PLAN, ...DEMO_ROAD_PLAN].flatMap(({ name, x, y }) => {
  const offset = MARKER_OFFSETS[name];
  return offset ? [{ siteId, name, ...locateOnGround({ x: x + offset.x, y: y + offset.y }) }] : [];
});
