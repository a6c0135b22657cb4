export const tin = {};
