import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Rectangle, Size } from '@/domain/media/imageGeometry';
import { type CropCorner, moveCrop, resizeCrop } from '@/domain/photos/photoEdits';
import { brandColors } from '@/theme/colors';

const HANDLE_SIZE = 48;
/** Around the picture. Android delivers no touch outside a parent, and a swipe from the screen's edge navigates back. */
export const CROP_MARGIN = 32;

const CORNERS: Record<string, CropCorner> = {
  'top-left': { signX: -1, signY: -1 },
  'top-right': { signX: 1, signY: -1 },
  'bottom-left': { signX: -1, signY: 1 },
  'bottom-right': { signX: 1, signY: 1 },
};

interface CropFrameProps {
  /** Of the picture. The frame is larger by CROP_MARGIN on each side. */
  size: Size;
  crop: Rectangle;
  /** Undefined for free proportions. */
  ratio: number | undefined;
  onChange: (crop: Rectangle) => void;
}

interface DragAreaProps extends PropsWithChildren, Pick<CropFrameProps, 'size' | 'crop'> {
  /** `delta` is the whole drag so far, in fractions of the picture. */
  onDrag: (startCrop: Rectangle, delta: { x: number; y: number }) => void;
  style: StyleProp<ViewStyle>;
  testID: string;
}

function DragArea({ size, crop, onDrag, ...viewProps }: DragAreaProps): ReactElement {
  const [start, setStart] = useState<{ crop: Rectangle; x: number; y: number }>();
  const handleMove = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void =>
    start &&
    onDrag(start.crop, { x: (absoluteX - start.x) / size.width, y: (absoluteY - start.y) / size.height });
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => setStart({ crop, x: absoluteX, y: absoluteY }))
    .onUpdate(handleMove)
    .onEnd((event, isCompleted) => isCompleted && handleMove(event))
    .onFinalize(() => setStart(undefined));
  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} />
    </GestureDetector>
  );
}

export function CropFrame({ size, crop, ratio, onChange }: CropFrameProps): ReactElement {
  const [left, width] = [crop.left * size.width, crop.width * size.width];
  const [top, height] = [crop.top * size.height, crop.height * size.height];
  const shades = [
    { left: 0, right: 0, top: 0, height: top },
    { left: 0, right: 0, top: top + height, bottom: 0 },
    { left: 0, width: left, top, height },
    { left: left + width, right: 0, top, height },
  ];
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[size, { margin: CROP_MARGIN }]}>
        {shades.map((area, index) => (
          <View key={index} style={[styles.shade, area]} />
        ))}
      </View>
      <DragArea
        size={size}
        crop={crop}
        onDrag={(startCrop, { x, y }) => onChange(moveCrop(startCrop, x, y))}
        style={[styles.outline, { left: CROP_MARGIN + left, top: CROP_MARGIN + top, width, height }]}
        testID="crop-area"
      >
        <View style={[styles.guide, styles.verticalGuide]} />
        <View style={[styles.guide, styles.horizontalGuide]} />
      </DragArea>
      {Object.entries(CORNERS).map(([name, corner]) => (
        <DragArea
          key={name}
          size={size}
          crop={crop}
          onDrag={(startCrop, delta) => onChange(resizeCrop(startCrop, corner, delta, ratio))}
          style={[
            styles.handle,
            { left: corner.signX < 0 ? left : left + width, top: corner.signY < 0 ? top : top + height },
          ]}
          testID={`crop-handle-${name}`}
        >
          <View style={styles.knob} />
        </DragArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', backgroundColor: brandColors.scrim },
  outline: { position: 'absolute', borderWidth: 2, borderColor: brandColors.white, cursor: 'pointer' },
  guide: { position: 'absolute', borderColor: brandColors.white, opacity: 0.5 },
  verticalGuide: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  horizontalGuide: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: CROP_MARGIN - HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: brandColors.white,
    backgroundColor: brandColors.marker,
  },
});
