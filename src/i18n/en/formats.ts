import type { formats as japanese } from '../ja/formats';

export const formats: typeof japanese = {
  errors: {
    tooManyEntities:
      'The drawing has more than {{limit, number}} entities. Export only the area or layers you need from your CAD.',
    tooManyVertices:
      'The drawing has more than {{limit, number}} vertices. Export only the area or layers you need from your CAD.',
    cyclicNesting:
      'Block “{{name}}” contains itself. Repair the drawing or delete that block in your CAD, then save it again.',
    nestingTooDeep:
      'Block “{{name}}” is nested more than {{limit}} levels deep. Explode the blocks in your CAD, then save it again.',
    expansionTooLarge:
      'Nested or arrayed copies of block “{{name}}” expand to too many entities. Delete that block in your CAD, or export only the area you need.',
    truncatedFile: 'The file ends unexpectedly. Copy or export it again.',
    invalidNumber:
      '“{{value}}” on line {{line}} is not a valid coordinate or number. Correct it, or export the file again.',
    binaryDxf: 'This is a binary DXF. Save it as an ASCII DXF in your CAD.',
    invalidGroupCode:
      'The DXF is damaged at line {{line}}, where a group code is missing. Save it again in your CAD.',
    invalidXml: 'The XML is malformed at line {{line}}. Export it again from the program that made it.',
    xmlTooDeep:
      'The XML is nested more than {{limit}} levels deep. Export it again from the program that made it.',
    unexpectedXmlRoot: 'This kind of XML ({{name}}) cannot be read. Choose a LandXML, 地図XML or JSIMA file.',
    unsupportedUnit: 'The unit “{{name}}” is not supported. Export the file again in metres.',
    missingCoordinateSystem:
      'The 地図XML states no valid coordinate system. Download it again from its source.',
    archiveTooLarge: 'The ZIP holds more than {{limit}} MB. Unzip it and choose only the file you need.',
    damagedArchive: 'The ZIP is damaged or incomplete. Download or copy it again.',
    unsupportedArchive:
      'The ZIP has a password, an unusual compression method or too many nested ZIPs. Unzip it and choose the file inside.',
  },
  diagnostics: {
    coordinatesOutOfRange: 'Entities left out for invalid coordinates: {{count, number}}.',
    paperSpaceSkipped: 'Paper space entities left out: {{count, number}}.',
    invisibleSkipped: 'Invisible entities or faces left out: {{count, number}}.',
    curvesApproximated: 'Splines, ellipses or spirals approximated by straight segments: {{count, number}}.',
    hatchesOutlined: 'Hatches and filled polygons read as their outlines: {{count, number}}.',
    symbolsReadAsPoints:
      'Circles or symbols with a point name beside them, read as points: {{count, number}}.',
    missingBlock:
      'Undefined blocks or external references left out: {{count, number}}, such as “{{name}}”. Bind external references in your CAD.',
    inchUnitIgnored:
      'The drawing’s unit setting is inches, a common CAD default, and was not applied. Check the unit.',
    incompleteGeometry:
      'Entities wholly or partly left out because a point or line is missing or ambiguous: {{count, number}}, such as “{{name}}”.',
    parcelNotClosed:
      'Parcels read as lines because they do not close: {{count, number}}, such as “{{name}}”.',
    zeroAreaRing: 'Lots or holes left out for having no area: {{count, number}}, such as “{{name}}”.',
    fillerParcelsSkipped: 'Areas outside this map (地区外, 別図) left out: {{count, number}}.',
    digitizedParcels:
      'Lots digitized from a paper map (図上測量): {{count, number}}. They can differ from the boundary on the ground.',
    unknownDatum:
      'The file’s coordinate system ({{name}}) is not a known JGD plane zone. Check with its author.',
    heightsConverted: 'Heights were converted from {{name}} to T.P. by adding {{offset}} m.',
    heightsNotConverted:
      'Heights are on {{name}}. The file gives no offset from T.P., so they were not converted.',
    diameterUnitAssumed:
      'Pipes whose diameter unit was assumed because the file states none: {{count, number}}. Check their diameters.',
    linesOmitted:
      'Lines, parcels and pipes that J-LandXML cannot carry: {{count, number}}. Choose LandXML 1.2 to include them.',
    textsOmitted: 'Texts that are not exported: {{count, number}}.',
    textsTruncated: 'Texts cut to {{limit}} bytes: {{count, number}}.',
    notesOmitted: 'Point notes that are not exported: {{count, number}}.',
    lineNamesOmitted: 'Line names that are not exported: {{count, number}}.',
    pipesOutsideNetwork:
      'Pipes exported as lines, because they lack a height or a diameter or are curved: {{count, number}}.',
    pipeDiametersOmitted: 'Pipes exported as lines without a diameter: {{count, number}}.',
    lineHeightsOmitted:
      'Lines exported without heights because they have arcs or vertices of unknown height: {{count, number}}.',
    unknownHeightsAsZero: 'Points without a height, which CAD shows at Z = 0: {{count, number}}.',
    holesSeparated: 'Parcel holes exported as separate closed lines: {{count, number}}.',
    namesSuffixed:
      'Repeated point, lot or line names, which get a suffix such as “_2”: {{count, number}}, such as “{{name}}”.',
    layersRenamed: 'Layers renamed to fit DXF: {{count, number}}, such as “{{name}}” to “{{newName}}”.',
    charactersEscaped:
      'Characters outside Shift_JIS, written as Unicode escapes that some CAD programs cannot show: {{count, number}}, such as “{{character}}”.',
  },
};
