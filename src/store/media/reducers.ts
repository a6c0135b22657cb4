import { photoFiltersSlice } from './photoFiltersSlice';

export const mediaReducers = { photoFilters: photoFiltersSlice.reducer };
