import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CameraCommand } from '@/types/mapProtocol';

interface MapState {
  activeToolId?: string;
  /** In the order of selection. */
  selectedPointIds: string[];
  selectedFeatureId?: string;
  /** Waits here until the map is mounted. */
  pendingCameraCommand?: CameraCommand;
}

const initialState: MapState = { selectedPointIds: [] };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    setActiveTool(state, { payload }: PayloadAction<string | undefined>) {
      state.activeToolId = payload;
    },
    selectPoints(state, { payload }: PayloadAction<readonly string[]>) {
      if (payload.length > 0) state.selectedFeatureId = undefined;
      state.selectedPointIds = payload.length > 0 ? [...payload] : initialState.selectedPointIds;
    },
    selectFeature(state, { payload }: PayloadAction<string | undefined>) {
      if (payload !== undefined) state.selectedPointIds = initialState.selectedPointIds;
      state.selectedFeatureId = payload;
    },
    setPendingCameraCommand(state, { payload }: PayloadAction<CameraCommand | undefined>) {
      state.pendingCameraCommand = payload;
    },
    resetMap: () => initialState,
  },
});
