import type { parcel as japanese } from '../ja/parcel';

export const parcel: typeof japanese = {};
