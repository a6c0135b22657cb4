import type { restoration as japanese } from '../ja/restoration';

export const restoration: typeof japanese = {};
