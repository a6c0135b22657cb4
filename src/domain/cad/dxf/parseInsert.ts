import {
  composeTransforms,
  createTransform,
  transformPosition,
  type AffineTransform,
} from '../affineTransform';
import type { DrawingEntity } from '../drawing';
import { AttributeFlag } from './dxfFlags';
import type { DxfScanner } from './dxfScanner';
import { decodeCharacterEscapes } from './dxfText';
import type { EntityStyle, LayerTable } from './entityStyles';
import { readObjectTransform } from './objectCoordinates';
import { parseText } from './parseText';

/** Tags of the attribute that makes a block reference a survey point. */
const POINT_NAME_TAG = /^(?:測?点(?:名称?|番号?)|測点|(?:POINT|PNT|PT)[_-]?(?:NAME|NO|NUM|NUMBER|ID|#)?)$/i;

/** An INSERT, or a MINSERT when it has several rows or columns. */
export interface BlockReference {
  name: string;
  style: EntityStyle;
  /** Of the first instance: from the block, with its base point at the origin, to the INSERT's parent. */
  transform: AffineTransform;
  instanceCount: number;
  /** Of a MINSERT: the translation from the first instance to instance `index`. */
  getInstanceShift?: (index: number) => AffineTransform;
  /** Visible attributes of the first instance, in the coordinates of the INSERT's parent. */
  attributes: DrawingEntity[];
  pointName?: string;
}

/** Block names are case-insensitive. */
export function readBlockName(scanner: DxfScanner): string {
  return decodeCharacterEscapes(scanner.getString(2)).toUpperCase();
}

/** The spacing is along the rotated axes of the INSERT, and is not scaled. */
function readInstanceShifts(scanner: DxfScanner, columnCount: number): BlockReference['getInstanceShift'] {
  const axes = composeTransforms(
    readObjectTransform(scanner),
    createTransform({ angle: scanner.getNumber(50) }),
  );
  const columnSpacing = scanner.getNumber(44);
  const rowSpacing = scanner.getNumber(45);
  return (index) => {
    const cell = {
      x: Math.floor(index / columnCount) * rowSpacing,
      y: (index % columnCount) * columnSpacing,
      h: 0,
    };
    return createTransform(transformPosition(cell, axes));
  };
}

/** Also consumes the ATTRIB records that follow. */
export function parseInsert(scanner: DxfScanner, style: EntityStyle, layers: LayerTable): BlockReference {
  const placement = createTransform({
    x: scanner.getNumber(20),
    y: scanner.getNumber(10),
    h: scanner.getNumber(30),
    angle: scanner.getNumber(50),
    eastScale: scanner.getNumber(41) || 1,
    northScale: scanner.getNumber(42) || 1,
    heightScale: scanner.getNumber(43) || 1,
  });
  const columnCount = Math.max(1, Math.trunc(scanner.getNumber(70)));
  const instanceCount = columnCount * Math.max(1, Math.trunc(scanner.getNumber(71)));
  const reference: BlockReference = {
    name: readBlockName(scanner),
    style,
    transform: composeTransforms(readObjectTransform(scanner), placement),
    instanceCount,
    getInstanceShift: instanceCount > 1 ? readInstanceShifts(scanner, columnCount) : undefined,
    attributes: [],
  };

  while (scanner.readRecordOfType('ATTRIB')) {
    const attribute = parseText(scanner, layers.readEntityStyle(scanner));
    if (attribute?.type !== 'text') continue;
    if (
      reference.pointName === undefined &&
      POINT_NAME_TAG.test(decodeCharacterEscapes(scanner.getString(2)))
    ) {
      reference.pointName = attribute.text;
    } else if (!scanner.hasFlag(AttributeFlag.Invisible)) {
      reference.attributes.push(attribute);
    }
  }
  return reference;
}
