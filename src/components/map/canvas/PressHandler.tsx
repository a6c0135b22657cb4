import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPosition } from '@/domain/measurement/pointText';
import { useMapEvent } from '@/hooks/map/useMapEvent';
import { useMapHost } from '@/hooks/map/useMapHost';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useRecordLookup } from '@/hooks/records/useRecords';
import { POINTS_LAYER_ID, type PressEvent } from '@/services/map/PressRouter';
import { OptionDialog } from '../../ui';

/** Routes each press. Where points overlap, such as a design point and its stake, it asks which one is meant. */
export function PressHandler({ isToolActive }: { isToolActive: boolean }): ReactElement | null {
  const { t } = useTranslation(['map', 'points']);
  const { pressRouter } = useMapHost();
  const { pointIds: selectedIds, featureId, isBoxSelecting, clearSelection } = useMapSelection();
  const findPoint = useRecordLookup('points');
  const [ambiguousPress, setAmbiguousPress] = useState<{ event: PressEvent; pointIds: string[] }>();

  const isPanelInUse = isToolActive || isBoxSelecting || selectedIds.length > 0 || featureId !== undefined;
  useEffect(() => {
    if (isPanelInUse) pressRouter.deselectLayers();
  }, [pressRouter, isPanelInUse]);

  function routePress(event: PressEvent): void {
    if (isToolActive) return pressRouter.routeToTool(event);
    if (!event.isAdditive) clearSelection();
    pressRouter.routeToLayers(event);
  }

  useMapEvent('press', (event) => {
    const { layerId, itemIds = [] } = pressRouter.findTarget(event, isToolActive) ?? {};
    if (layerId === POINTS_LAYER_ID && itemIds.length > 1) setAmbiguousPress({ event, pointIds: itemIds });
    else routePress(event);
  });

  if (!ambiguousPress) return null;
  const points = ambiguousPress.pointIds.flatMap((id) => findPoint(id) ?? []);
  return (
    <OptionDialog
      title={t('chooseOverlapping')}
      options={points.map((point) => ({
        value: point.id,
        label: `${point.name} · ${t(`points:kinds.${point.kind}`)}`,
        description: formatPosition(point),
      }))}
      onSelect={(id) =>
        routePress({ ...ambiguousPress.event, hits: [{ layerId: POINTS_LAYER_ID, itemIds: [id] }] })
      }
      onClose={() => setAmbiguousPress(undefined)}
    />
  );
}
