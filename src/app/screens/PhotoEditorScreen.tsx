import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoEditor } from '@/components/photos/editor/PhotoEditor';
import { MissingRecordPage } from '@/components/records/MissingRecordPage';
import { EmptyState, Page } from '@/components/ui';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useRecord } from '@/hooks/records/useRecords';

export function PhotoEditorScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const { photoId } = useRouteParams<'PhotoEditor'>();
  const photo = useRecord('photos', photoId);
  const canChange = useCanChange();
  if (!photo)
    return (
      <MissingRecordPage
        table="photos"
        recordId={photoId}
        title={t('editor.title')}
        message={t('viewer.missing')}
      />
    );
  if (canChange(photo)) return <PhotoEditor key={photo.id} photo={photo} />;
  return (
    <Page title={t('editor.title')}>
      <EmptyState icon="lock-outline" title={t('editor.readOnly')} />
    </Page>
  );
}
