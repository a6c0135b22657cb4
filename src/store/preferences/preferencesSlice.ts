import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** JSON text by preference key. */
type PreferencesState = Record<string, string | undefined>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {} as PreferencesState,
  reducers: {
    setPreferences: (state, { payload }: PayloadAction<PreferencesState>) => ({ ...state, ...payload }),
  },
});
