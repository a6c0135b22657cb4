import { createContext } from 'react';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export const SIDE_PANEL_WIDTH = 340;
/** On a tablet the panel shares its column with the point table. */
export const TABLET_PANEL_HEIGHT = '55%';

/** Measurements that the controls floating over the map share, in pixels. */
export interface MapLayout {
  /** Keeps a bottom card clear of the tool rail. */
  maxCardHeight: number;
  /** Reports the height of a tool's own rail; 0 when that rail closes. */
  setOwnRailHeight: (height: number) => void;
  /** Reports how much of the map a bottom card covers; 0 when the card closes. */
  setCardHeight: (cardId: string, height: number) => void;
}

export const MapLayoutContext = createContext<MapLayout | undefined>(undefined);

export function useMapLayout(): MapLayout {
  return useRequiredContext(MapLayoutContext, 'MapLayoutContext');
}
