import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppError } from '@/domain/AppError';
import { useMediaBytes } from '@/hooks/media/useMediaBytes';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { translateError } from '@/i18n/messages';
import { loadBundle } from '@/services/loadBundle';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { SplatCommand, SplatEvent } from '@/types/filePageProtocol';
import type { SplatModel } from '@/types/records/splatModel';
import { Button, Column, EmptyState, IconButton, type IconName, Row, TaskProgress, Text } from '../ui';
import type { EmbeddedPageHandle } from '../webview/embeddedPageProps';
import { FilePage } from '../webview/FilePage';

const CONTROLS: [SplatCommand['type'], IconName][] = [
  ['cycleUpAxis', 'rotate-90-degrees-ccw'],
  ['zoomOut', 'zoom-out'],
  ['zoomIn', 'zoom-in'],
  ['resetView', 'center-focus-strong'],
];

const loadSplatPage = async (): Promise<string> =>
  (await loadBundle(import('@/webview/splat/page.generated'))).PAGE_HTML;

/** For one model: give it the model's id as its key. */
export function ModelViewer({ model }: { model: SplatModel }): ReactElement {
  const { t, i18n } = useTranslation(['models', 'common']);
  const styles = useStyles();
  const pageRef = useRef<EmbeddedPageHandle<SplatCommand>>(null);
  const page = useAsyncValue(loadSplatPage);
  const file = useMediaBytes(model.storage_path);
  const [transferFraction, setTransferFraction] = useState(0);
  const [outcome, setOutcome] = useState<SplatEvent>();
  const viewerError = outcome?.type === 'failed' ? new AppError(`models:${outcome.reason}`) : page.error;

  function restartViewer(): void {
    setOutcome(undefined);
    page.reload();
  }

  if (viewerError || file.error) {
    return (
      <ScrollView style={styles.stage} contentContainerStyle={styles.message}>
        <EmptyState
          icon={viewerError ? 'error-outline' : 'cloud-off'}
          title={t('viewer.unavailable')}
          message={translateError(i18n, viewerError ?? file.error)}
        >
          {viewerError ? (
            <Button variant="secondary" label={t('common:actions.retry')} onPress={restartViewer} />
          ) : null}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View style={styles.stage}>
      {page.value !== undefined && file.bytes && (
        <FilePage<SplatCommand, SplatEvent>
          ref={pageRef}
          html={page.value}
          title={model.name}
          fileName={model.storage_path}
          bytes={file.bytes}
          onTransferProgress={setTransferFraction}
          onMessage={setOutcome}
          onCrash={() => setOutcome({ type: 'failed', reason: 'viewerStopped' })}
          testID="splat-page"
        />
      )}
      {outcome ? (
        <Row style={styles.controls}>
          <Text variant="caption" color="mutedText" style={styles.hint}>
            {t('viewer.hint')}
          </Text>
          {CONTROLS.map(([type, icon]) => (
            <IconButton
              key={type}
              isFloating
              icon={icon}
              label={t(`viewer.${type}`)}
              onPress={() => pageRef.current?.postMessage({ type })}
            />
          ))}
        </Row>
      ) : (
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <View style={styles.progress}>
            <TaskProgress
              label={t(file.fraction === undefined ? 'viewer.opening' : 'viewer.downloading')}
              fraction={file.fraction ?? transferFraction}
            />
          </View>
        </Column>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  stage: { flex: 1, backgroundColor: palette.mutedSurface },
  message: { flexGrow: 1 },
  progress: { width: 260 },
  controls: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    flexShrink: 1,
    marginRight: 'auto',
    padding: spacing.xs,
    backgroundColor: palette.mutedSurface,
    pointerEvents: 'none',
  },
}));
