import type { coordinates as japanese } from '../ja/coordinates';

export const coordinates: typeof japanese = {};
