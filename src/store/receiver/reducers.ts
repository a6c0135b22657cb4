export const receiverReducers = {};
