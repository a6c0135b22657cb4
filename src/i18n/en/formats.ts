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
  },
};
