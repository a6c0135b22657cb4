import { findUnencodableCharacters, truncateToCp932Bytes } from '../../text/encoding';
import type { DiagnosticCounter } from '../diagnosticCounter';
import type { DrawingLayer } from '../drawing';
import { createNameAllocator } from '../uniqueNames';
import { findNearestColorIndex, FOREGROUND_COLOR_INDEX } from './dxfColors';
import { formatGroup, formatGroups } from './dxfGroups';
import { DEFAULT_LAYER, type EntityStyle } from './entityStyles';

const MAX_LAYER_NAME_BYTE_COUNT = 31;
/** Of ASCII, R12 allows only letters, digits, `$`, `-` and `_` in a name. */
const ILLEGAL_NAME_CHARACTER = /[^\w$\u0080-\uffff-]|\s/g;
const LINE_TYPE = 'CONTINUOUS';
const LINE_TYPE_RECORD = formatGroups(
  [0, 'LTYPE'],
  [2, LINE_TYPE],
  [70, 0],
  [3, 'Solid'],
  [72, 65],
  [73, 0],
  [40, 0],
);
const TEXT_STYLE_RECORD =
  formatGroups([0, 'STYLE'], [2, 'STANDARD'], [70, 0], [40, 0], [41, 1], [50, 0], [71, 0], [42, 0.2]) +
  formatGroups([3, 'txt'], [4, 'extfont2.shx']);

/** Gives layers names that R12 accepts, and declares every layer that an entity used. */
export class ExportTables {
  private readonly diagnostics: DiagnosticCounter;
  private readonly layerColors: Map<string, number | undefined>;
  private readonly exportedNames = new Map<string, string>();
  private readonly colorIndexes = new Map<number, number>();
  private readonly allocateName = createNameAllocator(
    (name, suffix) => truncateToCp932Bytes(name, MAX_LAYER_NAME_BYTE_COUNT - suffix.length) + suffix,
    (name) => name.toUpperCase(),
  );

  constructor(layers: DrawingLayer[], diagnostics: DiagnosticCounter) {
    this.diagnostics = diagnostics;
    this.layerColors = new Map(layers.map(({ name, color }) => [name, color]));
    this.getExportedName(DEFAULT_LAYER);
  }

  formatStyle({ layer, color }: EntityStyle): string {
    const layerGroup = formatGroup(8, this.getExportedName(layer));
    return color === undefined ? layerGroup : layerGroup + formatGroup(62, this.getColorIndex(color));
  }

  /** Call after the last `formatStyle`. */
  formatTables(viewportRecord?: string): string {
    const layerRecords = Array.from(this.exportedNames, ([layer, name]) => {
      const color = this.layerColors.get(layer);
      const colorIndex = color === undefined ? FOREGROUND_COLOR_INDEX : this.getColorIndex(color);
      return formatGroups([0, 'LAYER'], [2, name], [70, 0], [62, colorIndex], [6, LINE_TYPE]);
    });
    return (
      (viewportRecord ? formatTable('VPORT', [viewportRecord]) : '') +
      formatTable('LTYPE', [LINE_TYPE_RECORD]) +
      formatTable('LAYER', layerRecords) +
      formatTable('STYLE', [TEXT_STYLE_RECORD])
    );
  }

  private getExportedName(layer: string): string {
    let name = this.exportedNames.get(layer);
    if (name === undefined) {
      const encodable = findUnencodableCharacters(layer).reduce(
        (text, character) => text.replaceAll(character, '_'),
        layer,
      );
      name = this.allocateName(encodable.replace(ILLEGAL_NAME_CHARACTER, '_') || '_');
      if (name !== layer) this.diagnostics.add('formats:layersRenamed', { name: layer, newName: name });
      this.exportedNames.set(layer, name);
    }
    return name;
  }

  private getColorIndex(color: number): number {
    let index = this.colorIndexes.get(color);
    if (index === undefined) this.colorIndexes.set(color, (index = findNearestColorIndex(color)));
    return index;
  }
}

function formatTable(name: string, records: string[]): string {
  return (
    formatGroups([0, 'TABLE'], [2, name], [70, records.length]) + records.join('') + formatGroup(0, 'ENDTAB')
  );
}
