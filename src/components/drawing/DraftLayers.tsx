import { type ReactElement, useMemo } from 'react';
import { useLivePosition } from '@/hooks/measurement/useLivePosition';
import type { FeatureDraft } from '@/types/featureDraft';
import type { MapMarker, MapShape } from '@/types/mapContent';
import type { NamedPosition, PlanePosition } from '@/types/primitives';
import { MapLayer } from '../map/MapLayer';

/** The side that measuring now would add. A phone's position is left out: in the office it is far from the site. */
function LiveSideLayer({ start }: { start: PlanePosition }): ReactElement | null {
  const position = useLivePosition();
  if (position?.epoch.source !== 'receiver') return null;
  const positions = [start, position].map(({ x, y }) => ({ x, y }));
  const side: MapShape = {
    id: 'side',
    type: 'line',
    positions,
    color: 'selection',
    width: 2,
    isDashed: true,
    hasSideLengths: true,
  };
  return <MapLayer id="draft-live-side" content={{ kind: 'shapes', shapes: [side] }} />;
}

export function DraftLayers({
  draft,
  points,
}: {
  draft: FeatureDraft;
  points: (NamedPosition | undefined)[];
}): ReactElement {
  const { type, vertices, selectedIndex } = draft;
  const selectedPoint = points[selectedIndex];
  const shapes = useMemo((): MapShape[] => {
    const positions = points.flatMap((point) => (point ? { x: point.x, y: point.y } : []));
    const shapeType = type === 'polygon' && positions.length < 3 ? 'line' : type;
    return positions.length < 2
      ? []
      : [{ id: 'outline', type: shapeType, positions, color: 'selection', hasSideLengths: true }];
  }, [type, points]);
  const markers = points.flatMap((point, index): MapMarker | [] =>
    point
      ? {
          id: vertices[index].id,
          x: point.x,
          y: point.y,
          symbol: 'vertex',
          label: vertices[index].newPoint?.name,
        }
      : [],
  );
  if (selectedPoint) markers.push({ id: 'selected', x: selectedPoint.x, y: selectedPoint.y, symbol: 'ring' });
  return (
    <>
      <MapLayer id="draft-outline" level="features" content={{ kind: 'shapes', shapes }} />
      <MapLayer id="draft-vertices" content={{ kind: 'markers', markers }} />
      {selectedPoint && <LiveSideLayer start={selectedPoint} />}
    </>
  );
}
