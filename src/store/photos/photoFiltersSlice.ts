import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhotoFilter } from '@/domain/photos/photoList';

const initialState: Partial<Record<string, PhotoFilter>> = {};

/** By site id. The grid and the viewer share the filter. */
export const photoFiltersSlice = createSlice({
  name: 'photoFilters',
  initialState,
  reducers: {
    setFilter(state, { payload }: PayloadAction<{ siteId: string; filter: PhotoFilter }>) {
      state[payload.siteId] = payload.filter;
    },
  },
});
