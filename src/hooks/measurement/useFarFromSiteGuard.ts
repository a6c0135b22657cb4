import { useTranslation } from 'react-i18next';
import { checkSiteDistance, type SiteDistanceWarning } from '@/domain/measurement/siteDistance';
import { formatFixed } from '@/domain/text/numbers';
import type { PlanePosition } from '@/types/primitives';
import { useSitePointsGetter } from '../points/useSitePointsGetter';
import { useOpenSite } from '../site/useOpenSite';
import { type ConfirmationRequest, useNotifications } from '../useNotifications';
import { useLivePositionGetter } from './useLivePosition';

export function useSiteDistanceTexts(): (warning: SiteDistanceWarning) => ConfirmationRequest {
  const { t } = useTranslation('measure');
  const zone = useOpenSite().site.plane_zone;
  return ({ reason, distanceMeters }) => {
    const parameters = { zone, distance: formatFixed(distanceMeters / 1000, 1) };
    return {
      title: t(`farFromSite.${reason}.title`, parameters),
      message: t(`farFromSite.${reason}.message`, parameters),
      confirmLabel: t('farFromSite.confirm'),
    };
  };
}

/** Returns a function that resolves to whether to go on at a position: the live one unless another is given. */
export function useFarFromSiteGuard(): (position?: PlanePosition) => Promise<boolean> {
  const { site } = useOpenSite();
  const { requestConfirmation } = useNotifications();
  const getLivePosition = useLivePositionGetter();
  const getSitePoints = useSitePointsGetter();
  const getTexts = useSiteDistanceTexts();
  return async (position = getLivePosition()) => {
    const warning = position && checkSiteDistance(position, site.plane_zone, getSitePoints());
    return warning ? requestConfirmation(getTexts(warning)) : true;
  };
}
