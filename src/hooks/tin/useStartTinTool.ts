import { mapSlice } from '@/store/map/mapSlice';
import { useAppDispatch } from '../useStore';

const { setActiveTool, setEditedTin, selectPoints } = mapSlice.actions;

/** The returned function opens the TIN tool on `pointIds`. With `editedTinId`, finishing replaces that TIN's points. */
export function useStartTinTool(): (pointIds: string[], editedTinId?: string) => void {
  const dispatch = useAppDispatch();
  return (pointIds, editedTinId) => {
    dispatch(setActiveTool('tin'));
    dispatch(setEditedTin(editedTinId));
    dispatch(selectPoints(pointIds));
  };
}
