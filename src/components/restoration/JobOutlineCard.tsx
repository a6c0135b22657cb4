import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPositionKey } from '@/domain/geometry/vector';
import { computeRingArea, formatLegalArea } from '@/domain/parcel/area';
import { buildRestoredLotChanges } from '@/domain/parcel/restoredLot';
import type { Outline } from '@/domain/restoration/plan';
import { listRestoredOutlines } from '@/domain/restoration/solution';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useLots } from '@/hooks/parcel/useLots';
import { useRestorationIndex } from '@/hooks/restoration/useRestorationIndex';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import type { PlanePosition } from '@/types/primitives';
import type { RestorationJob } from '@/types/records/restorationJob';
import { LotDialog } from '../parcel/LotDialog';
import { LotStatus } from '../parcel/LotList';
import { Button, Card, ListRow, PagedRows } from '../ui';

function getRingKey(ring: readonly PlanePosition[] = []): string {
  return ring.map(getPositionKey).join(' ');
}

/** The restored outlines. Each opens the lot that was made of it, or offers to become one. */
export function JobOutlineCard({ job, title }: { job: RestorationJob; title: string }): ReactElement {
  const { t } = useTranslation('restoration');
  const navigation = useAppNavigation();
  const { canEditSection } = useOpenSite();
  const canChange = useCanChange();
  const index = useRestorationIndex();
  const lotsByRing = new Map(
    useLots().flatMap((lot) =>
      [lot.survey?.corners, lot.source?.outline.vertices].map((ring) => [getRingKey(ring), lot] as const),
    ),
  );
  const [selectedOutline, setSelectedOutline] = useState<Outline>();
  const openLot = (lotId: string): void => navigation.navigate('Lot', { lotId });

  function renderOutline(outline: Outline, outlineIndex: number): ReactElement {
    const lot = lotsByRing.get(getRingKey(outline.vertices));
    return (
      <ListRow
        key={outlineIndex}
        title={outline.name}
        description={`${formatLegalArea(computeRingArea(outline.vertices))} m²`}
        indicator={lot && <LotStatus {...lot} />}
        onPress={lot && (() => openLot(lot.feature.id))}
        actions={
          !lot &&
          canEditSection && (
            <Button
              variant="text"
              icon="add"
              label={t('job.createLot')}
              isDisabled={index.getJobState(job.id) !== 'current'}
              onPress={() => setSelectedOutline(outline)}
            />
          )
        }
      />
    );
  }

  return (
    <Card title={title}>
      <PagedRows items={listRestoredOutlines(job)} renderRow={renderOutline} />
      {selectedOutline && (
        <LotDialog
          title={t('job.createLot')}
          initialLot={
            selectedOutline.name === t('plan.defaultOutlineName')
              ? undefined
              : { lot_number: selectedOutline.name }
          }
          buildChanges={(lot) =>
            buildRestoredLotChanges({ job, outline: selectedOutline, index, canChange, now: Date.now() }, lot)
          }
          onSaved={openLot}
          onClose={() => setSelectedOutline(undefined)}
        />
      )}
    </Card>
  );
}
