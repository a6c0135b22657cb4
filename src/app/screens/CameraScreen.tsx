import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CameraPreview } from '@/components/photos/camera/CameraPreview';
import { CaptionControls } from '@/components/photos/camera/CaptionControls';
import { ShutterRow } from '@/components/photos/camera/ShutterRow';
import { Column, EmptyState, ErrorBanner, Page } from '@/components/ui';
import { getRecordScope } from '@/domain/records/recordChanges';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useCanAddPhotos } from '@/hooks/photos/useCanAddPhotos';
import { useCapturePhoto } from '@/hooks/photos/useCapturePhoto';
import { useRecord } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { Shutter } from '@/services/camera/CameraDevice';
import { spacing } from '@/theme/metrics';
import type { PhotoCaption } from '@/types/records/photo';

export function CameraScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const { sections, sectionScope } = useOpenSite();
  const isLandscape = useIsLandscape();
  const point = useRecord('points', useRouteParams<'Camera'>()?.pointId);
  const scope = getRecordScope(point ?? sectionScope);
  const canAddPhotos = useCanAddPhotos(scope);
  const shutterRef = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);
  const [caption, setCaption] = useState<PhotoCaption>({
    title: '',
    point_id: point?.id,
    view: point && 'close',
  });
  const { run, error, isBusy, photoIds } = useCapturePhoto(scope, caption);
  const capturePhoto = (): void => void run(shutterRef.current);
  return (
    <Page
      title={t('camera.title')}
      subtitle={sections.find(({ id }) => id === scope.section_id)?.name}
      tone="navy"
      width="full"
      isScrollable={false}
      // The viewfinder has the accuracy badge.
      status={null}
    >
      {canAddPhotos ? (
        <View style={[styles.flexible, isLandscape && styles.row]}>
          <View style={styles.flexible}>
            <CameraPreview shutterRef={shutterRef} onReadyChange={setIsReady} />
          </View>
          <Column justify="center" style={[styles.controls, isLandscape && styles.sideControls]}>
            <ErrorBanner error={error} onRetry={capturePhoto} />
            <CaptionControls caption={caption} scope={scope} onChange={setCaption} />
            <ShutterRow photoIds={photoIds} isReady={isReady} isBusy={isBusy} onCapture={capturePhoto} />
          </Column>
        </View>
      ) : (
        <EmptyState icon="lock-outline" title={t('camera.readOnly')} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  sideControls: { width: 360 },
});
