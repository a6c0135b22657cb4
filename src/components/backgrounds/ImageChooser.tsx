import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppError } from '@/domain/AppError';
import { type ImageBackgroundType, MAX_EDGE_PIXELS } from '@/domain/backgrounds/imageBackgrounds';
import { type ImageSource, mergeSidecar, readImageSource } from '@/domain/backgrounds/sourceFiles';
import { MAX_FILE_MEGABYTES } from '@/domain/media/fileLimits';
import { useFileDrop } from '@/hooks/files/useFileDrop';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/files/FileService';
import { loadBundle } from '@/services/loadBundle';
import type { DecodedImage, ImageryEvent } from '@/types/filePageProtocol';
import { Button, Card, EmptyState, ErrorBanner, Page, TaskProgress, Text } from '../ui';
import { FilePage } from '../webview/FilePage';

interface ImageChooserProps {
  type: ImageBackgroundType;
  onDecoded: (image: DecodedImage, fileName: string) => void;
}

/** The part of the progress bar for the transfer to the page. */
const TRANSFER_SHARE = 0.2;

/** Lets the user pick an image with its sidecar files, and decodes it in an invisible page. */
export function ImageChooser({ type, onDecoded }: ImageChooserProps): ReactElement {
  const { t } = useTranslation(['backgrounds', 'common']);
  const { files } = useServices();
  const { site, canEditSite } = useOpenSite();
  const [job, setJob] = useState<ImageSource & { html: string }>();
  const [fraction, setFraction] = useState(0);
  const [decodeError, setDecodeError] = useState<AppError>();
  const openFiles = useAsyncAction(async (droppedFiles?: PickedFile[]) => {
    const pickedFiles = droppedFiles ?? (await files.pickFiles({ allowMultiple: true }));
    if (pickedFiles.length === 0) return;
    endJob();
    const source = await readImageSource(pickedFiles);
    const { PAGE_HTML } = await loadBundle(import('@/webview/imagery/page.generated'));
    setJob({ ...source, html: PAGE_HTML });
  });
  useFileDrop((droppedFiles) => canEditSite && !job && openFiles.run(droppedFiles));

  function endJob(error?: AppError): void {
    setJob(undefined);
    setFraction(0);
    setDecodeError(error);
  }

  function handleEvent(event: ImageryEvent, { fileName, sidecar }: ImageSource): void {
    if (event.type === 'progress') setFraction(TRANSFER_SHARE + (1 - TRANSFER_SHARE) * event.fraction);
    else if (event.type === 'failed') endJob(new AppError(event.code, event.parameters));
    else onDecoded(mergeSidecar(event.image, sidecar), fileName);
  }

  function renderContent(): ReactElement {
    if (!canEditSite) return <EmptyState icon="lock-outline" title={t('choose.readOnly')} />;
    if (!job) {
      return (
        <EmptyState
          icon="add-photo-alternate"
          title={t(`choose.${type}.title`)}
          message={t(`choose.${type}.message`)}
        >
          <Button
            icon="folder-open"
            label={t('choose.action')}
            isBusy={openFiles.isBusy}
            onPress={() => openFiles.run()}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState icon="image" title={job.fileName}>
        <TaskProgress label={t('choose.reading')} fraction={fraction} />
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={() => endJob()} />
        <View style={styles.invisiblePage}>
          <FilePage<never, ImageryEvent>
            html={job.html}
            title={t('choose.reading')}
            fileName={job.fileName}
            bytes={job.bytes}
            onTransferProgress={(transferFraction) => setFraction(TRANSFER_SHARE * transferFraction)}
            onMessage={(event) => handleEvent(event, job)}
            onCrash={() => endJob(new AppError('backgrounds:outOfMemory'))}
          />
        </View>
      </EmptyState>
    );
  }

  return (
    <Page title={t(`add.${type}.title`)} subtitle={site.name}>
      <ErrorBanner error={openFiles.error ?? decodeError} />
      <Card>{renderContent()}</Card>
      <Text variant="secondary" color="mutedText">
        {t('choose.limits', { megabytes: MAX_FILE_MEGABYTES.backgrounds, pixels: MAX_EDGE_PIXELS })}
      </Text>
    </Page>
  );
}

// iOS suspends a WebView that has no size.
const styles = StyleSheet.create({
  invisiblePage: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
