import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildTinSurface, findTinError, hasHeight } from '@/domain/tin/tinSurface';
import { useSaveFeature } from '@/hooks/features/useSaveFeature';
import { useMapPress } from '@/hooks/map/useMapPress';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapShortcuts } from '@/hooks/map/useMapShortcuts';
import { useMapTool } from '@/hooks/map/useMapTool';
import { useSelectedPoints } from '@/hooks/map/useSelectedRecords';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppSelector } from '@/hooks/useStore';
import { MapLayer } from '../map/MapLayer';
import { MapToolPanel } from '../map/MapToolPanel';
import { Banner, Button, ErrorBanner, IconButton, Text } from '../ui';
import { TinFigures } from './TinFigures';

/** Builds a TIN from the selected points, with a preview. */
export function TinTool(): ReactElement {
  const { t } = useTranslation(['tin', 'map']);
  const { stopTool } = useMapTool();
  const { isBoxSelecting, setBoxSelecting, selectPoints, togglePoint, clearSelection } = useMapSelection();
  const { getDefaultAttributes, saveFeature } = useSaveFeature();
  const editedTinId = useAppSelector((state) => state.map.editedTinId);
  const editedTin = useSectionRecords('features').find(({ id }) => id === editedTinId);
  const sectionPoints = useSectionRecords('points');
  const selectedPoints = useSelectedPoints();
  const points = useMemo(() => selectedPoints.filter(hasHeight), [selectedPoints]);
  const validationError = useMemo(() => findTinError(points), [points]);
  const meshes = useMemo(
    () => (validationError ? [] : [{ id: 'preview', ...buildTinSurface(points) }]),
    [points, validationError],
  );
  const omittedCount = selectedPoints.length - points.length;

  const saving = useAsyncAction(async () => {
    if (validationError) return;
    const attributes = editedTin ?? getDefaultAttributes('tin');
    await saveFeature({ ...attributes, type: 'tin', vertex_ids: points.map(({ id }) => id) }, editedTin);
    stopTool();
  });
  useMapPress(({ pointId }) => pointId && togglePoint(pointId));
  useMapShortcuts({ Enter: saving.run });

  function closeTool(): void {
    clearSelection();
    stopTool();
  }

  return (
    <>
      <MapLayer id="tin-preview" content={{ kind: 'triangles', meshes }} />
      <MapToolPanel
        title={editedTin?.name ?? t('build')}
        subtitle={t('map:selectedCount', { total: selectedPoints.length })}
        headerActions={
          <IconButton
            icon="highlight-alt"
            color="accent"
            label={t('map:boxSelect')}
            isActive={isBoxSelecting}
            onPress={() => setBoxSelecting(!isBoxSelecting)}
          />
        }
        onClose={closeTool}
        actions={
          <>
            <Button
              isFlexible
              variant="secondary"
              label={t('selectAll')}
              onPress={() => selectPoints(sectionPoints.map(({ id }) => id))}
            />
            <Button
              isFlexible
              label={t('save')}
              isDisabled={validationError !== undefined}
              isBusy={saving.isBusy}
              onPress={saving.run}
            />
          </>
        }
        testID="tin-panel"
      >
        {points.length < 3 ? (
          <Text variant="secondary" color="mutedText">
            {t('hint')}
          </Text>
        ) : (
          <ErrorBanner error={validationError ?? saving.error} />
        )}
        {omittedCount > 0 && <Banner severity="warning" message={t('omitted', { total: omittedCount })} />}
        {!validationError && <TinFigures points={points} />}
      </MapToolPanel>
    </>
  );
}
