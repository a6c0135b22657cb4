import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPositionKey } from '@/domain/geometry/vector';
import { computeRingArea, formatLegalArea } from '@/domain/parcel/area';
import { buildRestoredLotChanges } from '@/domain/parcel/lotChanges';
import type { Outline } from '@/domain/restoration/plan';
import { listRestoredOutlines } from '@/domain/restoration/solution';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useLots } from '@/hooks/parcel/useLots';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import type { PlanePosition } from '@/types/primitives';
import type { RestorationJob } from '@/types/records/restorationJob';
import { LotDialog } from '../parcel/LotDialog';
import { Button, Card, ListRow, PagedRows } from '../ui';

function getRingKey(ring: readonly PlanePosition[] = []): string {
  return ring.map(getPositionKey).join(' ');
}

/** The restored outlines. Each opens the lot that was made of it, or offers to become one. */
export function JobOutlineCard({ job, title }: { job: RestorationJob; title: string }): ReactElement {
  const { t } = useTranslation('restoration');
  const navigation = useAppNavigation();
  const { canEditSection } = useOpenSite();
  const points = useSectionRecords('points');
  const lotIds = new Map(useLots().map(({ feature, survey }) => [getRingKey(survey?.corners), feature.id]));
  const [selectedOutline, setSelectedOutline] = useState<Outline>();
  const openLot = (lotId: string): void => navigation.navigate('Lot', { lotId });

  function renderOutline(outline: Outline, index: number): ReactElement {
    const lotId = lotIds.get(getRingKey(outline.vertices));
    return (
      <ListRow
        key={index}
        title={outline.name}
        description={`${formatLegalArea(computeRingArea(outline.vertices))} m²`}
        onPress={lotId === undefined ? undefined : () => openLot(lotId)}
        actions={
          lotId === undefined &&
          canEditSection && (
            <Button
              variant="text"
              icon="add"
              label={t('job.createLot')}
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
            buildRestoredLotChanges({ job, outline: selectedOutline, lot, points, now: Date.now() })
          }
          onSaved={openLot}
          onClose={() => setSelectedOutline(undefined)}
        />
      )}
    </Card>
  );
}
