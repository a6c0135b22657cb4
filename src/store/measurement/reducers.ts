export const measurementReducers = {};
