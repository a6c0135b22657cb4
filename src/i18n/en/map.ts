import type { map as japanese } from '../ja/map';

export const map: typeof japanese = {};
