import type { tables as japanese } from '../ja/tables';

export const tables: typeof japanese = {};
