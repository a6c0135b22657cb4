import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { type ListedLayer, ListedLayersContext, type MapHost, MapHostContext } from '@/hooks/map/useMapHost';
import { MapChannel } from '@/services/map/MapChannel';
import { PressRouter } from '@/services/map/PressRouter';
import { MAP_LEVELS } from '@/types/mapContent';

function compareLayers(left: ListedLayer, right: ListedLayer): number {
  return MAP_LEVELS.indexOf(right.level) - MAP_LEVELS.indexOf(left.level) || left.id.localeCompare(right.id);
}

export function MapHostProvider({ children }: PropsWithChildren): ReactElement {
  const [listedLayers, setListedLayers] = useState<ListedLayer[]>([]);
  const [host] = useState((): MapHost => {
    const channel = new MapChannel();
    return {
      channel,
      pressRouter: new PressRouter(channel),
      listLayer(layer) {
        setListedLayers((layers) => [...layers, layer].sort(compareLayers));
        return () => setListedLayers((layers) => layers.filter((candidate) => candidate !== layer));
      },
    };
  });
  return (
    <MapHostContext value={host}>
      <ListedLayersContext value={listedLayers}>{children}</ListedLayersContext>
    </MapHostContext>
  );
}
