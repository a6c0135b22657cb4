import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StakeDesign } from '@/types/records/surveyPoint';
import { mapSlice } from '../map/mapSlice';

export const STAKEOUT_TOOL_ID = 'stakeout';

export interface StakeoutSession {
  sectionId: string;
  /** In `line` mode the line runs through the first two targets. */
  mode: 'point' | 'line';
  targets: StakeDesign[];
  activeIndex: number;
}

const initialState: { session?: StakeoutSession } = {};

/** A session ends when the map leaves the stakeout tool. */
export const stakeoutSlice = createSlice({
  name: 'stakeout',
  initialState,
  reducers: {
    startSession: (_state, { payload }: PayloadAction<StakeoutSession>) => ({ session: payload }),
    selectTarget: ({ session }, { payload }: PayloadAction<number>) => {
      if (session) session.activeIndex = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(mapSlice.actions.setActiveTool, (state, { payload }) =>
        payload === STAKEOUT_TOOL_ID ? state : initialState,
      )
      .addCase(mapSlice.actions.resetMap, () => initialState),
});
