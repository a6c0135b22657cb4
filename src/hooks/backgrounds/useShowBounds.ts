import type { PlaneBounds } from '@/types/primitives';
import { useMapCamera } from '../map/useMapCamera';
import { useShowSiteTab } from '../navigation/useAppNavigation';

/** Returns a function that opens the map on `bounds`. */
export function useShowBounds(): (bounds: PlaneBounds) => void {
  const { fitBounds } = useMapCamera();
  const showSiteTab = useShowSiteTab();
  return (bounds) => {
    fitBounds(bounds);
    showSiteTab('Map');
  };
}
