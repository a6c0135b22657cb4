import type { settings as japanese } from '../ja/settings';

export const settings: typeof japanese = {};
