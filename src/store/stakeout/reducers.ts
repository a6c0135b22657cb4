import { stakeoutSlice } from './stakeoutSlice';

export const stakeoutReducers = { stakeout: stakeoutSlice.reducer };
