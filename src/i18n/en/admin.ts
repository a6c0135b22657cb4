import type { admin as japanese } from '../ja/admin';

export const admin: typeof japanese = {};
