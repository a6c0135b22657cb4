import type { cad as japanese } from '../ja/cad';

export const cad: typeof japanese = {};
