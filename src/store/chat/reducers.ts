export const chatReducers = {};
