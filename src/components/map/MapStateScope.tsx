import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { mapSlice } from '@/store/map/mapSlice';

/** Ends the active tool and the selection when the site closes. */
export function MapStateScope({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(mapSlice.actions.resetMap()), [dispatch]);
  return children;
}
