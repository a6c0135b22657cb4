import { type AffineTransform, createTransform, transformEntity } from '../affineTransform';
import type { DrawingEntity } from '../drawing';
import type { DrawingBuilder } from '../drawingBuilder';
import { addEntityOrName } from '../pointLabels';
import { COLOR_BY_BLOCK, DEFAULT_LAYER, type EntityStyle, type LayerTable } from './entityStyles';

const TEXT_SAMPLE_COUNT = 1000;

/** Where and how the model space, or one instance of a block, is drawn. */
export interface Instance {
  /** Absent for a model space that needs no unit conversion, whose entities are used without a copy. */
  transform?: AffineTransform;
  style: EntityStyle;
}

/** Adds entities to the drawing, in its coordinates and with the layer and colour that they inherit. */
export class EntityPlacer {
  /** Of the first texts, including the labels that become point names. */
  readonly textHeights: number[] = [];
  readonly root: Instance;
  private readonly builder: DrawingBuilder;
  private readonly layers: LayerTable;

  constructor(builder: DrawingBuilder, layers: LayerTable, metersPerUnit: number = 1) {
    this.builder = builder;
    this.layers = layers;
    const scale = { eastScale: metersPerUnit, northScale: metersPerUnit, heightScale: metersPerUnit };
    this.root = {
      transform: metersPerUnit === 1 ? undefined : createTransform(scale),
      style: { layer: DEFAULT_LAYER },
    };
  }

  /** Replaces, in place, the layer and colour that `target` inherits from its instance. */
  resolveStyle(target: EntityStyle, { style }: Instance): void {
    if (target.layer === DEFAULT_LAYER) target.layer = style.layer;
    if (target.color === COLOR_BY_BLOCK) target.color = style.color ?? this.layers.colors.get(style.layer);
  }

  addEntity(source: DrawingEntity, instance: Instance = this.root): void {
    if (source.type === 'surface' && source.faces.length === 0) return this.builder.countSkipped('3DFACE');
    const entity = instance.transform ? transformEntity(source, instance.transform) : source;
    this.resolveStyle(entity, instance);
    clearZeroHeights(entity);
    if (entity.type === 'text') {
      entity.h = undefined;
      if (this.textHeights.length < TEXT_SAMPLE_COUNT) this.textHeights.push(entity.height);
    }
    addEntityOrName(this.builder, entity);
  }
}

/** CAD programs write Z = 0 for a 2D entity, so an entity that lies wholly at 0 has no known height. */
function clearZeroHeights(entity: DrawingEntity): void {
  if (entity.type === 'point' || entity.type === 'arc') {
    if (entity.h === 0) entity.h = undefined;
  } else if (entity.type === 'polyline') {
    const { vertices } = entity;
    for (let offset = 2; offset < vertices.length; offset += 3) if (vertices[offset] !== 0) return;
    for (let offset = 2; offset < vertices.length; offset += 3) vertices[offset] = NaN;
  }
}
