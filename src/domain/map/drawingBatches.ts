import type { DrawingBatch } from '@/types/mapProtocol';
import type { PlanePosition } from '@/types/primitives';
import type { Drawing, DrawingEntity, SurfaceEntity, Vertices } from '../cad/drawing';

/*
 * A WebView takes only text, so a drawing crosses as JSON. Coordinates are integer differences from the previous
 * position, which are several times shorter than decimals. Only a surface has its heights, for the shading.
 */
const UNITS_PER_METER = 10_000;
const BATCH_VALUE_COUNT = 60_000;
/** A multiple of 3, so that no vertex is split. */
const SURFACE_PART_LENGTH = 30_000;
const NO_COLOR = -1;
/** JSON has no NaN. Every known height is an integer. */
const NO_HEIGHT = 0.5;
const ENTITY_TYPES = ['point', 'polyline', 'arc', 'text', 'surface', 'surfacePart'] as const;

/** Further vertices and faces of the preceding surface. */
type SurfacePart = Omit<SurfaceEntity, 'type'> & { type: 'surfacePart' };
type DecodedSurface = SurfaceEntity & Record<'vertices' | 'faces', number[]>;

class BatchWriter {
  readonly batch: DrawingBatch = { values: [], texts: [] };
  private readonly textIndexes = new Map<string, number>();
  private previousX = 0;
  private previousY = 0;

  writeEntity(entity: DrawingEntity | SurfacePart, layerColor: number | undefined): void {
    const { values } = this.batch;
    values.push(ENTITY_TYPES.indexOf(entity.type), entity.color ?? layerColor ?? NO_COLOR);
    this.writeText(entity.layer);
    switch (entity.type) {
      case 'point':
        this.writePosition(entity.x, entity.y);
        return this.writeText(entity.name);
      case 'polyline':
        this.writeVertices(entity.vertices);
        values.push(Number(entity.isClosed), Number(entity.role === 'parcel'), entity.holes?.length ?? 0);
        entity.holes?.forEach((hole) => this.writeVertices(hole));
        this.writeNumbers(entity.bulges);
        return this.writeText(entity.name);
      case 'arc':
        this.writePosition(entity.x, entity.y);
        return void values.push(entity.radius, entity.startAngle, entity.sweepAngle);
      case 'text':
        this.writePosition(entity.x, entity.y);
        values.push(entity.height, entity.angle, entity.anchor ?? 1);
        return this.writeText(entity.text);
      case 'surface':
      case 'surfacePart':
        this.writeVertices(entity.vertices);
        this.writeHeights(entity.vertices);
        return this.writeNumbers(entity.faces);
    }
  }

  private writeText(text: string = ''): void {
    let index = this.textIndexes.get(text);
    if (index === undefined) {
      index = this.batch.texts.push(text) - 1;
      this.textIndexes.set(text, index);
    }
    this.batch.values.push(index);
  }

  private writePosition(x: number, y: number): void {
    const unitX = Math.round(x * UNITS_PER_METER);
    const unitY = Math.round(y * UNITS_PER_METER);
    this.batch.values.push(unitX - this.previousX, unitY - this.previousY);
    this.previousX = unitX;
    this.previousY = unitY;
  }

  private writeVertices(vertices: Vertices): void {
    this.batch.values.push(vertices.length / 3);
    for (let index = 0; index < vertices.length; index += 3) {
      this.writePosition(vertices[index], vertices[index + 1]);
    }
  }

  private writeHeights(vertices: Vertices): void {
    for (let index = 2; index < vertices.length; index += 3) {
      const height = vertices[index];
      this.batch.values.push(Number.isNaN(height) ? NO_HEIGHT : Math.round(height * UNITS_PER_METER));
    }
  }

  private writeNumbers(numbers: ArrayLike<number> = []): void {
    this.batch.values.push(numbers.length);
    for (let index = 0; index < numbers.length; index += 1) this.batch.values.push(numbers[index]);
  }
}

function countParts(entity: DrawingEntity): number {
  if (entity.type !== 'surface') return 1;
  return Math.ceil(Math.max(entity.vertices.length, entity.faces.length, 1) / SURFACE_PART_LENGTH);
}

function slicePart(entity: DrawingEntity, partIndex: number): DrawingEntity | SurfacePart {
  if (entity.type !== 'surface') return entity;
  const start = partIndex * SURFACE_PART_LENGTH;
  return {
    ...entity,
    type: partIndex === 0 ? 'surface' : 'surfacePart',
    vertices: entity.vertices.slice(start, start + SURFACE_PART_LENGTH),
    faces: entity.faces.slice(start, start + SURFACE_PART_LENGTH),
  };
}

/** Yields at least one batch. Each entity carries its layer's colour unless it has its own. */
export function* encodeDrawing(drawing: Drawing): Generator<{ batch: DrawingBatch; isLast: boolean }> {
  const layerColors = new Map(drawing.layers.map(({ name, color }) => [name, color]));
  let writer = new BatchWriter();
  for (const entity of drawing.entities) {
    const partCount = countParts(entity);
    for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
      if (writer.batch.values.length >= BATCH_VALUE_COUNT) {
        yield { batch: writer.batch, isLast: false };
        writer = new BatchWriter();
      }
      writer.writeEntity(slicePart(entity, partIndex), layerColors.get(entity.layer));
    }
  }
  yield { batch: writer.batch, isLast: true };
}

/** Appends to `entities`, which hold the previous batches. Positions are within 0.05 mm of the encoded ones. */
export function decodeBatch({ values, texts }: DrawingBatch, entities: DrawingEntity[]): void {
  let offset = 0;
  let unitX = 0;
  let unitY = 0;
  const readNumber = (): number => values[offset++];
  const readText = (): string => texts[readNumber()];
  const readX = (): number => (unitX += readNumber()) / UNITS_PER_METER;
  const readY = (): number => (unitY += readNumber()) / UNITS_PER_METER;
  const readPosition = (): PlanePosition => ({ x: readX(), y: readY() });

  function readList<Item>(readItem: () => Item): Item[] | undefined {
    const length = readNumber();
    return length === 0 ? undefined : Array.from({ length }, readItem);
  }

  function readVertices(vertices: number[] = []): number[] {
    for (let count = readNumber(); count > 0; count -= 1) vertices.push(readX(), readY(), NaN);
    return vertices;
  }

  function readSurfacePart(surface: DecodedSurface): DecodedSurface {
    const { vertices, faces } = surface;
    const start = vertices.length;
    readVertices(vertices);
    for (let index = start + 2; index < vertices.length; index += 3) {
      const value = readNumber();
      if (value !== NO_HEIGHT) vertices[index] = value / UNITS_PER_METER;
    }
    for (let count = readNumber(); count > 0; count -= 1) faces.push(readNumber());
    return surface;
  }

  function readEntity(): DrawingEntity {
    const type = ENTITY_TYPES[readNumber()];
    const colorValue = readNumber();
    const color = colorValue === NO_COLOR ? undefined : colorValue;
    const layer = readText();
    switch (type) {
      case 'point':
        return { type, layer, color, ...readPosition(), name: readText() || undefined };
      case 'polyline':
        return {
          type,
          layer,
          color,
          vertices: readVertices(),
          isClosed: readNumber() === 1,
          role: readNumber() === 1 ? 'parcel' : undefined,
          holes: readList(() => readVertices()),
          bulges: readList(readNumber),
          name: readText() || undefined,
        };
      case 'arc':
        return {
          type,
          layer,
          color,
          ...readPosition(),
          radius: readNumber(),
          startAngle: readNumber(),
          sweepAngle: readNumber(),
        };
      case 'text':
        return {
          type,
          layer,
          color,
          ...readPosition(),
          height: readNumber(),
          angle: readNumber(),
          anchor: readNumber(),
          text: readText(),
        };
      case 'surface':
        return readSurfacePart({ type, layer, color, vertices: [], faces: [] });
      case 'surfacePart':
        return readSurfacePart(entities.pop() as DecodedSurface);
    }
  }

  while (offset < values.length) entities.push(readEntity());
}
