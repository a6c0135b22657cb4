import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  MAX_ZOOM_SCALE,
  NO_ZOOM,
  panZoom,
  scaleZoom,
  toContentPosition,
  type Zoom,
} from '@/domain/media/zoom';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { spacing } from '@/theme/metrics';
import { IconButton, Row } from '../ui';

const BUTTON_ZOOM_FACTOR = 2;
const DOUBLE_TAP_ZOOM_FACTOR = 3;
const WHEEL_PIXELS_PER_DOUBLING = 300;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps extends PropsWithChildren {
  /** A horizontal swipe while not zoomed: 1 for the next item, -1 for the previous one. */
  onSwipe?: (step: 1 | -1) => void;
  /** A single tap, in the coordinates of the unzoomed content. */
  onPress?: (position: { x: number; y: number }) => void;
  /** Drawn above the content, unscaled. */
  renderOverlay?: (zoom: Zoom) => ReactNode;
}

/** Fills its parent, and zooms its children by pinch, double tap, mouse wheel or buttons. */
export function ZoomableView({ onSwipe, onPress, renderOverlay, children }: ZoomableViewProps): ReactElement {
  const { t } = useTranslation('media');
  const [frame = { width: 0, height: 0 }, handleLayout] = useMeasuredSize();
  const [currentZoom, setZoom] = useState(NO_ZOOM);
  const { scale, translateX, translateY } = currentZoom;
  const zoomBy = (factor: number, focus?: { x: number; y: number }): void =>
    setZoom((zoom) => scaleZoom(zoom, frame, factor, focus));

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY })),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => setZoom((zoom) => panZoom(zoom, frame, changeX, changeY)))
      .onEnd(({ translationX }, isCompleted) => {
        const isSwipe = isCompleted && scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
        if (isSwipe) onSwipe?.(translationX < 0 ? 1 : -1);
      }),
    Gesture.Exclusive(
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(spacing.xl)
        .onStart(({ x, y }) => zoomBy(scale > 1 ? 0 : DOUBLE_TAP_ZOOM_FACTOR, { x, y })),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(spacing.sm)
        .onStart((event) => onPress?.(toContentPosition(currentZoom, frame, event))),
    ),
  );

  function handleWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
    const { left, top } = (currentTarget as HTMLElement).getBoundingClientRect();
    zoomBy(2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING), { x: clientX - left, y: clientY - top });
  }

  return (
    // On Android the app's root gesture view does not reach into a Modal.
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.frame}
          onLayout={handleLayout}
          {...Platform.select({ web: { onWheel: handleWheel } })}
        >
          <View style={[styles.content, { transform: [{ translateX }, { translateY }, { scale }] }]}>
            {children}
          </View>
          {renderOverlay?.(currentZoom)}
        </View>
      </GestureDetector>
      <Row style={styles.buttons}>
        <IconButton
          isFloating
          icon="zoom-out"
          label={t('zoomOut')}
          isDisabled={scale === 1}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          isFloating
          icon="zoom-in"
          label={t('zoomIn')}
          isDisabled={scale === MAX_ZOOM_SCALE}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  buttons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
