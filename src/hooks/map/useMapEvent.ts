import { useEffect, useEffectEvent } from 'react';
import type { MapEvent } from '@/types/mapProtocol';
import { useMapHost } from './useMapHost';

type EventOf<Type> = Extract<MapEvent, { type: Type }>;

export function useMapEvent<Type extends MapEvent['type']>(
  type: Type,
  handler: (event: EventOf<Type>) => void,
): void {
  const { channel } = useMapHost();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => channel.subscribe((event) => event.type === type && handleEvent(event as EventOf<Type>)),
    [channel, type],
  );
}
