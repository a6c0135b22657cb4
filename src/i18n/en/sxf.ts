import type { sxf as japanese } from '../ja/sxf';

export const sxf: typeof japanese = {
  errors: {
    malformed: 'The SXF file is damaged at line {{line}} ({{value}}). Save it again in your CAD.',
    noSheet: 'The file has no SXF sheet. Save it again as SFC or P21 in your CAD.',
    tooManyReferences: 'The file refers to the same data too many times. Save it as SFC in your CAD.',
  },
  diagnostics: {
    missingFigures: 'Undefined figures left out: {{count, number}}, such as “{{name}}”.',
    heightsOmitted: 'Entities exported without heights, since SXF is 2D: {{count, number}}.',
    flattenedSurfaces: 'TINs exported as triangle outlines without heights: {{count, number}}.',
    mergedLayers: 'Layers beyond the limit of {{limit}}, merged into the last: {{count, number}}.',
    apostrophesChanged: 'Names or texts whose apostrophe after a backslash becomes “’”: {{count, number}}.',
    lostColors: 'Entities exported in white, beyond the limit of {{limit}} colours: {{count, number}}.',
  },
};
