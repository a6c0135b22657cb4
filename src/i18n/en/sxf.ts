import type { sxf as japanese } from '../ja/sxf';

export const sxf: typeof japanese = {};
