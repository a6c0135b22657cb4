import { useCallback } from 'react';
import { mapSlice } from '@/store/map/mapSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Either points or one feature: selecting one kind deselects the other. */
interface MapSelection {
  pointIds: string[];
  featureId: string | undefined;
  isBoxSelecting: boolean;
  selectPoints: (pointIds: readonly string[]) => void;
  togglePoint: (pointId: string) => void;
  selectFeature: (featureId: string | undefined) => void;
  clearSelection: () => void;
  setBoxSelecting: (isBoxSelecting: boolean) => void;
}

const { selectPoints, togglePoint, selectFeature, clearSelection, setBoxSelecting } = mapSlice.actions;

export function useMapSelection(): MapSelection {
  const dispatch = useAppDispatch();
  return {
    pointIds: useAppSelector((state) => state.map.selectedPointIds),
    featureId: useAppSelector((state) => state.map.selectedFeatureId),
    isBoxSelecting: useAppSelector((state) => state.map.isBoxSelecting),
    selectPoints: useCallback((pointIds) => void dispatch(selectPoints(pointIds)), [dispatch]),
    togglePoint: useCallback((pointId) => void dispatch(togglePoint(pointId)), [dispatch]),
    selectFeature: useCallback((featureId) => void dispatch(selectFeature(featureId)), [dispatch]),
    clearSelection: useCallback(() => void dispatch(clearSelection()), [dispatch]),
    setBoxSelecting: useCallback((isEnabled) => void dispatch(setBoxSelecting(isEnabled)), [dispatch]),
  };
}
