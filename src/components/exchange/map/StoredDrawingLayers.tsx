import { type ReactElement, useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { MapLayerContent, MapLayerPress } from '@/domain/map/layerContent';
import { separateSurfaceLayers } from '@/domain/map/surfaceLayers';
import { type StoredDrawing, useDrawingLoader, useStoredDrawings } from '@/hooks/exchange/useStoredDrawings';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useNotifications } from '@/hooks/useNotifications';
import { MapLayer } from '../../map/MapLayer';
import { EntityPanel } from './EntityPanel';

const RETRY_DELAY_MS = 15_000;

function StoredDrawingLayer({ stored }: { stored: StoredDrawing }): ReactElement | null {
  const loadDrawing = useDrawingLoader();
  const { showError } = useNotifications();
  // The content never changes, so a later version of the record must not reload it.
  const [initialStored] = useState(stored);
  const {
    value: drawing,
    error,
    reload,
  } = useAsyncValue(useCallback(() => loadDrawing(initialStored), [loadDrawing, initialStored]));
  const content = useMemo<MapLayerContent | undefined>(
    () => drawing && { kind: 'drawing', drawing: separateSurfaceLayers(drawing) },
    [drawing],
  );
  const [press, setPress] = useState<MapLayerPress>();

  // A drawing that has not been downloaded is reported once, and appears when the connection returns.
  const [hasRetried, setHasRetried] = useState(false);
  const reportFailure = useEffectEvent(() => hasRetried || showError(error));
  const retryLoad = useEffectEvent(() => {
    setHasRetried(true);
    reload();
  });
  useEffect(() => {
    if (error === undefined) return;
    reportFailure();
    const timer = setTimeout(() => retryLoad(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error]);

  if (!drawing || !content) return null;
  return (
    <>
      <MapLayer
        id={`drawing-${stored.id}`}
        content={content}
        level={stored.isParcelMap ? 'parcels' : 'drawings'}
        panelEntry={{ label: stored.name, hasOpacity: true }}
        onPress={setPress}
        onDeselect={() => setPress(undefined)}
      />
      {press?.entity && (
        <EntityPanel
          key={press.entityIndex}
          stored={stored}
          drawing={drawing}
          entity={press.entity}
          vertex={press.vertex}
          onClose={() => setPress(undefined)}
        />
      )}
    </>
  );
}

/** The site's parcel backgrounds and the selected section's imported drawings. */
export function StoredDrawingLayers(): ReactElement[] {
  const { section } = useOpenSite();
  return useStoredDrawings()
    .filter(({ isParcelMap, scope }) => isParcelMap || scope.section_id === section.id)
    .map((stored) => <StoredDrawingLayer key={stored.id} stored={stored} />);
}
