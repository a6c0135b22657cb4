import type { models as japanese } from '../ja/models';

export const models: typeof japanese = {};
