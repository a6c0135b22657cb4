import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaLibrary } from '@/hooks/media/useMediaLibrary';
import { useUploadPercent, useUploadStatus } from '@/hooks/media/useUploadStatus';
import { useNotifications } from '@/hooks/useNotifications';
import { Button, StatusChip } from '../ui';

/** The upload state of one record's files, with a retry after a refusal. Nothing once they are sent. */
export function UploadNotice({ paths }: { paths: string[] }): ReactElement | null {
  const { t } = useTranslation('media');
  const { queue } = useMediaLibrary();
  const { showError } = useNotifications();
  const status = useUploadStatus(paths);
  const percent = useUploadPercent(paths);
  if (status === 'sent') return null;
  if (status === 'failed') {
    const retryUploads = (): void => void queue.retryUploads(paths).catch(showError);
    return <Button variant="danger" icon="refresh" label={t('upload.failed')} onPress={retryUploads} />;
  }
  const label = percent === undefined ? t('upload.queued') : t('upload.progress', { percent });
  return <StatusChip severity="info" icon="cloud-upload" label={label} />;
}
