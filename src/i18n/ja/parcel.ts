export const parcel = {};
