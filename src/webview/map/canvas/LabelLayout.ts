import type { MapInsets } from '@/types/mapProtocol';
import type { ScreenPoint, Viewport } from '../Viewport';
import { OccupancyGrid, type ScreenBox } from './OccupancyGrid';

export const FONT_FAMILY = 'system-ui, sans-serif';
const LINE_HEIGHT = 16;
/** Keeps neighbouring names from reading as one. */
const WORD_SPACING = 6;
const CELL_SIZE = 3;
const TOOL_RAIL_WIDTH = 76;
const LAYER_RAIL_SIZE = { width: 56, height: 264 };
/** Horizontal and vertical direction from a symbol, in order of preference. */
const SYMBOL_SIDES = [
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
];

export interface Label extends ScreenPoint {
  text: string;
  color: string;
  opacity: number;
  /** Puts the label beside a symbol of this radius. Without it the label is centred. */
  symbolRadius?: number;
  /** Radians, clockwise. */
  angle?: number;
  /** A wider line of text is left out, with the lines after it. */
  maxWidth?: number;
  /** In the lighter weight of lengths and areas. Lines after the first always are. */
  isSecondary?: boolean;
}

function getFont(label: Label, lineIndex: number): string {
  return `${label.isSecondary || lineIndex > 0 ? '500 12px' : '700 13px'} ${FONT_FAMILY}`;
}

function listCandidateBoxes(
  { left, top, symbolRadius, angle = 0 }: Label,
  textWidth: number,
  textHeight: number,
): ScreenBox[] {
  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  const width = textWidth * cosine + textHeight * sine + WORD_SPACING;
  const height = textWidth * sine + textHeight * cosine;
  if (symbolRadius === undefined) return [{ left, top, width, height }];
  return SYMBOL_SIDES.map(([horizontal, vertical]) => ({
    left: left + horizontal * (symbolRadius + width / 2),
    top: top + vertical * (height / 2 + (horizontal === 0 ? symbolRadius : 2)),
    width,
    height,
  }));
}

export function drawHaloText(
  context: CanvasRenderingContext2D,
  text: string,
  { left, top }: ScreenPoint,
): void {
  context.lineWidth = 3.5;
  context.strokeText(text, left, top);
  context.fillText(text, left, top);
}

/** Collects the labels of one canvas and draws those that overlap no symbol and no other label. */
export class LabelLayout {
  private readonly labels: Label[] = [];
  private readonly grid: OccupancyGrid;

  /** Labels also avoid the rails and the labels of `lowerLayout` where they can. */
  constructor(
    private readonly viewport: Viewport,
    private readonly insets: MapInsets,
    private readonly lowerLayout?: LabelLayout,
  ) {
    this.grid = new OccupancyGrid(viewport, CELL_SIZE);
  }

  /** A later label takes precedence over an earlier one, and a centred one, which cannot move, over the others. */
  addLabel(label: Label): void {
    this.labels.push(label);
  }

  reserveSymbol({ left, top }: ScreenPoint, radius: number): void {
    this.grid.claimBox({ left, top, width: 2 * radius - 1, height: 2 * radius - 1 });
  }

  isBoxFree(box: ScreenBox): boolean {
    return this.grid.isBoxFree(box) && (this.lowerLayout?.isBoxFree(box) ?? true);
  }

  drawLabels(context: CanvasRenderingContext2D, haloColor: string): void {
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    context.strokeStyle = haloColor;
    const isMovable = (label: Label): number => Number(label.symbolRadius !== undefined);
    for (const label of this.labels.reverse().sort((left, right) => isMovable(left) - isMovable(right))) {
      const lines: string[] = [];
      let width = 0;
      for (const line of label.text.split('\n')) {
        context.font = getFont(label, lines.length);
        const lineWidth = context.measureText(line).width;
        if (lineWidth > (label.maxWidth ?? Infinity)) break;
        width = Math.max(width, lineWidth);
        lines.push(line);
      }
      const box =
        lines.length > 0 && this.claimBox(listCandidateBoxes(label, width, lines.length * LINE_HEIGHT));
      if (!box) continue;
      context.save();
      context.translate(box.left, box.top);
      context.rotate(label.angle ?? 0);
      context.globalAlpha = label.opacity;
      context.fillStyle = label.color;
      lines.forEach((line, index) => {
        context.font = getFont(label, index);
        drawHaloText(context, line, { left: 0, top: (index - (lines.length - 1) / 2) * LINE_HEIGHT });
      });
      context.restore();
    }
  }

  private claimBox(candidates: ScreenBox[]): ScreenBox | undefined {
    const { toolRail } = this.insets;
    const isUnobstructed = (box: ScreenBox): boolean =>
      box.left - box.width / 2 > (box.top < LAYER_RAIL_SIZE.height ? LAYER_RAIL_SIZE.width : 0) &&
      box.left + box.width / 2 <
        this.viewport.width - (box.top > toolRail.top && box.top < toolRail.bottom ? TOOL_RAIL_WIDTH : 0) &&
      this.isBoxFree(box);
    const box =
      candidates.find(isUnobstructed) ?? candidates.find((candidate) => this.grid.isBoxFree(candidate));
    if (box) this.grid.claimBox(box);
    return box;
  }
}
