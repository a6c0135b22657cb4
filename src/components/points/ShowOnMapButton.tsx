import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeBounds } from '@/domain/geometry/plane';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useShowSiteTab } from '@/hooks/navigation/useAppNavigation';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { IconButton } from '../ui';

/** For at least one point. */
export function ShowOnMapButton({ points }: { points: SurveyPoint[] }): ReactElement {
  const { t } = useTranslation('points');
  const { selectPoints } = useMapSelection();
  const { centerOn, fitBounds } = useMapCamera();
  const showSiteTab = useShowSiteTab();

  function showPoints(): void {
    const bounds = points.length > 1 && computeBounds(points);
    if (bounds) fitBounds(bounds);
    else centerOn(points[0]);
    selectPoints(points.map(({ id }) => id));
    showSiteTab('Map');
  }

  return <IconButton icon="map" label={t('showOnMap')} onPress={showPoints} />;
}
