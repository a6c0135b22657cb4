import type { sync as japanese } from '../ja/sync';

export const sync: typeof japanese = {};
