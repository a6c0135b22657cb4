import { projectToGeographic } from '@/domain/geodesy/planeProjection';
import { computeCentroid } from '@/domain/geometry/plane';
import type { GeographicPosition } from '@/types/primitives';
import { useRecordsGetter } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { useServices } from '../useServices';

/** The live position, or else the middle of the section's points: a profile is set up before the receiver connects. */
export function useApproximatePositionGetter(): () => GeographicPosition | undefined {
  const { gnss } = useServices();
  const { site, sectionScope } = useOpenSite();
  const getRecords = useRecordsGetter();
  return () => {
    const livePosition = gnss.getSolution()?.position;
    const points = getRecords('points', sectionScope);
    if (livePosition || points.length === 0) return livePosition;
    return projectToGeographic(site.plane_zone, computeCentroid(points));
  };
}
