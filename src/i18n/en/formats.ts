import type { formats as japanese } from '../ja/formats';

export const formats: typeof japanese = {};
