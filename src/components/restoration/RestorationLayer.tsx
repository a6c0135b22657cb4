import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listCornerMarkers, listJobShapes } from '@/domain/restoration/mapContent';
import { useCurrentJobs } from '@/hooks/restoration/useCurrentJobs';
import { useRestorationIndex } from '@/hooks/restoration/useRestorationIndex';
import { useStakeoutEntries } from '@/hooks/stakeout/useStakeoutEntries';
import { useStartStakeout } from '@/hooks/stakeout/useStartStakeout';
import { MapLayer } from '../map/MapLayer';

/** The latest restoration of each plan: its outlines, the areas to dig, and the corners still to stake. */
export function RestorationLayer(): ReactElement {
  const { t } = useTranslation('restoration');
  const { stakePoints } = useStartStakeout();
  const jobs = useCurrentJobs();
  const index = useRestorationIndex();
  const designs = useMemo(() => jobs.flatMap(index.listDesigns), [jobs, index]);
  const entries = useStakeoutEntries(designs);
  const areas = useMemo(() => ({ kind: 'shapes', shapes: jobs.flatMap(listJobShapes) }) as const, [jobs]);
  const markers = useMemo(() => jobs.flatMap((job) => listCornerMarkers(job, index)), [jobs, index]);
  const corners = useMemo(
    () =>
      ({
        kind: 'markers',
        markers: markers.filter((_, markerIndex) => entries[markerIndex].state !== 'staked'),
      }) as const,
    [markers, entries],
  );
  return (
    <>
      <MapLayer
        id="restoration-areas"
        content={areas}
        panelEntry={{ label: t('layers.areas') }}
        level="parcels"
      />
      <MapLayer
        id="restoration-corners"
        content={corners}
        panelEntry={{ label: t('layers.corners') }}
        isInExtent
        onPress={({ itemId }) =>
          stakePoints(
            designs,
            markers.findIndex(({ id }) => id === itemId),
          )
        }
      />
    </>
  );
}
