export const mediaReducers = {};
