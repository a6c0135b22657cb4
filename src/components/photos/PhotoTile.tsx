import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getEditedSize, hasEdits } from '@/domain/photos/photoEdits';
import { getThumbnailPath, listPhotoPaths } from '@/domain/photos/photoFiles';
import { formatTime } from '@/domain/text/dates';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { useUploadStatus } from '@/hooks/media/useUploadStatus';
import { useRecord } from '@/hooks/records/useRecords';
import { brandColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { Photo } from '@/types/records/photo';
import { Icon, type IconName, Row, Text, Touchable } from '../ui';
import { EditedPicture } from './EditedPicture';
import { PictureLayer } from './PictureLayer';

interface TileMark {
  icon: IconName;
  label: string;
  /** A mark with a colour also shows its label. */
  color?: `#${string}`;
}

function useTileMarks(photo: Photo): TileMark[] {
  const { t } = useTranslation(['photos', 'media']);
  const status = useUploadStatus(listPhotoPaths(photo));
  const marks: (TileMark | false)[] = [
    status === 'failed' && { icon: 'error', label: t('media:upload.failed'), color: brandColors.red },
    photo.lat === undefined && { icon: 'location-off', label: t('noLocation'), color: brandColors.amber },
    status === 'queued' && { icon: 'cloud-upload', label: t('media:upload.queued') },
    hasEdits(photo) && { icon: 'crop-rotate', label: t('variants.edited') },
  ];
  return marks.filter((mark) => mark !== false);
}

/** The edited picture, cut to a square. */
export function PhotoThumbnail({ photo, size }: { photo: Photo; size: number }): ReactElement {
  const styles = useStyles();
  const { uri, error } = useMediaUri(getThumbnailPath(photo));
  const { width, height } = getEditedSize(photo, photo);
  const scale = size / Math.min(width, height);
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      {uri ? (
        <EditedPicture edits={photo} size={{ width: width * scale, height: height * scale }}>
          <PictureLayer uri={uri} />
        </EditedPicture>
      ) : (
        <Icon name={error === undefined ? 'image' : 'cloud-off'} color="mutedText" />
      )}
    </View>
  );
}

interface PhotoTileProps {
  photo: Photo;
  size: number;
  onPress: () => void;
  /** Undefined outside the selection mode. */
  isSelected?: boolean;
}

export function PhotoTile({ photo, size, onPress, isSelected }: PhotoTileProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const marks = useTileMarks(photo);
  const point = useRecord('points', photo.point_id);
  const time = photo.is_time_unknown ? t('timeUnknown') : formatTime(photo.taken_at);
  const subject = [point?.name, photo.view && t(`views.${photo.view}`)].filter(Boolean).join(' ');
  const captionLines = subject || photo.title ? [subject, photo.title].filter(Boolean) : [time];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[captionLines.join(' '), ...marks.map(({ label }) => label)].join(', ')}
      onPress={() => onPress()}
      testID="photo-tile"
      style={styles.tile}
    >
      <PhotoThumbnail photo={photo} size={size} />
      <Row gap="xs" canWrap style={styles.marks}>
        {isSelected !== undefined && (
          <View style={styles.checkbox}>
            <Icon name={isSelected ? 'check-box' : 'check-box-outline-blank'} color={brandColors.white} />
          </View>
        )}
        {marks.map(({ icon, label, color }) => (
          <Row key={icon} gap="xs" style={styles.mark}>
            <Icon name={icon} size={14} color={color ?? brandColors.white} />
            {color && (
              <Text variant="caption" style={{ color, flexShrink: 1 }}>
                {label}
              </Text>
            )}
          </Row>
        ))}
      </Row>
      <View style={styles.captionBar}>
        {captionLines.map((line, index) => (
          <Text key={index} variant="caption" numberOfLines={1} style={styles.caption}>
            {line}
          </Text>
        ))}
      </View>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  // In a browser, Shift + click would otherwise select the text of the page.
  tile: { borderRadius: radii.chip, overflow: 'hidden', userSelect: 'none' },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.chip,
    backgroundColor: palette.mutedSurface,
  },
  marks: { position: 'absolute', top: spacing.xs, left: spacing.xs, right: spacing.xs },
  mark: {
    maxWidth: '100%',
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: brandColors.navy,
  },
  checkbox: { borderRadius: radii.chip, backgroundColor: brandColors.navy },
  captionBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: `${brandColors.navy}D9`,
  },
  caption: { color: brandColors.white },
  selection: { borderWidth: 3, borderRadius: radii.chip, borderColor: brandColors.marker },
}));
