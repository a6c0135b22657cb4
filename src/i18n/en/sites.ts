import type { sites as japanese } from '../ja/sites';

export const sites: typeof japanese = {};
