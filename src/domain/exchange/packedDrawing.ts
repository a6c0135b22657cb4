import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { concatBytes } from '../bytes';
import type { Drawing, DrawingEntity, DrawingLayer, Vertices } from '../cad/drawing';
import type { Task } from '../task';
import { MICROMETERS_PER_METER, roundToMicrometer } from '../text/numbers';

/*
 * A stored drawing is a sequence of blocks, each a 4-byte length and deflated JSON. In a packed entity, every
 * coordinate or index array holds only its own length; the values precede the entity in the blocks' `values`.
 * Blocks are small, so neither packing nor unpacking a large surface blocks the screen.
 */
interface Block {
  /** Each is the difference from the value three before it; coordinates are in micrometres. Null is NaN. */
  values: (number | null)[];
  entities: DrawingEntity[];
  /** In the last block. */
  layers?: DrawingLayer[];
}

const BLOCK_VALUE_COUNT = 15_000;
const BLOCK_ENTITY_COUNT = 1_000;
const LENGTH_BYTE_COUNT = 4;

class BlockWriter {
  readonly parts: Uint8Array[] = [];
  block: Block = { values: [], entities: [] };
  private readonly previousValues = [0, 0, 0];

  *writeArray(array: ArrayLike<number>, scale: number, progress: number): Task<number[]> {
    for (let index = 0; index < array.length; index += 1) {
      const value = Math.round(array[index] * scale);
      this.block.values.push(value - this.previousValues[index % 3]);
      if (!Number.isNaN(value)) this.previousValues[index % 3] = value;
      if (this.block.values.length < BLOCK_VALUE_COUNT) continue;
      this.flushBlock();
      yield progress;
    }
    return [array.length];
  }

  flushBlock(): void {
    const bytes = deflateSync(strToU8(JSON.stringify(this.block)), { level: 3 });
    const length = new Uint8Array(LENGTH_BYTE_COUNT);
    new DataView(length.buffer).setUint32(0, bytes.length);
    this.parts.push(length, bytes);
    this.block = { values: [], entities: [] };
  }
}

/** Keeps coordinates to a micrometre, and the layers that have entities. Drops `vertexPoints`. */
export function* packDrawing({ entities, layers }: Drawing): Task<Uint8Array> {
  const writer = new BlockWriter();
  const usedLayers = new Set<string>();
  for (const [index, entity] of entities.entries()) {
    const progress = index / entities.length;
    const packed = { ...entity };
    usedLayers.add(entity.layer);
    if ('vertices' in packed) {
      packed.vertices = yield* writer.writeArray(packed.vertices, MICROMETERS_PER_METER, progress);
    } else {
      packed.x = roundToMicrometer(packed.x);
      packed.y = roundToMicrometer(packed.y);
    }
    if (packed.type === 'surface') packed.faces = yield* writer.writeArray(packed.faces, 1, progress);
    if (packed.type === 'polyline') {
      const holes: Vertices[] = [];
      for (const hole of packed.holes ?? [])
        holes.push(yield* writer.writeArray(hole, MICROMETERS_PER_METER, progress));
      packed.holes &&= holes;
      packed.vertexPoints &&= undefined;
    }
    if (writer.block.entities.push(packed) < BLOCK_ENTITY_COUNT) continue;
    writer.flushBlock();
    yield progress;
  }
  writer.block.layers = layers.filter(({ name }) => usedLayers.has(name));
  writer.flushBlock();
  return concatBytes(writer.parts);
}

export function* unpackDrawing(bytes: Uint8Array): Task<Drawing> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const drawing: Drawing = { layers: [], entities: [] };
  const pendingValues: Block['values'][] = [];
  const previousValues = [0, 0, 0];
  let valueIndex = 0;

  /** Appends the next values to `array` until it has `length` of them. */
  function readArray(length: number, scale: number = MICROMETERS_PER_METER, array: number[] = []): number[] {
    for (let index = array.length; index < length; index += 1) {
      for (; valueIndex === pendingValues[0].length; valueIndex = 0) pendingValues.shift();
      const difference = pendingValues[0][valueIndex++];
      array.push(difference === null ? NaN : (previousValues[index % 3] += difference) / scale);
    }
    return array;
  }

  function* readLargeArray(length: number, scale: number, progress: number): Task<number[]> {
    const array: number[] = [];
    while (array.length + BLOCK_VALUE_COUNT < length) {
      readArray(array.length + BLOCK_VALUE_COUNT, scale, array);
      yield progress;
    }
    return readArray(length, scale, array);
  }

  for (let offset = 0; offset < bytes.length;) {
    const start = offset + LENGTH_BYTE_COUNT;
    offset = start + view.getUint32(offset);
    const block = JSON.parse(strFromU8(inflateSync(bytes.subarray(start, offset)))) as Block;
    pendingValues.push(block.values);
    const progress = offset / bytes.length;
    for (const entity of block.entities) {
      if (entity.type === 'surface') {
        entity.vertices = yield* readLargeArray(entity.vertices[0], MICROMETERS_PER_METER, progress);
        entity.faces = yield* readLargeArray(entity.faces[0], 1, progress);
      } else if (entity.type === 'polyline') {
        entity.vertices = readArray(entity.vertices[0]);
        entity.holes &&= entity.holes.map(([length]) => readArray(length));
      }
      drawing.entities.push(entity);
    }
    drawing.layers = block.layers ?? [];
    yield progress;
  }
  return drawing;
}
