import { createContext } from 'react';
import type { Drawing } from '@/domain/cad/drawing';
import type { MapChannel } from '@/services/map/MapChannel';
import type { PressRouter } from '@/services/map/PressRouter';
import type { MapLevel } from '@/types/mapContent';
import { useRequiredContext } from '../useRequiredContext';

/** A row of the layer panel. */
export interface ListedLayer {
  id: string;
  label: string;
  level: MapLevel;
  hasOpacity: boolean;
  itemCount?: number;
  drawing?: Drawing;
}

/** What the map offers the layers and tools inside it. Its identity never changes. */
export interface MapHost {
  channel: MapChannel;
  pressRouter: PressRouter;
  /** Returns the function that removes the row. */
  listLayer: (layer: ListedLayer) => () => void;
}

export const MapHostContext = createContext<MapHost | undefined>(undefined);

export function useMapHost(): MapHost {
  return useRequiredContext(MapHostContext, 'MapHostContext');
}

/** The rows of the layer panel, from the top level down. */
export const ListedLayersContext = createContext<readonly ListedLayer[]>([]);
