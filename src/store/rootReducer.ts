import { combineReducers } from '@reduxjs/toolkit';
import { mapReducers } from './map/reducers';
import { mediaReducers } from './media/reducers';
import { stakeoutReducers } from './stakeout/reducers';
import { preferencesSlice } from './preferences/preferencesSlice';

export const rootReducer = combineReducers({
  preferences: preferencesSlice.reducer,
  ...mapReducers,
  ...stakeoutReducers,
  ...mediaReducers,
});

export type RootState = ReturnType<typeof rootReducer>;
