import { type ReactElement, useEffect } from 'react';
import { useMapHost } from '@/hooks/map/useMapHost';
import type { MapMarker, MapShape } from '@/types/mapContent';
import type { PlanePosition } from '@/types/primitives';
import { MapLayer } from '../map/MapLayer';

type OptionalPosition = PlanePosition | undefined;

export interface ConstructionOverlayProps {
  points: readonly OptionalPosition[];
  /** A line is drawn once all of its positions are known. */
  lines?: readonly (readonly OptionalPosition[])[];
  result?: PlanePosition;
}

/** Marks a tool's input points, construction lines and result on the map. */
export function ConstructionOverlay({ points, lines = [], result }: ConstructionOverlayProps): ReactElement {
  const { channel } = useMapHost();
  const { x, y } = result ?? {};
  useEffect(() => {
    if (x !== undefined && y !== undefined) channel.moveCamera({ type: 'reveal', position: { x, y } });
  }, [channel, x, y]);

  const markers = [result, ...points].flatMap<MapMarker>((position, index) =>
    position
      ? {
          id: String(index),
          x: position.x,
          y: position.y,
          symbol: index === 0 ? 'target' : 'ring',
          color: 'selection',
        }
      : [],
  );
  const shapes = lines.flatMap<MapShape>((line, index) => {
    const positions = line.flatMap((position) => (position ? { x: position.x, y: position.y } : []));
    return positions.length === line.length
      ? { id: String(index), type: 'line', positions, color: 'selection', width: 2, isDashed: true }
      : [];
  });
  return (
    <>
      <MapLayer id="construction-lines" content={{ kind: 'shapes', shapes }} />
      <MapLayer id="construction-points" content={{ kind: 'markers', markers }} />
    </>
  );
}
