import type { photos as japanese } from '../ja/photos';

export const photos: typeof japanese = {};
