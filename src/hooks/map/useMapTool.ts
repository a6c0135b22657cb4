import { useCallback } from 'react';
import { mapSlice } from '@/store/map/mapSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

interface MapToolControl {
  activeToolId: string | undefined;
  /** Takes the id of an entry of `mapTools`. It does not navigate to the map. */
  startTool: (toolId: string) => void;
  stopTool: () => void;
}

const { setActiveTool } = mapSlice.actions;

export function useMapTool(): MapToolControl {
  const dispatch = useAppDispatch();
  return {
    activeToolId: useAppSelector((state) => state.map.activeToolId),
    startTool: useCallback((toolId) => void dispatch(setActiveTool(toolId)), [dispatch]),
    stopTool: useCallback(() => void dispatch(setActiveTool(undefined)), [dispatch]),
  };
}
