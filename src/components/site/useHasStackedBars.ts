import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** On an upright phone the site's header and footer have two rows each. */
export function useHasStackedBars(): boolean {
  const isLandscapePhone = useIsLandscapePhone();
  return useLayoutSize() === 'phone' && !isLandscapePhone;
}
