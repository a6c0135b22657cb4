import type { progress as japanese } from '../ja/progress';

export const progress: typeof japanese = {};
