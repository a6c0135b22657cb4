import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { toggleId } from '@/domain/selection';
import type { CameraCommand } from '@/types/mapProtocol';

interface MapState {
  activeToolId?: string;
  /** The TIN whose points the TIN tool replaces. */
  editedTinId?: string;
  /** In the order of selection. */
  selectedPointIds: string[];
  selectedFeatureId?: string;
  /** A drag selects points instead of moving the map. */
  isBoxSelecting: boolean;
  /** Waits here until the map is mounted. */
  pendingCameraCommand?: CameraCommand;
}

const initialState: MapState = { selectedPointIds: [], isBoxSelecting: false };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    setActiveTool(state, { payload }: PayloadAction<string | undefined>) {
      state.activeToolId = payload;
      state.isBoxSelecting = false;
      state.editedTinId = undefined;
    },
    setEditedTin(state, { payload }: PayloadAction<string | undefined>) {
      state.editedTinId = payload;
    },
    setBoxSelecting(state, { payload }: PayloadAction<boolean>) {
      state.isBoxSelecting = payload;
    },
    selectPoints(state, { payload }: PayloadAction<readonly string[]>) {
      if (payload.length > 0) state.selectedFeatureId = undefined;
      state.selectedPointIds = payload.length > 0 ? [...payload] : initialState.selectedPointIds;
    },
    togglePoint(state, { payload }: PayloadAction<string>) {
      state.selectedFeatureId = undefined;
      state.selectedPointIds = toggleId(state.selectedPointIds, payload);
    },
    clearSelection(state) {
      state.selectedFeatureId = undefined;
      state.selectedPointIds = initialState.selectedPointIds;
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
