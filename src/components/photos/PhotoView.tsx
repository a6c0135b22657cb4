import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitSize } from '@/domain/media/imageGeometry';
import { getEditedSize, hasEdits } from '@/domain/photos/photoEdits';
import { getThumbnailPath } from '@/domain/photos/photoFiles';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { translateError } from '@/i18n/messages';
import { subscribeToKeyStrokes } from '@/services/map/keyboard';
import { brandColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { Photo } from '@/types/records/photo';
import { ZoomableView } from '../media/ZoomableView';
import { Banner, Column, IconButton, Row, StatusChip } from '../ui';
import { EditedPicture } from './EditedPicture';
import { PictureLayer } from './PictureLayer';
import { PictureStage } from './PictureStage';

interface PhotoViewProps {
  photo: Photo;
  /** Undefined at the end of the list. */
  onPrevious?: () => void;
  onNext?: () => void;
}

/** Shows the thumbnail until the original has loaded. */
export function PhotoView({ photo, onPrevious, onNext }: PhotoViewProps): ReactElement {
  const { t, i18n } = useTranslation(['photos', 'common']);
  const [frame, handleLayout] = useMeasuredSize();
  const thumbnail = useMediaUri(getThumbnailPath(photo));
  const { uri, error } = useMediaUri(photo.storage_path);
  useFocusEffect(
    useCallback(
      () =>
        subscribeToKeyStrokes(({ key, hasModifier }) => {
          if (key === 'ArrowLeft' && !hasModifier) onPrevious?.();
          if (key === 'ArrowRight' && !hasModifier) onNext?.();
        }),
      [onPrevious, onNext],
    ),
  );
  return (
    <PictureStage onLayout={handleLayout}>
      <ZoomableView key={photo.id} onSwipe={(step) => (step > 0 ? onNext : onPrevious)?.()}>
        {frame && (
          <View role="img" aria-label={photo.title || t('viewer.title')} testID="photo-picture">
            <EditedPicture edits={photo} size={fitSize(getEditedSize(photo, photo), frame)}>
              <PictureLayer uri={thumbnail.uri} />
              <PictureLayer uri={uri} />
            </EditedPicture>
          </View>
        )}
      </ZoomableView>
      <Column gap="sm" style={styles.status}>
        {hasEdits(photo) && <StatusChip severity="info" icon="crop-rotate" label={t('variants.edited')} />}
        {error !== undefined && <Banner severity="warning" message={translateError(i18n, error)} />}
        {!uri && error === undefined && (
          <ActivityIndicator aria-label={t('common:loading')} color={brandColors.white} />
        )}
      </Column>
      {(onPrevious || onNext) && (
        <Row style={styles.steps}>
          <IconButton
            isFloating
            icon="chevron-left"
            label={t('viewer.previous')}
            isDisabled={!onPrevious}
            onPress={() => onPrevious?.()}
          />
          <IconButton
            isFloating
            icon="chevron-right"
            label={t('viewer.next')}
            isDisabled={!onNext}
            onPress={() => onNext?.()}
          />
        </Row>
      )}
    </PictureStage>
  );
}

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
  steps: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
