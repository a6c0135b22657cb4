import { useCallback, useMemo, useState } from 'react';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme/metrics';
import type { MapInsets } from '@/types/mapProtocol';
import type { MapLayout } from './mapLayout';

const MAX_CARD_RATIO = 0.58;
/** With the keyboard open the map is short, and a card that holds a field needs all of it. */
const MIN_USABLE_CARD_HEIGHT = 260;

interface MapMeasurements {
  layout: MapLayout;
  insets: MapInsets;
  hasCard: boolean;
  hasOwnRail: boolean;
  setMapHeight: (height: number) => void;
  setToolRailHeight: (height: number) => void;
}

/** Collects the sizes of the controls over the map, so that they avoid one another and the camera avoids them. */
export function useMapMeasurements(): MapMeasurements {
  const isPhone = useLayoutSize() === 'phone';
  const [mapHeight, setMapHeight] = useState(0);
  const [permanentRailHeight, setToolRailHeight] = useState(0);
  const [ownRailHeight, setOwnRailHeight] = useState(0);
  const [cardHeights, setCardHeights] = useState<Record<string, number>>({});
  const setCardHeight = useCallback((cardId: string, height: number) => {
    setCardHeights(({ [cardId]: _previous, ...others }) =>
      height > 0 ? { ...others, [cardId]: height } : others,
    );
  }, []);

  const cardHeight = Math.max(0, ...Object.values(cardHeights));
  const bottom = isPhone ? cardHeight : 0;
  const toolRailHeight = ownRailHeight || permanentRailHeight;
  const availableHeight = Math.max(0, mapHeight - ownRailHeight - 2 * spacing.sm);
  const maxCardHeight = Math.min(
    availableHeight,
    Math.max(MIN_USABLE_CARD_HEIGHT, mapHeight * MAX_CARD_RATIO),
  );
  return {
    layout: useMemo(
      () => ({ maxCardHeight, setOwnRailHeight, setCardHeight }),
      [maxCardHeight, setCardHeight],
    ),
    insets: useMemo(() => ({ bottom, toolRailHeight }), [bottom, toolRailHeight]),
    hasCard: cardHeight > 0,
    hasOwnRail: ownRailHeight > 0,
    setMapHeight,
    setToolRailHeight,
  };
}
