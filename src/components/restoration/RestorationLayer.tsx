import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listCornerMarkers, listJobShapes } from '@/domain/restoration/mapContent';
import { listJobDesigns } from '@/domain/restoration/solution';
import { useCurrentJobs } from '@/hooks/restoration/useCurrentJobs';
import { useStakeoutEntries } from '@/hooks/stakeout/useStakeoutEntries';
import { useStartStakeout } from '@/hooks/stakeout/useStartStakeout';
import { MapLayer } from '../map/MapLayer';

/** The latest restoration of each plan: its outlines, the areas to dig, and the corners still to stake. */
export function RestorationLayer(): ReactElement {
  const { t } = useTranslation('restoration');
  const { stakePoints } = useStartStakeout();
  const jobs = useCurrentJobs();
  const designs = useMemo(() => jobs.flatMap(listJobDesigns), [jobs]);
  const entries = useStakeoutEntries(designs);
  const areas = useMemo(() => ({ kind: 'shapes', shapes: jobs.flatMap(listJobShapes) }) as const, [jobs]);
  const markers = useMemo(() => jobs.flatMap(listCornerMarkers), [jobs]);
  const corners = useMemo(
    () =>
      ({
        kind: 'markers',
        markers: markers.filter((_, index) => entries[index].state !== 'staked'),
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
