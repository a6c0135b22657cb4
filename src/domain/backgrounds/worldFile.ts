import type { GeoTransform } from '@/types/filePageProtocol';
import { AppError } from '../AppError';
import { abbreviateValue } from '../text/abbreviation';
import { decodeText } from '../text/encoding';
import { parseDecimal } from '../text/numbers';

const VALUE_COUNT = 6;

/** Reads the values A, D, B, E, C, F. C and F locate the centre of the upper left pixel, not its corner. */
export function parseWorldFile(bytes: Uint8Array): GeoTransform {
  // MS-DOS programs end a text file with U+001A.
  const lines = decodeText(bytes)
    .replaceAll('\u001a', '')
    .split(/\r\n|[\r\n]/);
  const values = lines.flatMap((line, index) => {
    const text = line.trim();
    if (text === '') return [];
    const value = parseDecimal(text);
    if (value !== undefined) return value;
    throw new AppError('backgrounds:worldFileValue', {
      line: index + 1,
      text: abbreviateValue(text),
    });
  });
  if (values.length !== VALUE_COUNT)
    throw new AppError('backgrounds:worldFileLength', { total: values.length });
  const [eastPerColumn, northPerColumn, eastPerRow, northPerRow, centerEast, centerNorth] = values;
  // A view from above has a negative determinant. Any other is a mirror image or has no area.
  if (!(eastPerColumn * northPerRow - eastPerRow * northPerColumn < 0))
    throw new AppError('backgrounds:worldFileMirrored');
  return {
    originEast: centerEast - (eastPerColumn + eastPerRow) / 2,
    originNorth: centerNorth - (northPerColumn + northPerRow) / 2,
    eastPerColumn,
    northPerColumn,
    eastPerRow,
    northPerRow,
  };
}
