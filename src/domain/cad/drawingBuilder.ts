import { DiagnosticCounter } from './diagnosticCounter';
import type { DrawingEntity, DrawingLayer, ReadResult, SurfaceEntity, Vertices } from './drawing';
import { checkDrawingSize, countVertices } from './limits';
import { isFaceClockwise } from './vertices';

/** Beyond any terrestrial coordinate in millimetres. CAD programs write 1e20 or 1e99 for "undefined". */
const MAX_MAGNITUDE = 1e13;

type Declarations = Omit<ReadResult, 'drawings' | 'skippedCounts' | 'diagnostics'> & {
  name?: string;
  layerColors?: ReadonlyMap<string, number | undefined>;
};

/** Collects the result of a reader. Enforces the size limits, finite coordinates and counterclockwise faces. */
export class DrawingBuilder {
  readonly diagnostics = new DiagnosticCounter();
  entities: DrawingEntity[] = [];
  private readonly size = { entityCount: 0, vertexCount: 0 };
  private readonly skippedCounts = new Map<string, number>();

  addEntity(entity: DrawingEntity): void {
    if (!isEntityInRange(entity)) {
      this.diagnostics.add('formats:coordinatesOutOfRange');
      return;
    }
    this.size.entityCount += 1;
    this.size.vertexCount += countVertices(entity);
    checkDrawingSize(this.size);
    if (entity.type === 'surface') orientFaces(entity);
    this.entities.push(entity);
  }

  countSkipped(typeName: string): void {
    this.skippedCounts.set(typeName, (this.skippedCounts.get(typeName) ?? 0) + 1);
  }

  /** The drawing lists the layers that have entities, in order of first use. */
  buildResult({ name, layerColors, ...declarations }: Declarations): ReadResult {
    const layers = new Map<string, DrawingLayer>();
    this.entities.forEach(({ layer }) => {
      if (!layers.has(layer)) layers.set(layer, { name: layer, color: layerColors?.get(layer) });
    });
    return {
      ...declarations,
      drawings: [{ name, layers: [...layers.values()], entities: this.entities }],
      skippedCounts: Object.fromEntries(this.skippedCounts),
      diagnostics: this.diagnostics.toDiagnostics(),
    };
  }
}

function isInRange(value: number = 0): boolean {
  return value > -MAX_MAGNITUDE && value < MAX_MAGNITUDE;
}

function areVerticesInRange(vertices: Vertices): boolean {
  for (let offset = 0; offset < vertices.length; offset += 3) {
    const isPositionInRange = isInRange(vertices[offset]) && isInRange(vertices[offset + 1]);
    if (!isPositionInRange || !isInRange(vertices[offset + 2] || 0)) return false;
  }
  return true;
}

function isEntityInRange(entity: DrawingEntity): boolean {
  switch (entity.type) {
    case 'point':
      return isInRange(entity.x) && isInRange(entity.y) && isInRange(entity.h);
    case 'arc':
      return (
        isInRange(entity.x) &&
        isInRange(entity.y) &&
        isInRange(entity.h) &&
        isInRange(entity.radius) &&
        isInRange(entity.startAngle + entity.sweepAngle)
      );
    case 'text':
      return (
        isInRange(entity.x) && isInRange(entity.y) && isInRange(entity.height) && isInRange(entity.angle)
      );
    case 'surface':
      return areVerticesInRange(entity.vertices);
    case 'polyline':
      return (
        areVerticesInRange(entity.vertices) &&
        (entity.holes?.every(areVerticesInRange) ?? true) &&
        (entity.bulges?.every(isInRange) ?? true)
      );
  }
}

function orientFaces(surface: SurfaceEntity): void {
  const { faces } = surface;
  for (let offset = 0; offset < faces.length; offset += 3) {
    if (!isFaceClockwise(surface, offset / 3)) continue;
    const second = faces[offset + 1];
    faces[offset + 1] = faces[offset + 2];
    faces[offset + 2] = second;
  }
}
