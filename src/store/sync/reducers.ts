export const syncReducers = {};
