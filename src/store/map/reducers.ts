export const mapReducers = {};
