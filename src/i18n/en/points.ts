import type { points as japanese } from '../ja/points';

export const points: typeof japanese = {};
