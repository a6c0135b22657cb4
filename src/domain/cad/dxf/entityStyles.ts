import type { DrawingEntity } from '../drawing';
import { FOREGROUND_COLOR_INDEX, getIndexedColor } from './dxfColors';
import type { DxfScanner } from './dxfScanner';
import { decodeCharacterEscapes } from './dxfText';

/** Inside a block, an entity on this layer takes the layer of the INSERT. */
export const DEFAULT_LAYER = '0';
/** Stands for the colour of the INSERT until blocks are expanded. */
export const COLOR_BY_BLOCK = -1;

export type EntityStyle = Pick<DrawingEntity, 'layer' | 'color'>;

/** Converts the current record. Returns undefined for one without usable geometry. */
export type EntityParser = (scanner: DxfScanner, style: EntityStyle) => DrawingEntity | undefined;

/** Layer names are case-insensitive; the first spelling in the file is kept. */
export class LayerTable {
  readonly colors = new Map<string, number | undefined>();
  private readonly stylesByValue = new Map<string, Readonly<EntityStyle>>();
  private readonly namesByUpperCase = new Map<string, string>();

  /** Reads a LAYER record. A layer that is switched off has a negated colour index. */
  readLayer(scanner: DxfScanner): void {
    const colorIndex = Math.abs(scanner.getNumber(62, FOREGROUND_COLOR_INDEX));
    const indexedColor = colorIndex === FOREGROUND_COLOR_INDEX ? undefined : getIndexedColor(colorIndex);
    this.colors.set(this.getLayerStyle(scanner.getString(2)).layer, readTrueColor(scanner) ?? indexedColor);
  }

  readEntityStyle(scanner: DxfScanner): Readonly<EntityStyle> {
    const style = this.getLayerStyle(scanner.getString(8));
    const colorIndex = scanner.getNumber(62, 256);
    const color = readTrueColor(scanner) ?? (colorIndex === 0 ? COLOR_BY_BLOCK : getIndexedColor(colorIndex));
    return color === undefined ? style : { layer: style.layer, color };
  }

  /** The style of an entity that has the colour of its layer. */
  private getLayerStyle(value: string): Readonly<EntityStyle> {
    let style = this.stylesByValue.get(value);
    if (!style) {
      const decoded = decodeCharacterEscapes(value) || DEFAULT_LAYER;
      style = { layer: this.namesByUpperCase.get(decoded.toUpperCase()) ?? decoded, color: undefined };
      this.namesByUpperCase.set(decoded.toUpperCase(), style.layer);
      this.stylesByValue.set(value, style);
    }
    return style;
  }
}

function readTrueColor(scanner: DxfScanner): number | undefined {
  return scanner.hasGroup(420) ? scanner.getNumber(420) & 0xffffff : undefined;
}
