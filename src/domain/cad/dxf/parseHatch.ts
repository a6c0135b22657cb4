import { normalizeDegrees, RADIANS_PER_DEGREE } from '../../geometry/plane';
import { createTransform, transformEntity } from '../affineTransform';
import type { DrawingEntity, PolylineEntity } from '../drawing';
import { checkDrawingSize } from '../limits';
import { convertPathToPolyline, createStraightPath, joinPaths, type Path } from '../paths';
import { unpackVertices } from '../vertices';
import { BoundaryPathFlag } from './dxfFlags';
import type { DxfScanner } from './dxfScanner';
import type { EntityStyle } from './entityStyles';
import { GroupRange } from './groupRange';
import { convertToWorld, readObjectTransform, readVector } from './objectCoordinates';
import { sampleEllipse, sampleSpline } from './parseCurves';
import { createPolyline } from './parsePolylines';

const EdgeType = { Line: 1, Arc: 2, Ellipse: 3, Spline: 4 };
/** The first other code after group 91 ends the boundary. Seed points and patterns reuse some of these. */
const BOUNDARY_CODES = new Set([
  10, 11, 12, 13, 20, 21, 22, 23, 30, 31, 40, 42, 50, 51, 72, 73, 74, 92, 93, 94, 95, 96, 97, 330,
]);
/** A bulge grows without bound towards a full turn, so a longer arc becomes two. */
const MAX_BULGE_SWEEP_DEGREES = 300;

/** One boundary path, in the coordinates of the hatch's block. */
export interface HatchOutline {
  entity: DrawingEntity;
  /** The entities from which an associative hatch derives the path. */
  sourceHandles: string[];
}

/** HATCH or MPOLYGON. The boxes that keep a pattern clear of texts are no outlines. */
export function parseHatch(scanner: DxfScanner, style: EntityStyle): HatchOutline[] {
  const [start = scanner.groupCount] = scanner.findGroups(91);
  let end = start + 1;
  while (end < scanner.groupCount && BOUNDARY_CODES.has(scanner.getCodeAt(end))) end += 1;
  const [east, north] = readVector(new GroupRange(scanner, end, scanner.groupCount), 11);
  const offset = scanner.type === 'MPOLYGON' ? createTransform({ x: north, y: east }) : undefined;
  const objectTransform = readObjectTransform(scanner);
  const elevation = scanner.getNumber(30);
  const size = { entityCount: 1, vertexCount: 0 };

  /** One unreadable edge omits its path, because the rest would show a different boundary. */
  function readEdgePath(path: GroupRange): PolylineEntity[] {
    const edges: Path[] = [];
    for (const groups of path.splitAtCode(72)) {
      const edge = readEdge(groups);
      if (!edge?.bulges.length) return [];
      size.vertexCount += edge.bulges.length;
      checkDrawingSize(size);
      for (const position of edge.positions) position.h = elevation;
      edges.push(edge);
    }
    return joinPaths(edges).map((joined) => ({
      ...convertPathToPolyline(joined, style.layer),
      color: style.color,
    }));
  }

  function readPolylinePath(path: GroupRange): PolylineEntity[] {
    const { vertices, bulges } = path.readVertices(elevation);
    const polyline = createPolyline(style, vertices, true, bulges);
    return polyline ? [polyline] : [];
  }

  return new GroupRange(scanner, start, Math.min(end, scanner.groupCount)).splitAtCode(92).flatMap((path) => {
    const flags = path.getNumber(92);
    if (flags & BoundaryPathFlag.TextBox) return [];
    const polylines = flags & BoundaryPathFlag.Polyline ? readPolylinePath(path) : readEdgePath(path);
    const sourceHandles = path.getStrings(330);
    return polylines.map((polyline) => ({
      entity: convertToWorld(offset ? transformEntity(polyline, offset) : polyline, objectTransform),
      sourceHandles,
    }));
  });
}

function readEdge(edge: GroupRange): Path | undefined {
  switch (edge.getNumber(72)) {
    case EdgeType.Line:
      return createStraightPath(
        [10, 11].map((code) => ({ x: edge.getNumber(code + 10), y: edge.getNumber(code) })),
      );
    case EdgeType.Arc:
      return readArcEdge(edge);
    case EdgeType.Ellipse:
      return createStraightPath(unpackVertices(sampleEllipseEdge(edge)));
    case EdgeType.Spline: {
      const vertices = sampleSpline(edge, {
        degree: edge.getNumber(94, 3),
        weights: edge.getNumbers(42),
        isClosed: false,
      });
      return vertices && createStraightPath(unpackVertices(vertices));
    }
    default:
      return undefined;
  }
}

/** 1 for counterclockwise and -1 for clockwise. The angles of an edge are measured in its own direction. */
function readDirection(edge: GroupRange): number {
  return edge.getNumber(73, 1) === 0 ? -1 : 1;
}

function readArcEdge(edge: GroupRange): Path {
  const [east, north] = readVector(edge, 10);
  const radius = edge.getNumber(40);
  const direction = readDirection(edge);
  const startAngle = edge.getNumber(50);
  const difference = edge.getNumber(51, 360) - startAngle;
  const sweepAngle = Math.abs(difference) >= 360 ? 360 : normalizeDegrees(difference);
  const fractions = sweepAngle > MAX_BULGE_SWEEP_DEGREES ? [0, 0.5, 1] : [0, 1];
  const positions = fractions.map((fraction) => {
    const radians = direction * (startAngle + sweepAngle * fraction) * RADIANS_PER_DEGREE;
    return { x: north + radius * Math.sin(radians), y: east + radius * Math.cos(radians) };
  });
  const bulge = direction * Math.tan((sweepAngle * fractions[1] * RADIANS_PER_DEGREE) / 4);
  return { positions, bulges: fractions.slice(1).map(() => bulge) };
}

/** Unlike an ELLIPSE, an edge gives its ends as polar angles in degrees. */
function sampleEllipseEdge(edge: GroupRange): number[] {
  const axisRatio = edge.getNumber(40, 1);
  const [start, end] = [edge.getNumber(50), edge.getNumber(51, 360)].map((angle) =>
    Math.atan2(Math.sin(angle * RADIANS_PER_DEGREE), axisRatio * Math.cos(angle * RADIANS_PER_DEGREE)),
  );
  return sampleEllipse(edge, [0, 0, readDirection(edge)], start, end);
}
