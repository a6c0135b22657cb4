export const restoration = {};
