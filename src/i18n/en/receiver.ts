import type { receiver as japanese } from '../ja/receiver';

export const receiver: typeof japanese = {};
