import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getPhotoPosition } from '@/domain/photos/photoPosition';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useCoordinateSystem } from '@/hooks/site/useCoordinateSystem';
import type { MapMarker } from '@/types/mapContent';
import { MapLayer } from '../map/MapLayer';

/** A pin for each located photo of the selected section. The viewer steps through pins that overlap. */
export function PhotoLayer(): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const photos = useSectionRecords('photos');
  const system = useCoordinateSystem();
  const content = useMemo(() => {
    const markers = photos.flatMap((photo): MapMarker[] => {
      const position = getPhotoPosition(photo, system);
      return position
        ? [{ id: photo.id, symbol: 'photo', x: position.x, y: position.y, bearing: position.bearing }]
        : [];
    });
    return { kind: 'markers', markers } as const;
  }, [photos, system]);
  return (
    <MapLayer
      id="photos"
      content={content}
      panelEntry={{ label: t('title') }}
      // A close-up is taken at its marker, which must stay visible and selectable.
      level="features"
      onPress={({ itemId, itemIds }) =>
        itemId && navigation.navigate('Photo', { photoId: itemId, groupIds: itemIds.join() })
      }
    />
  );
}
