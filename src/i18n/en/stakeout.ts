import type { stakeout as japanese } from '../ja/stakeout';

export const stakeout: typeof japanese = {};
