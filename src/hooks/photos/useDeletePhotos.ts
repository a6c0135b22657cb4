import { useTranslation } from 'react-i18next';
import { listPhotoPaths } from '@/domain/photos/photoFiles';
import { buildDelete } from '@/domain/records/recordChanges';
import type { Photo } from '@/types/records/photo';
import { useMediaLibrary } from '../media/useMediaLibrary';
import { useSaveChanges } from '../records/useSaveChanges';
import { useNotifications } from '../useNotifications';

/** Returns a function that deletes photos and their files after a confirmation. It shows its own failure. */
export function useDeletePhotos(): (photos: Photo[], onDeleted: () => void) => Promise<void> {
  const { t } = useTranslation(['photos', 'common']);
  const { requestConfirmation, showError } = useNotifications();
  const library = useMediaLibrary();
  const saveChanges = useSaveChanges();
  return async (photos, onDeleted) => {
    const isConfirmed = await requestConfirmation({
      title: photos.length === 1 ? t('delete.single') : t('delete.multiple', { total: photos.length }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await saveChanges(photos.map((photo) => buildDelete('photos', photo)));
      onDeleted();
      await library.removeFiles(photos.flatMap(listPhotoPaths));
    } catch (error) {
      showError(error);
    }
  };
}
