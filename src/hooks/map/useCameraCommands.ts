import { useEffect } from 'react';
import { mapSlice } from '@/store/map/mapSlice';
import { useOpenSite } from '../site/useOpenSite';
import { useAppDispatch, useAppSelector } from '../useStore';
import { useMapHost } from './useMapHost';

/** Fits each newly selected section, and forwards the commands of `useMapCamera` to the page. */
export function useCameraCommands(): void {
  const dispatch = useAppDispatch();
  const { channel } = useMapHost();
  const sectionId = useOpenSite().section.id;
  const command = useAppSelector((state) => state.map.pendingCameraCommand);
  useEffect(() => channel.moveCamera({ type: 'fitContent' }), [channel, sectionId]);
  useEffect(() => {
    if (!command) return;
    channel.moveCamera(command);
    dispatch(mapSlice.actions.setPendingCameraCommand(undefined));
  }, [channel, command, dispatch]);
}
