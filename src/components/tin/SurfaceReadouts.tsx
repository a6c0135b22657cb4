import { type ReactElement, type ReactNode, useCallback, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Drawing, SurfaceEntity } from '@/domain/cad/drawing';
import { formatSigned } from '@/domain/text/numbers';
import { createSurfaceComparer } from '@/domain/tin/surfaceDifference';
import { hasHeights, type Surface } from '@/domain/tin/surfaceFaces';
import { buildTinSurface, hasHeight } from '@/domain/tin/tinSurface';
import { useResolvedFeatures } from '@/hooks/features/useResolvedFeatures';
import { useLayerSettings } from '@/hooks/map/useLayerSettings';
import { ListedLayersContext, useMapHost } from '@/hooks/map/useMapHost';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useHeightCorrector } from '@/hooks/measurement/useHeightCorrector';
import { useLivePosition } from '@/hooks/measurement/useLivePosition';
import type { PlanePosition } from '@/types/primitives';
import { getFeatureLayerId } from '../map/layers/FeatureLayers';
import { MapNotice } from '../map/MapNotice';
import { Text } from '../ui';

interface ReadoutListProps {
  /** One for each surface. */
  names: string[];
  /** Memoized. It is called only with a live position, since triangulating a large TIN is wasted work in the office. */
  getSurfaces: () => Surface[];
  onPress: (surfaceIndex: number, position: PlanePosition) => void;
}

function ReadoutList({ names, getSurfaces, onPress }: ReadoutListProps): ReactNode {
  const { t } = useTranslation('tin');
  const position = useLivePosition();
  const hasPosition = position !== undefined;
  const compareWithSurfaces = useMemo(
    () => createSurfaceComparer(hasPosition ? getSurfaces() : []),
    [hasPosition, getSurfaces],
  );
  if (!position) return null;
  return compareWithSurfaces({ ...position, h: position.h ?? 0 }).map(({ surfaceIndex, difference }) => {
    const name = names[surfaceIndex];
    const noticeProps = { onPress: () => onPress(surfaceIndex, position), testID: 'surface-readout' };
    return hasHeight(position) ? (
      <MapNotice
        key={surfaceIndex}
        icon={difference < 0 ? 'arrow-downward' : 'arrow-upward'}
        caption={t(difference < 0 ? 'below' : 'above', { name })}
        {...noticeProps}
      >
        <Text variant="numeric" style={styles.difference}>
          {formatSigned(difference, 3)} m
        </Text>
        {position.epoch.status !== 'fix' && (
          <Text variant="caption" color="warning">
            {t('withoutFix')}
          </Text>
        )}
      </MapNotice>
    ) : (
      <MapNotice key={surfaceIndex} icon="height" caption={name} {...noticeProps}>
        <Text variant="caption" color="warning">
          {t('withoutHeight')}
        </Text>
      </MapNotice>
    );
  });
}

function TinReadouts(): ReactElement | null {
  const [{ isHidden }] = useLayerSettings(getFeatureLayerId('tin'));
  const { selectFeature } = useMapSelection();
  const correctHeight = useHeightCorrector();
  const features = useResolvedFeatures();
  const tins = useMemo(() => features.filter(({ feature }) => feature.type === 'tin'), [features]);
  const getSurfaces = useCallback(
    () => tins.map(({ points }) => buildTinSurface(points.map(correctHeight))),
    [tins, correctHeight],
  );
  if (isHidden || tins.length === 0) return null;
  return (
    <ReadoutList
      names={tins.map(({ feature }) => feature.name)}
      getSurfaces={getSurfaces}
      onPress={(index) => selectFeature(tins[index].feature.id)}
    />
  );
}

function DrawingReadouts({ layerId, drawing }: { layerId: string; drawing: Drawing }): ReactElement | null {
  const [{ isHidden, hiddenCadLayers }] = useLayerSettings(layerId);
  const { channel } = useMapHost();
  const surfaces = useMemo(
    () =>
      drawing.entities.filter(
        (entity): entity is SurfaceEntity =>
          entity.type === 'surface' && !hiddenCadLayers.includes(entity.layer) && hasHeights(entity),
      ),
    [drawing, hiddenCadLayers],
  );
  const getSurfaces = useCallback(() => surfaces, [surfaces]);

  function pressSurface(index: number, position: PlanePosition): void {
    const hits = [{ layerId, entityIndex: drawing.entities.indexOf(surfaces[index]) }];
    channel.dispatchEvent({ type: 'press', position, hits, isAdditive: false });
  }

  if (isHidden || surfaces.length === 0) return null;
  const names = surfaces.map(({ name, layer }) => name ?? layer);
  return <ReadoutList names={names} getSurfaces={getSurfaces} onPress={pressSurface} />;
}

/** The height of the live position above or below the visible TINs and imported surfaces that it is on. */
export function SurfaceReadouts(): ReactElement {
  const layers = useContext(ListedLayersContext);
  return (
    <>
      <TinReadouts />
      {layers.map(
        ({ id, drawing }) => drawing && <DrawingReadouts key={id} layerId={id} drawing={drawing} />,
      )}
    </>
  );
}

const styles = StyleSheet.create({ difference: { fontSize: 22, lineHeight: 28 } });
