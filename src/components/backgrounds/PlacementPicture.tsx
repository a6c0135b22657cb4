import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ImagePosition, isInsideImage } from '@/domain/backgrounds/placement';
import { sampleEvenly } from '@/domain/collections';
import { fitSize } from '@/domain/media/imageGeometry';
import type { Zoom } from '@/domain/media/zoom';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { brandColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { DecodedImage } from '@/types/filePageProtocol';
import { ZoomableView } from '../media/ZoomableView';
import { Text } from '../ui';

const MAX_DRAWN_POINT_COUNT = 150;
const MAX_LABELLED_POINT_COUNT = 20;
const MARK_SIZE = 32;

export interface PictureMark extends ImagePosition {
  label: string;
}

interface PlacementPictureProps {
  image: DecodedImage;
  knownPoints: PictureMark[];
  surveyPoints: PictureMark[];
  onPress?: (position: ImagePosition) => void;
}

/** A zoomable image with marks that keep their size. */
export function PlacementPicture({
  image,
  knownPoints,
  surveyPoints,
  onPress,
}: PlacementPictureProps): ReactElement {
  const { t } = useTranslation('backgrounds');
  const styles = useStyles();
  const source = useMemo(() => ({ uri: image.dataUri }), [image.dataUri]);
  const [frame = { width: 0, height: 0 }, handleLayout] = useMeasuredSize();
  const size = fitSize(image.size, frame);

  function handlePress({ x, y }: { x: number; y: number }): void {
    const position = {
      left: 0.5 + (x - frame.width / 2) / size.width,
      top: 0.5 + (y - frame.height / 2) / size.height,
    };
    if (isInsideImage(position)) onPress?.(position);
  }

  function renderMarks({ scale, translateX, translateY }: Zoom): ReactElement[] {
    return [...sampleEvenly(surveyPoints, MAX_DRAWN_POINT_COUNT), ...knownPoints].map((mark, index) => {
      const isKnownPoint = knownPoints.includes(mark);
      const left = (frame.width - MARK_SIZE) / 2 + translateX + (mark.left - 0.5) * size.width * scale;
      const top = (frame.height - MARK_SIZE) / 2 + translateY + (mark.top - 0.5) * size.height * scale;
      const parts = isKnownPoint ? [styles.ring, styles.horizontalLine, styles.verticalLine] : [styles.dot];
      return (
        <View key={index} style={[styles.mark, { left, top }]}>
          {parts.map((style, partIndex) => (
            <View key={partIndex} style={style} />
          ))}
          {(isKnownPoint || surveyPoints.length <= MAX_LABELLED_POINT_COUNT * scale ** 2) && (
            <View style={[styles.labelAnchor, isKnownPoint ? styles.above : styles.below]}>
              <Text variant="caption" numberOfLines={1} style={styles.label}>
                {mark.label}
              </Text>
            </View>
          )}
        </View>
      );
    });
  }

  return (
    <View style={styles.frame} onLayout={handleLayout} testID="placement-picture">
      <ZoomableView onPress={handlePress} renderOverlay={renderMarks}>
        <Image
          source={source}
          accessibilityLabel={t('preview')}
          allowDownscaling={false}
          cachePolicy="none"
          draggable={false}
          style={size}
        />
      </ZoomableView>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { flex: 1, backgroundColor: palette.mutedSurface },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: 10,
    height: 10,
    borderWidth: 2,
    borderRadius: 5,
    borderColor: brandColors.white,
    backgroundColor: brandColors.navy,
  },
  ring: { width: 22, height: 22, borderWidth: 2, borderRadius: 11, borderColor: brandColors.marker },
  horizontalLine: { position: 'absolute', width: MARK_SIZE, height: 2, backgroundColor: brandColors.marker },
  verticalLine: { position: 'absolute', width: 2, height: MARK_SIZE, backgroundColor: brandColors.marker },
  labelAnchor: { position: 'absolute', width: 120, alignItems: 'center' },
  above: { bottom: MARK_SIZE + 2 },
  below: { top: MARK_SIZE - spacing.xs },
  label: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    color: brandColors.white,
    backgroundColor: brandColors.navy,
  },
}));
