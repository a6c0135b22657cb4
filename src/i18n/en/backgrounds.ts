import type { backgrounds as japanese } from '../ja/backgrounds';

export const backgrounds: typeof japanese = {};
