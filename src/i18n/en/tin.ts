import type { tin as japanese } from '../ja/tin';

export const tin: typeof japanese = {};
