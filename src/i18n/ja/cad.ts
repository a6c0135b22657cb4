export const cad = {};
