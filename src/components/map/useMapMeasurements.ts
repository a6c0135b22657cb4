import { useCallback, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { spacing } from '@/theme/metrics';
import type { MapInsets } from '@/types/mapProtocol';
import { MAIN_BUTTON_SIZE, type MapLayout } from './mapLayout';

const MAX_CARD_RATIO = 0.6;
/** With the keyboard open the map is short, and a card that holds a field needs all of it. */
const MIN_USABLE_CARD_HEIGHT = 260;

interface MapMeasurements {
  layout: MapLayout;
  insets: MapInsets;
  hasCard: boolean;
  hasOwnRail: boolean;
  handleMapLayout: (event: LayoutChangeEvent) => void;
  setToolRailHeight: (height: number) => void;
}

/** Collects the sizes of the controls over the map, so that they avoid one another and the camera avoids them. */
export function useMapMeasurements(): MapMeasurements {
  const layoutSize = useLayoutSize();
  const arrangement = useIsLandscapePhone() ? 'landscape' : layoutSize;
  const [mapSize, handleMapLayout] = useMeasuredSize();
  const mapHeight = mapSize?.height ?? 0;
  const [permanentRailHeight, setToolRailHeight] = useState(0);
  const [ownRailHeight, setOwnRailHeight] = useState(0);
  const [cardHeights, setCardHeights] = useState<Record<string, number>>({});
  const setCardHeight = useCallback((cardId: string, height: number | undefined) => {
    setCardHeights(({ [cardId]: _previous, ...others }) =>
      height === undefined ? others : { ...others, [cardId]: height },
    );
  }, []);

  const bottomInset = Math.max(0, ...Object.values(cardHeights));
  const isHandheld = arrangement === 'phone' || arrangement === 'landscape';
  const railHeight = ownRailHeight || permanentRailHeight;
  const railTop = isHandheld ? mapHeight - bottomInset - railHeight : 0;
  const innerHeight = Math.max(0, mapHeight - 2 * spacing.sm);
  // A tool cannot be finished without its own rail, so one row of it stays in view.
  const maxCardHeight = Math.max(0, innerHeight - (ownRailHeight > 0 ? MAIN_BUTTON_SIZE + spacing.md : 0));
  return {
    layout: useMemo(
      () => ({
        arrangement,
        isHandheld,
        maxCardHeight,
        preferredCardHeight: Math.min(
          maxCardHeight,
          Math.max(MIN_USABLE_CARD_HEIGHT, innerHeight * MAX_CARD_RATIO),
        ),
        bottomInset,
        maxRailHeight: Math.max(0, innerHeight - bottomInset),
        setOwnRailHeight,
        setCardHeight,
      }),
      [arrangement, isHandheld, maxCardHeight, innerHeight, bottomInset, setCardHeight],
    ),
    insets: useMemo(
      () => ({ bottom: bottomInset, toolRail: { top: railTop, bottom: railTop + railHeight } }),
      [bottomInset, railTop, railHeight],
    ),
    hasCard: Object.keys(cardHeights).length > 0,
    hasOwnRail: ownRailHeight > 0,
    handleMapLayout,
    setToolRailHeight,
  };
}
