import type { drawing as japanese } from '../ja/drawing';

export const drawing: typeof japanese = {};
