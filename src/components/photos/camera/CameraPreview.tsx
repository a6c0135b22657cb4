import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type Ref, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitSize } from '@/domain/media/imageGeometry';
import { useCameraPermission } from '@/hooks/photos/useCameraPermission';
import { usePositionSource } from '@/hooks/photos/useShutterReader';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import type { Shutter } from '@/services/camera/CameraDevice';
import { spacing } from '@/theme/metrics';
import { AccuracyBadge } from '../../receiver/AccuracyBadge';
import { DeviceSettingsButton } from '../../receiver/DeviceSettingsButton';
import { Button, EmptyState, LoadingState, StatusChip } from '../../ui';
import { PictureStage } from '../PictureStage';

function PositionSourceChip(): ReactElement {
  const { t } = useTranslation('photos');
  const source = usePositionSource();
  const isDenied = useObservable(useServices().location.permission) === 'denied';
  if (source) return <StatusChip severity="info" icon="my-location" label={t(`camera.sources.${source}`)} />;
  return (
    <StatusChip
      severity="warning"
      icon="location-off"
      label={t(isDenied ? 'camera.sources.denied' : 'camera.sources.none')}
    />
  );
}

interface CameraPreviewProps {
  shutterRef: Ref<Shutter>;
  onReadyChange: (isReady: boolean) => void;
}

export function CameraPreview({ shutterRef, onReadyChange }: CameraPreviewProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { Viewfinder } = useServices().camera;
  const permission = useCameraPermission();
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const [frame, handleLayout] = useMeasuredSize();
  const [isUnavailable, setIsUnavailable] = useState(false);
  useEffect(() => () => onReadyChange(false), [isFocused, isUnavailable, onReadyChange]);

  if (permission === undefined) return <LoadingState />;
  if (permission !== 'granted') {
    return (
      <EmptyState icon="no-photography" title={t('camera.denied')} message={t('camera.deniedHint')}>
        <DeviceSettingsButton isCentered />
      </EmptyState>
    );
  }
  if (isUnavailable) {
    return (
      <EmptyState icon="no-photography" title={t('camera.unavailable')} message={t('camera.unavailableHint')}>
        <Button
          variant="secondary"
          label={t('common:actions.retry')}
          onPress={() => setIsUnavailable(false)}
        />
      </EmptyState>
    );
  }
  // iOS crops the picture to the preview, so the preview has the sensor's proportions.
  const sensor = isLandscape ? { width: 4, height: 3 } : { width: 3, height: 4 };
  return (
    <PictureStage onLayout={handleLayout} isCentered>
      {frame && (
        <View style={fitSize(sensor, frame)} testID="viewfinder">
          {isFocused && (
            <Viewfinder
              ref={shutterRef}
              onReady={() => onReadyChange(true)}
              onUnavailable={() => setIsUnavailable(true)}
            />
          )}
          <View style={styles.source}>
            <PositionSourceChip />
          </View>
          <View style={styles.badge}>
            <AccuracyBadge />
          </View>
        </View>
      )}
    </PictureStage>
  );
}

const styles = StyleSheet.create({
  source: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  badge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
