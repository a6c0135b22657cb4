import type { sheets as japanese } from '../ja/sheets';

export const sheets: typeof japanese = {};
