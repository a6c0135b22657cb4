import type { auth as japanese } from '../ja/auth';

export const auth: typeof japanese = {};
