import type { ReactElement } from 'react';
import { MapHostProvider } from '@/components/map/MapHostProvider';
import { MapWorkspace } from '@/components/map/MapWorkspace';

export function MapScreen(): ReactElement {
  return (
    <MapHostProvider>
      <MapWorkspace />
    </MapHostProvider>
  );
}
