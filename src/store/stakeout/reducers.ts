export const stakeoutReducers = {};
