export const authReducers = {};
