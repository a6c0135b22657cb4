import { mapSlice } from './mapSlice';

export const mapReducers = { map: mapSlice.reducer };
