import type { PointEntity } from '../drawing';
import { checkDrawingSize } from '../limits';
import { computeSubtendedAngle, createStraightPath, joinPaths, reversePath, type Path } from '../paths';
import { PointLocator } from '../PointLocator';
import type { Vertex } from '../vertices';
import {
  findChild,
  findDescendants,
  getChildText,
  parsePosition,
  parseXmlNumber,
  type XmlElement,
  type XmlSchema,
} from '../xmlRecords';

type Id = string | undefined;

interface CurveSegment {
  /** Coordinates, or the id of a GM_Point. */
  controlPoints: (Vertex | Id)[];
  isArc: boolean;
}

/** Each ring lists the ids of its curves. */
interface Patch {
  exterior: Id[];
  interiors: Id[][];
}

/** The spatial schema of JPGIS (ISO 19107), on which both 地図XML and JSIMA build. */
export class GeometryTable {
  /** Curves of the rings and lines that `resolvePath` was asked for. */
  readonly usedCurveIds = new Set<Id>();
  private readonly positions = new Map<Id, Vertex | PointEntity>();
  private readonly curves = new Map<Id, CurveSegment[]>();
  private readonly curveAliases = new Map<Id, { curveId: Id; isReversed: boolean }>();
  private readonly surfaces = new Map<Id, Patch[]>();
  private readonly locator = new PointLocator();
  /** Counts every use of a curve, because a small file can refer to a long curve any number of times. */
  private readonly resolvedSize = { entityCount: 0, vertexCount: 0 };

  readonly handlers: XmlSchema['handlers'] = {
    GM_Point: (element) => this.positions.set(getId(element), readPosition(element)),
    GM_Curve: (element) =>
      this.curves.set(getId(element), findDescendants(element, 'controlPoint').map(readSegment)),
    GM_OrientableCurve: (element) =>
      this.curveAliases.set(getId(element), {
        curveId: getReferencedId(element, 'primitive'),
        isReversed: getChildText(element, 'orientation') === '-',
      }),
    GM_Surface: (element) =>
      this.surfaces.set(getId(element), findDescendants(element, 'GM_Polygon').map(readPatch)),
  };

  /** Makes the GM_Point `id` a survey point, which the curves through it then have as a vertex. */
  createPoint(
    id: Id,
    properties: Pick<PointEntity, 'layer' | 'name' | 'note' | 'h'>,
  ): PointEntity | undefined {
    const position = this.positions.get(id);
    if (!position) return undefined;
    const point: PointEntity = {
      type: 'point',
      ...properties,
      x: position.x,
      y: position.y,
      h: properties.h ?? position.h,
    };
    this.positions.set(id, point);
    this.locator.addPoint(point);
    return point;
  }

  getPatches(surfaceId: Id): Patch[] {
    return this.surfaces.get(surfaceId) ?? [];
  }

  /** Returns undefined when a curve or a point is missing, or the curves do not connect. */
  resolvePath(curveIds: Id[]): Path | undefined {
    this.resolvedSize.entityCount += 1;
    checkDrawingSize(this.resolvedSize);
    const parts: Path[] = [];
    for (const id of curveIds) {
      const { curveId, isReversed } = this.curveAliases.get(id) ?? { curveId: id, isReversed: false };
      const paths = this.curves.get(curveId)?.map((segment) => this.resolveSegment(segment));
      if (!paths?.length || !paths.every((path) => path !== undefined)) return undefined;
      for (const path of isReversed ? paths.map(reversePath).reverse() : paths) parts.push(path);
      this.usedCurveIds.add(curveId);
    }
    const paths = joinPaths(parts);
    return paths.length === 1 ? paths[0] : undefined;
  }

  private resolveSegment({ controlPoints, isArc }: CurveSegment): Path | undefined {
    this.resolvedSize.vertexCount += Math.max(1, controlPoints.length);
    checkDrawingSize(this.resolvedSize);
    const positions = controlPoints.map((point) =>
      typeof point === 'object' ? this.locator.resolvePosition(point) : this.positions.get(point),
    );
    if (positions.length < 2 || !positions.every((position) => position !== undefined)) return undefined;
    if (!isArc) return createStraightPath(positions);
    return positions.length % 2 === 1 ? { positions, bulges: computeArcBulges(positions) } : undefined;
  }
}

export function getReferencedId(element: XmlElement, childName: string): Id {
  return findChild(element, childName)?.attributes.idref;
}

/** Never undefined, so that a missing reference matches no element. */
function getId({ attributes }: XmlElement): string {
  return attributes.id ?? '';
}

/** Each arc passes through three positions. A chord's sweep is twice its inscribed angle at the third. */
function computeArcBulges(positions: Vertex[]): number[] {
  const angles: number[] = [];
  for (let index = 0; index + 2 < positions.length; index += 2) {
    const [start, middle, end] = positions.slice(index, index + 3);
    angles.push(computeSubtendedAngle(end, start, middle), computeSubtendedAngle(start, middle, end));
  }
  return angles.map((angle) => Math.tan(angle / 2));
}

/** JSIMA has one `coordinate` element, and 地図XML has `X` and `Y`. */
function readPosition(element: XmlElement): Vertex {
  const [coordinate] = findDescendants(element, 'coordinate');
  if (coordinate) return parsePosition(coordinate);
  const [x, y] = ['X', 'Y'].map((name) => {
    const [axis] = findDescendants(element, name);
    return parseXmlNumber(axis?.text ?? '', (axis ?? element).line);
  });
  return { x, y };
}

function readSegment(element: XmlElement): CurveSegment {
  const controlPoints = findDescendants(element, 'column').map((column) => {
    const direct = findChild(column, 'direct');
    return direct ? readPosition(direct) : findDescendants(column, 'point')[0]?.attributes.idref;
  });
  return { controlPoints, isArc: element.parent?.name.startsWith('GM_Arc') ?? false };
}

function readPatch(element: XmlElement): Patch {
  const readRing = (ring: XmlElement): Id[] =>
    findDescendants(ring, 'generator').map(({ attributes }) => attributes.idref);
  return {
    exterior: findDescendants(element, 'exterior').flatMap(readRing),
    interiors: findDescendants(element, 'interior').map(readRing),
  };
}
