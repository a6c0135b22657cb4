import { composeTransforms, createTransform, type AffineTransform } from '../affineTransform';
import type { DrawingEntity } from '../drawing';
import { AttributeFlag } from './dxfFlags';
import type { DxfScanner } from './dxfScanner';
import { decodeCharacterEscapes } from './dxfText';
import type { EntityStyle } from './entityStyles';
import { readObjectTransform } from './objectCoordinates';
import { parseText } from './parseText';

/** Tags of the attribute that makes a block reference a survey point. */
const POINT_NAME_TAG = /^(?:測?点(?:名称?|番号?)|測点|(?:POINT|PNT|PT)[_-]?(?:NAME|NO|NUM|NUMBER|ID|#)?)$/i;

/** An INSERT, or a MINSERT when it has several rows or columns. */
export interface BlockReference {
  name: string;
  style: EntityStyle;
  /** Rotation, position and extrusion. The scale is separate because the array spacing is not scaled. */
  placement: AffineTransform;
  scale: { eastScale: number; northScale: number; heightScale: number };
  instanceCount: number;
  columnCount: number;
  columnSpacing: number;
  rowSpacing: number;
  /** Visible attributes of the first instance, in the coordinates of the INSERT's parent. */
  attributes: DrawingEntity[];
  pointName?: string;
}

/** Block names are case-insensitive. */
export function readBlockName(scanner: DxfScanner): string {
  return decodeCharacterEscapes(scanner.getString(2)).toUpperCase();
}

/** Also consumes the ATTRIB records that follow. */
export function parseInsert(scanner: DxfScanner, style: EntityStyle): BlockReference {
  const objectTransform = readObjectTransform(scanner);
  const placement = createTransform({
    x: scanner.getNumber(20),
    y: scanner.getNumber(10),
    h: scanner.getNumber(30),
    angle: scanner.getNumber(50),
  });
  const columnCount = Math.max(1, Math.trunc(scanner.getNumber(70)));
  const reference: BlockReference = {
    name: readBlockName(scanner),
    style,
    placement: objectTransform ? composeTransforms(objectTransform, placement) : placement,
    scale: {
      eastScale: scanner.getNumber(41) || 1,
      northScale: scanner.getNumber(42) || 1,
      heightScale: scanner.getNumber(43) || 1,
    },
    instanceCount: columnCount * Math.max(1, Math.trunc(scanner.getNumber(71))),
    columnCount,
    columnSpacing: scanner.getNumber(44),
    rowSpacing: scanner.getNumber(45),
    attributes: [],
  };

  while (scanner.readRecordOfType('ATTRIB')) {
    const attribute = parseText(scanner, style);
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
