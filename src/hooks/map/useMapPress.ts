import { useEffect, useEffectEvent } from 'react';
import type { MapPress } from '@/domain/map/layerContent';
import { useMapHost } from './useMapHost';

/** For the component of a map tool: receives every press on the map while the tool is active. */
export function useMapPress(handler: (press: MapPress) => void): void {
  const { pressRouter } = useMapHost();
  const handlePress = useEffectEvent(handler);
  useEffect(() => pressRouter.registerTool((press) => handlePress(press)), [pressRouter]);
}
