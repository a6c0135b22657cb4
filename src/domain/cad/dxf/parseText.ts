import { normalizeDegrees, RADIANS_PER_DEGREE } from '../../geometry/plane';
import type { TextEntity } from '../drawing';
import type { DxfScanner } from './dxfScanner';
import { decodeMtextValue, decodeTextValue } from './dxfText';
import type { EntityParser } from './entityStyles';
import { convertToObject, convertToWorld, readObjectTransform, readVector } from './objectCoordinates';

const HorizontalAlignment = { Center: 1, Right: 2, Aligned: 3, Middle: 4, Fit: 5 };
/** By group 71 of MTEXT, which counts from the top left. */
const MTEXT_ANCHORS = [7, 7, 8, 9, 4, 5, 6, 1, 2, 3];
/** By vertical alignment: baseline, bottom, middle, top. */
const LEFT_ANCHORS = [1, 1, 4, 7];

/** TEXT, ATTRIB or ATTDEF. */
export const parseText: EntityParser = (scanner, { layer, color }) => {
  const text = decodeTextValue(scanner.getString(1));
  if (text === '') return undefined;
  const horizontal = scanner.getNumber(72);
  const vertical = scanner.getNumber(scanner.type === 'TEXT' ? 73 : 74);
  const isStretched = horizontal === HorizontalAlignment.Aligned || horizontal === HorizontalAlignment.Fit;
  const isJustified = (horizontal !== 0 || vertical !== 0) && !isStretched && scanner.hasGroup(11);
  const entity: TextEntity = {
    type: 'text',
    layer,
    color,
    x: scanner.getNumber(isJustified ? 21 : 20),
    y: scanner.getNumber(isJustified ? 11 : 10),
    h: scanner.getNumber(isJustified ? 31 : 30),
    text,
    height: Math.abs(scanner.getNumber(40, 1)),
    angle: normalizeDegrees(
      isStretched && scanner.hasGroup(11) ? readBaselineAngle(scanner) : scanner.getNumber(50),
    ),
    anchor: isJustified ? computeAnchor(horizontal, vertical) : undefined,
  };
  return convertToWorld(entity, readObjectTransform(scanner));
};

/** Of a text that is stretched between its two points. */
function readBaselineAngle(scanner: DxfScanner): number {
  const north = scanner.getNumber(21) - scanner.getNumber(20);
  return Math.atan2(north, scanner.getNumber(11) - scanner.getNumber(10)) / RADIANS_PER_DEGREE;
}

function computeAnchor(horizontal: number, vertical: number): number {
  if (horizontal === HorizontalAlignment.Middle) return 5;
  const hasColumn = horizontal === HorizontalAlignment.Center || horizontal === HorizontalAlignment.Right;
  return (LEFT_ANCHORS[vertical] ?? 1) + (hasColumn ? horizontal : 0);
}

/** Unlike those of TEXT, the position and direction of MTEXT are in world coordinates. */
export const parseMtext: EntityParser = (scanner, { layer, color }) => {
  const text = decodeMtextValue([...scanner.getStrings(3), ...scanner.getStrings(1)].join(''));
  if (text === '') return undefined;
  const objectTransform = readObjectTransform(scanner);
  const [y, x, h] = convertToObject(readVector(scanner, 10), objectTransform);
  const [east, north] = convertToObject(readVector(scanner, 11), objectTransform);
  const angle = scanner.hasGroup(11) ? Math.atan2(north, east) / RADIANS_PER_DEGREE : scanner.getNumber(50);
  const entity: TextEntity = {
    type: 'text',
    layer,
    color,
    x,
    y,
    h,
    text,
    height: Math.abs(scanner.getNumber(40, 1)),
    angle: normalizeDegrees(angle),
    anchor: MTEXT_ANCHORS[scanner.getNumber(71)],
  };
  return convertToWorld(entity, objectTransform);
};
