import { combineSlices } from '@reduxjs/toolkit';
import { mapSlice } from './map/mapSlice';
import { photoFiltersSlice } from './photos/photoFiltersSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { stakeoutSlice } from './stakeout/stakeoutSlice';

export const rootReducer = combineSlices(mapSlice, photoFiltersSlice, preferencesSlice, stakeoutSlice);

export type RootState = ReturnType<typeof rootReducer>;
