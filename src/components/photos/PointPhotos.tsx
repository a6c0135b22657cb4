import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sortOldestFirst } from '@/domain/photos/photoList';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCanAddPhotos } from '@/hooks/photos/useCanAddPhotos';
import { useRecords } from '@/hooks/records/useRecords';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Button, Row, Section, Text } from '../ui';
import { PhotoTile } from './PhotoTile';

const TILE_SIZE = 104;

export function PointPhotos({ point }: { point: SurveyPoint }): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const canAddPhotos = useCanAddPhotos(point);
  const sectionPhotos = useRecords('photos', point);
  const photos = useMemo(
    () => sortOldestFirst(sectionPhotos.filter(({ point_id }) => point_id === point.id)),
    [sectionPhotos, point.id],
  );
  const groupIds = photos.map(({ id }) => id).join();
  return (
    <Section title={t('title')} testID="point-photos">
      {photos.length === 0 ? (
        <Text variant="secondary" color="mutedText">
          {t('empty.point')}
        </Text>
      ) : (
        <Row gap="xs" canWrap>
          {photos.map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              size={TILE_SIZE}
              onPress={() => navigation.navigate('Photo', { photoId: photo.id, groupIds })}
            />
          ))}
        </Row>
      )}
      {canAddPhotos && (
        <Button
          variant="secondary"
          icon="photo-camera"
          label={t('camera.openForPoint')}
          onPress={() => navigation.navigate('Camera', { pointId: point.id })}
        />
      )}
    </Section>
  );
}
