export const sxf = {};
