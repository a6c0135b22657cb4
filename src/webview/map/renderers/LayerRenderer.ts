import type { MapColor } from '@/types/mapContent';
import type { LayerOptions, LayerUpdate, MapColors } from '@/types/mapProtocol';
import type { PlaneBounds } from '@/types/primitives';
import type { LabelLayout } from '../canvas/LabelLayout';
import type { Viewport } from '../Viewport';
import type { HitCandidate, HitQuery } from './hitTesting';

/** `context.globalAlpha` starts at the layer's opacity. */
export interface RenderFrame {
  context: CanvasRenderingContext2D;
  viewport: Viewport;
  colors: MapColors;
  isDark: boolean;
  labels: LabelLayout;
  options: LayerOptions;
}

export type UpdateOf<Kind extends LayerUpdate['kind']> = Extract<LayerUpdate, { kind: Kind }>;

export interface LayerRenderer {
  /** Returns whether the layer must be drawn again. */
  applyUpdate(update: LayerUpdate): boolean;
  getBounds(): PlaneBounds | undefined;
  draw(frame: RenderFrame): void;
  /** Draws what belongs on the `surfaces` level, whatever the level of the layer. */
  drawSurfaces?(frame: RenderFrame): void;
  findHit?(query: HitQuery, options: LayerOptions): HitCandidate | undefined;
}

export function resolveColor(color: MapColor, colors: MapColors): string {
  return color.startsWith('#') ? color : colors[color as Exclude<MapColor, `#${string}`>];
}
