import type { tables as japanese } from '../ja/tables';

export const tables: typeof japanese = {
  errors: {
    ambiguousColumns:
      'Line {{line}}, “{{value}}”: it is unclear which columns are X and Y. Add the header “name,X,Y,H” as the first line.',
    ambiguousNumber:
      'Line {{line}}, column {{column}}: “{{value}}” is ambiguous. Write it like -1234.567, with a decimal point and no thousands separator.',
    ambiguousUnit:
      'The coordinates are whole numbers, so their unit is unclear: the points span {{meterExtent, number}} m in metres, or {{millimeterExtent, number(maximumFractionDigits: 1)}} m in millimetres. Choose the unit, or add a first line such as “Unit: mm”.',
    escapeCharacter:
      'Line {{line}} has an invisible control character (ESC), which garbles the text. Retype the line, or save the file as UTF-8 or Shift_JIS without it.',
    extraCells:
      'Line {{line}}, “{{value}}”, has too many columns. Check for a comma inside a number or a name.',
    geographic: 'The header on line {{line}} is latitude and longitude. Use plane coordinates (X, Y).',
    invalidNumber: 'Line {{line}}, column {{column}}: “{{value}}” is not a number. Correct the value.',
    missingCoordinate:
      'Line {{line}}, column {{column}}: the coordinate is empty. Enter it or delete the line.',
    nameTooLong: 'Line {{line}}: the name “{{value}}” is too long. Use at most {{limit}} characters.',
    noCoordinates: 'There are no rows of coordinates. Put one point on each line: name, X, Y.',
    nulCharacter:
      'Line {{line}} has a NUL character: the file is damaged, or is UTF-16 without a byte order mark. Save it again as UTF-8 or Shift_JIS.',
    outOfRange: 'Line {{line}}, column {{column}}: “{{value}}” is out of range. Check that it is in metres.',
    simaAmbiguousPoint:
      'Line {{line}}: point number {{number}} belongs to several points with different coordinates. Renumber the points and export again.',
    simaDeletedColumn:
      'From line {{line}}, “{{value}}”, the points are one column short and their Y values look like heights. Restore the deleted name, X or Y column: “A01,number,name,X,Y,height,”. If X and Y are right, enter “-” as a height.',
    simaFieldOrder:
      'Line {{line}}, “{{value}}”: a SIMA column is missing or out of order. Write it as “A01,number,name,X,Y,height,”, keeping the commas of an empty name or height.',
    simaTruncated:
      'The SIMA file is truncated: the block from line {{line}} has no closing {{record}}. Export it again, or ask for it to be resent.',
    unclosedQuote: 'Line {{line}} has a quotation mark (") that is not closed. Correct the quotes.',
  },
  diagnostics: {
    csvPointsOnly:
      'Lines, texts and other entities left out, since CSV holds only points: {{count, number}}.',
    simaArcsOmitted: 'Circles and arcs that are not exported: {{count, number}}.',
    simaVerticesAdded:
      'Vertices exported as new, numbered points: {{count, number}}. Deselect the layers of unneeded lines.',
    simaChords: 'Lines whose curves are exported as chords: {{count, number}}.',
    simaSurfacesOmitted: 'TINs that are not exported: {{count, number}}.',
    simaUnknownLines:
      'Lines left out because they are not SIMA records: {{count, number}} (first: “{{value}}” on line {{line}})',
    simaNoHeightField:
      'The points have no height column (line {{line}}, “{{value}}”). Check that the last two numbers are X and Y.',
    simaZeroHeights: 'Every height is 0.000. Some programs write 0 for an unknown height.',
    simaInvalidParcels:
      'Parcels left out because their points are missing: {{count, number}} (first: “{{value}}” on line {{line}})',
    simaLongNames: 'Point names over 16 bytes, which some programs shorten: {{count, number}}',
    simaNamesChanged: 'Names whose commas and line breaks become “，” and spaces: {{count, number}}',
    skippedRows: 'Rows left out because they are not points: {{total}} (first: “{{value}}” on line {{line}})',
  },
};
