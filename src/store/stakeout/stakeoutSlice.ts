import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StakeDesign } from '@/types/records/surveyPoint';

export interface StakeoutSession {
  sectionId: string;
  /** In `line` mode the line runs through the first two targets. */
  mode: 'point' | 'line';
  targets: StakeDesign[];
  activeIndex: number;
}

const initialState: { session?: StakeoutSession } = {};

export const stakeoutSlice = createSlice({
  name: 'stakeout',
  initialState,
  reducers: {
    startSession: (_state, { payload }: PayloadAction<StakeoutSession>) => ({ session: payload }),
    selectTarget: ({ session }, { payload }: PayloadAction<number>) => {
      if (session) session.activeIndex = payload;
    },
    endSession: () => initialState,
  },
});
