import type { PolylineEntity } from '../drawing';
import { PolylineFlag, VertexFlag } from './dxfFlags';
import type { EntityParser, EntityStyle } from './entityStyles';
import { GroupRange } from './groupRange';
import { convertToWorld, readObjectTransform } from './objectCoordinates';
import { parsePolyfaceMesh, parsePolygonMesh } from './parseSurfaces';

/** A last vertex that repeats the first is removed and closes the line. Returns undefined below two vertices. */
export function createPolyline(
  { layer, color }: EntityStyle,
  vertices: number[],
  isClosed: boolean,
  sparseBulges?: number[],
): PolylineEntity | undefined {
  const last = vertices.length - 3;
  if (last < 3) return undefined;
  const repeatsFirstVertex =
    last >= (sparseBulges ? 6 : 9) &&
    vertices[0] === vertices[last] &&
    vertices[1] === vertices[last + 1] &&
    vertices[2] === vertices[last + 2];
  const polyline: PolylineEntity = {
    type: 'polyline',
    layer,
    color,
    // The copy also releases the spare capacity of an array that grew by push.
    vertices: vertices.slice(0, repeatsFirstVertex ? last : vertices.length),
    isClosed: isClosed || repeatsFirstVertex,
  };
  if (sparseBulges) {
    const bulges = new Array<number>(polyline.vertices.length / 3);
    for (let index = 0; index < bulges.length; index += 1) bulges[index] = sparseBulges[index] ?? 0;
    polyline.bulges = bulges;
  }
  return polyline;
}

export const parseLine: EntityParser = (scanner, { layer, color }) => {
  const vertices = [
    scanner.getNumber(20),
    scanner.getNumber(10),
    scanner.getNumber(30),
    scanner.getNumber(21),
    scanner.getNumber(11),
    scanner.getNumber(31),
  ];
  return { type: 'polyline', layer, color, vertices, isClosed: false };
};

export const parseLightweightPolyline: EntityParser = (scanner, style) => {
  const { vertices, bulges } = new GroupRange(scanner, 0, scanner.groupCount).readVertices(
    scanner.getNumber(38),
  );
  const polyline = createPolyline(style, vertices, scanner.hasFlag(PolylineFlag.Closed), bulges);
  return polyline && convertToWorld(polyline, readObjectTransform(scanner));
};

/** Also consumes the VERTEX records that follow. */
export const parsePolyline: EntityParser = (scanner, style) => {
  if (scanner.hasFlag(PolylineFlag.PolyfaceMesh)) return parsePolyfaceMesh(scanner, style);
  if (scanner.hasFlag(PolylineFlag.PolygonMesh)) return parsePolygonMesh(scanner, style);
  const isClosed = scanner.hasFlag(PolylineFlag.Closed);
  const isSpatial = scanner.hasFlag(PolylineFlag.Spatial);
  const objectTransform = isSpatial ? undefined : readObjectTransform(scanner);
  const elevation = isSpatial ? 0 : scanner.getNumber(30);
  const vertices: number[] = [];
  let bulges: number[] | undefined;
  while (scanner.readRecordOfType('VERTEX')) {
    if (scanner.hasFlag(VertexFlag.SplineFrame)) continue;
    const bulge = isSpatial ? 0 : scanner.getNumber(42);
    if (bulge !== 0) (bulges ??= [])[vertices.length / 3] = bulge;
    vertices.push(scanner.getNumber(20), scanner.getNumber(10), elevation || scanner.getNumber(30));
  }
  const polyline = createPolyline(style, vertices, isClosed, bulges);
  return polyline && convertToWorld(polyline, objectTransform);
};
