import type { MapLevel } from '@/types/mapContent';
import type { MapColors, MapInsets } from '@/types/mapProtocol';
import { CanvasPane } from './canvas/CanvasPane';
import { drawGrid, drawGridLabels } from './canvas/grid';
import { LabelLayout } from './canvas/LabelLayout';
import type { Scene } from './Scene';
import type { Viewport } from './Viewport';

/** Levels that change at a similar rate share a canvas, so a new point or position never redraws a large drawing. */
const PANE_LEVELS: MapLevel[][] = [
  ['imagery', 'surfaces', 'parcels', 'drawings'],
  ['features', 'points'],
  ['overlay'],
];

export interface Appearance {
  colors: MapColors;
  isDark: boolean;
  hasGrid: boolean;
  insets: MapInsets;
}

/** The 2D canvases above the basemap. */
export class PaneStack {
  private readonly panes: CanvasPane[];
  private readonly labelLayouts: LabelLayout[] = [];

  constructor(parent: HTMLElement, scene: Scene, getAppearance: () => Appearance) {
    this.panes = PANE_LEVELS.map(
      (levels, index) =>
        new CanvasPane(parent, (context, viewport) => {
          const { colors, isDark, hasGrid, insets } = getAppearance();
          const labels = new LabelLayout(viewport, insets, this.labelLayouts[index - 1]);
          this.labelLayouts[index] = labels;
          if (index === 0 && hasGrid) drawGrid(context, viewport, colors);
          scene.drawLevels(levels, { context, viewport, colors, isDark, labels });
          labels.drawLabels(context, colors.halo);
          if (levels.includes('points') && hasGrid) drawGridLabels(context, viewport, colors, insets, labels);
        }),
    );
  }

  /** Without `level`, invalidates every pane. */
  invalidate(level?: MapLevel): void {
    this.panes
      .filter((_, index) => !level || PANE_LEVELS[index].includes(level))
      .forEach((pane) => pane.invalidate());
  }

  update(viewport: Viewport, isMoving: boolean): void {
    this.panes.forEach((pane) => pane.update(viewport, isMoving));
  }
}
