import { useEffect, useEffectEvent, useMemo } from 'react';
import type { MapLayerContent, MapLayerPress } from '@/domain/map/layerContent';
import { useLayerSettings } from '@/hooks/map/useLayerSettings';
import { useMapHost } from '@/hooks/map/useMapHost';
import type { MapLevel } from '@/types/mapContent';

interface MapLayerProps {
  /** Unique on the map. The layer panel's choices are stored under it. */
  id: string;
  /** Only changed items are sent. A drawing or an image is sent again when its identity changes. */
  content: MapLayerContent;
  /** Lists the layer in the layer panel while it has content. A drawing also lists its CAD layers. */
  panelEntry?: { label: string; hasOpacity?: boolean };
  /** Default: by the kind of content; `overlay` for markers and shapes without a `panelEntry`. */
  level?: MapLevel;
  /** "Show everything" includes the layer. Default: true on the `drawings` level. */
  isInExtent?: boolean;
  /** Called while no tool is active. */
  onPress?: (press: MapLayerPress) => void;
  /** Called when a press goes elsewhere or a tool starts: close what `onPress` opened. */
  onDeselect?: () => void;
}

function describeContent(
  content: MapLayerContent,
  isListed: boolean,
): { defaultLevel: MapLevel; itemCount?: number } {
  switch (content.kind) {
    case 'markers':
      return { defaultLevel: isListed ? 'points' : 'overlay', itemCount: content.markers.length };
    case 'shapes':
      return { defaultLevel: isListed ? 'features' : 'overlay', itemCount: content.shapes.length };
    case 'triangles':
      return { defaultLevel: 'surfaces', itemCount: content.meshes.length };
    case 'drawing':
      return { defaultLevel: 'drawings', itemCount: content.drawing.entities.length };
    case 'raster':
      return { defaultLevel: 'imagery' };
  }
}

/** Shows `content` on the map while it is mounted inside an entry of `mapLayers` or `mapTools`. */
export function MapLayer({ id, content, panelEntry, onPress, onDeselect, ...props }: MapLayerProps): null {
  const { channel, pressRouter, listLayer } = useMapHost();
  const [{ isHidden, opacity, hiddenCadLayers }] = useLayerSettings(id);
  const { defaultLevel, itemCount } = describeContent(content, panelEntry !== undefined);
  const { level = defaultLevel, isInExtent = level === 'drawings' } = props;

  const options = useMemo(
    () => ({ level, isInExtent, isVisible: !isHidden, opacity, hiddenCadLayers }),
    [level, isInExtent, isHidden, opacity, hiddenCadLayers],
  );
  useEffect(() => channel.setLayer(id, content, options), [channel, id, content, options]);
  useEffect(() => () => channel.removeLayer(id), [channel, id]);

  const isPressable = onPress !== undefined;
  const handlePress = useEffectEvent((press?: MapLayerPress) => (press ? onPress?.(press) : onDeselect?.()));
  useEffect(() => {
    if (isPressable) return pressRouter.registerLayer(id, (press) => handlePress(press));
  }, [pressRouter, id, isPressable]);

  const { label, hasOpacity = false } = panelEntry ?? {};
  const drawing = content.kind === 'drawing' ? content.drawing : undefined;
  useEffect(() => {
    if (label !== undefined && itemCount !== 0)
      return listLayer({ id, label, level, hasOpacity, itemCount, drawing });
  }, [listLayer, id, label, level, hasOpacity, itemCount, drawing]);

  return null;
}
