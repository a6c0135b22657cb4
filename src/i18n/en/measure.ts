import type { measure as japanese } from '../ja/measure';

export const measure: typeof japanese = {};
