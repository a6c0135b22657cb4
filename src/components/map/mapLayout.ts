import { createContext } from 'react';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { LayoutSize } from '@/hooks/useLayoutSize';

export const SIDE_PANEL_WIDTH = 340;
/** On a tablet the panel shares its column with the point table. */
export const TABLET_PANEL_HEIGHT = '55%';
/** Of the button that measures a point, the largest of a rail. */
export const MAIN_BUTTON_SIZE = 68;

/** `landscape` is a phone on its side: it has the side panel, but no point table. */
export type MapArrangement = LayoutSize | 'landscape';

/** Measurements that the controls floating over the map share, in pixels. */
export interface MapLayout {
  arrangement: MapArrangement;
  /** On a phone the tool rail is at the bottom, within reach of the thumb. */
  isHandheld: boolean;
  /** The most that a bottom card can cover. */
  maxCardHeight: number;
  /** The limit of a bottom card whose content may scroll. It leaves a usable part of the map in view. */
  preferredCardHeight: number;
  /** How much of the map a bottom card covers. */
  bottomInset: number;
  /** The space for a rail, between the top of the map and the bottom card. */
  maxRailHeight: number;
  /** Reports the height of a tool's own rail; 0 when that rail closes. */
  setOwnRailHeight: (height: number) => void;
  /** Reports how much of the map a card covers: 0 beside the map, and undefined when the card closes. */
  setCardHeight: (cardId: string, height: number | undefined) => void;
}

export const MapLayoutContext = createContext<MapLayout | undefined>(undefined);

export function useMapLayout(): MapLayout {
  return useRequiredContext(MapLayoutContext, 'MapLayoutContext');
}
