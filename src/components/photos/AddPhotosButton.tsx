import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFileDrop } from '@/hooks/files/useFileDrop';
import { usePhotoDestination } from '@/hooks/photos/usePhotoDestination';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/files/FileService';
import { type BatchReport, storePickedFiles } from '@/services/photos/storePhotos';
import { Banner, Button, Dialog, ListRow, TaskProgress } from '../ui';
import { FailureList } from './FailureList';
import { ToolbarAction } from './ToolbarAction';

const SOURCE_ICONS = { library: 'photo-library', files: 'folder-open' } as const;
type Source = keyof typeof SOURCE_ICONS;

/** Adds existing photos to the selected section. It also receives files that are dropped on the window. */
export function AddPhotosButton(): ReactElement {
  const { t } = useTranslation('photos');
  const { files, images } = useServices();
  const { section, sectionScope } = useOpenSite();
  const { showToast, showError } = useNotifications();
  const destination = usePhotoDestination(sectionScope);
  // One dialog shows every step, because iOS dismisses a picker together with the dialog that presented it.
  const [step, setStep] = useState<'source' | 'progress' | BatchReport>();
  const batch = useCancellableAction(async (options, pickedFiles: PickedFile[]) => {
    if (pickedFiles.length === 0) return;
    setStep('progress');
    const report = await storePickedFiles(pickedFiles, destination, options);
    setStep(report.failures.length > 0 ? report : undefined);
    if (report.failures.length === 0)
      showToast(t('add.done', { total: report.successCount, section: section.name }));
  });
  useFileDrop(batch.run);

  function pickPhotos(source: Source): void {
    const options = { allowMultiple: true };
    (source === 'library' ? images.pickImages(options) : files.pickFiles(options)).then(batch.run, showError);
  }

  return (
    <>
      <ToolbarAction
        icon="add-photo-alternate"
        label={t('add.title')}
        // A browser's file chooser includes the photo library.
        onPress={() => (Platform.OS === 'web' ? pickPhotos('files') : setStep('source'))}
      />
      {step && (
        <Dialog
          title={t('add.title')}
          onClose={step === 'progress' ? batch.cancel : () => setStep(undefined)}
        >
          {step === 'source' &&
            (['library', 'files'] as const).map((source) => (
              <ListRow
                key={source}
                icon={SOURCE_ICONS[source]}
                title={t(`add.${source}`)}
                description={t(`add.${source}Hint`)}
                onPress={() => pickPhotos(source)}
              />
            ))}
          {step === 'progress' && (
            <>
              <TaskProgress
                label={t('add.progress', { section: section.name })}
                fraction={batch.progress ?? 0}
              />
              <Button variant="secondary" label={t('stop')} onPress={batch.cancel} />
            </>
          )}
          {typeof step === 'object' && (
            <>
              <Banner
                severity="warning"
                message={t('add.partial', { total: step.successCount, failed: step.failures.length })}
              />
              <FailureList failures={step.failures} />
            </>
          )}
        </Dialog>
      )}
    </>
  );
}
