import type { media as japanese } from '../ja/media';

export const media: typeof japanese = {};
