import { useCallback } from 'react';
import { mapSlice } from '@/store/map/mapSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Either points or one feature: selecting one kind deselects the other. */
interface MapSelection {
  pointIds: string[];
  featureId: string | undefined;
  selectPoints: (pointIds: readonly string[]) => void;
  selectFeature: (featureId: string | undefined) => void;
}

const { selectPoints, selectFeature } = mapSlice.actions;

export function useMapSelection(): MapSelection {
  const dispatch = useAppDispatch();
  return {
    pointIds: useAppSelector((state) => state.map.selectedPointIds),
    featureId: useAppSelector((state) => state.map.selectedFeatureId),
    selectPoints: useCallback((pointIds) => void dispatch(selectPoints(pointIds)), [dispatch]),
    selectFeature: useCallback((featureId) => void dispatch(selectFeature(featureId)), [dispatch]),
  };
}
