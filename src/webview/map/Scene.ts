import { computeBounds } from '@/domain/geometry/plane';
import { MAP_LEVELS, type MapLevel } from '@/types/mapContent';
import type { LayerHit, LayerOptions, LayerUpdate } from '@/types/mapProtocol';
import type { PlaneBounds } from '@/types/primitives';
import { DrawingRenderer } from './renderers/DrawingRenderer';
import { HIT_RANKS, type HitQuery } from './renderers/hitTesting';
import type { LayerRenderer, RenderFrame } from './renderers/LayerRenderer';
import { MarkerRenderer } from './renderers/MarkerRenderer';
import { MeshRenderer } from './renderers/MeshRenderer';
import { RasterRenderer } from './renderers/RasterRenderer';
import { ShapeRenderer } from './renderers/ShapeRenderer';

interface SceneLayer {
  id: string;
  options: LayerOptions;
  /** Absent until the first update. All updates of a layer are of one kind. */
  renderer?: LayerRenderer;
}

function createRenderer(kind: LayerUpdate['kind'], onChange: () => void): LayerRenderer {
  switch (kind) {
    case 'markers':
      return new MarkerRenderer();
    case 'shapes':
      return new ShapeRenderer();
    case 'triangles':
      return new MeshRenderer();
    case 'drawing':
      return new DrawingRenderer();
    case 'raster':
      return new RasterRenderer(onChange);
  }
}

function mergeLayerBounds(layers: SceneLayer[]): PlaneBounds | undefined {
  const allBounds = layers.flatMap(({ renderer }) => renderer?.getBounds() ?? []);
  return computeBounds(
    allBounds.flatMap(({ min_x, min_y, max_x, max_y }) => [
      { x: min_x, y: min_y },
      { x: max_x, y: max_y },
    ]),
  );
}

/** The layers of the page. */
export class Scene {
  private readonly layers = new Map<string, SceneLayer>();

  constructor(private readonly onLevelChange: (level: MapLevel) => void) {}

  setLayerOptions(id: string, options: LayerOptions): void {
    const previousLayer = this.layers.get(id);
    this.layers.set(id, { ...previousLayer, id, options });
    if (!previousLayer) return;
    this.onLevelChange(previousLayer.options.level);
    this.onLevelChange(options.level);
  }

  updateLayer(id: string, update: LayerUpdate): void {
    const layer = this.layers.get(id)!;
    const reportChange = (): void => this.onLevelChange(layer.options.level);
    layer.renderer ??= createRenderer(update.kind, reportChange);
    if (layer.renderer.applyUpdate(update)) reportChange();
  }

  removeLayer(id: string): void {
    const layer = this.layers.get(id);
    this.layers.delete(id);
    if (layer?.renderer) this.onLevelChange(layer.options.level);
  }

  /** Backgrounds count only when there is nothing else. */
  getContentBounds(): PlaneBounds | undefined {
    const layers = this.listVisibleLayers(MAP_LEVELS.filter((level) => level !== 'overlay'));
    return mergeLayerBounds(layers.filter(({ options }) => options.isInExtent)) ?? mergeLayerBounds(layers);
  }

  drawLevels(levels: readonly MapLevel[], frame: Omit<RenderFrame, 'options'>): void {
    function drawLayers(layers: SceneLayer[], methodName: 'draw' | 'drawSurfaces'): void {
      for (const { renderer, options } of layers) {
        frame.context.save();
        frame.context.globalAlpha = options.opacity;
        renderer?.[methodName]?.({ ...frame, options });
        frame.context.restore();
      }
    }
    for (const level of levels) {
      if (level === 'surfaces') drawLayers(this.listVisibleLayers(levels), 'drawSurfaces');
      drawLayers(this.listVisibleLayers([level]), 'draw');
    }
  }

  /** The best hit of each layer, best first. Among areas the upper layer wins. */
  findHits(query: HitQuery): LayerHit[] {
    return this.listVisibleLayers(MAP_LEVELS)
      .reverse()
      .flatMap(({ id, renderer, options }) => {
        const hit = renderer?.findHit?.(query, options);
        return hit ? { ...hit, layerId: id } : [];
      })
      .sort(
        (left, right) =>
          left.rank - right.rank || (left.rank === HIT_RANKS.area ? 0 : left.distance - right.distance),
      )
      .map(({ layerId, target }) => ({ layerId, ...target }));
  }

  /** From bottom to top. */
  private listVisibleLayers(levels: readonly MapLevel[]): SceneLayer[] {
    const layers = [...this.layers.values()];
    return levels.flatMap((level) =>
      layers.filter(({ options }) => options.isVisible && options.level === level),
    );
  }
}
