import { useTranslation } from 'react-i18next';
import { listPhotoPaths } from '@/domain/photos/photoFiles';
import { buildDelete } from '@/domain/records/recordChanges';
import type { Photo } from '@/types/records/photo';
import { useMediaLibrary } from '../media/useMediaLibrary';
import { useSaveChanges } from '../records/useSaveChanges';
import { useDeleteConfirmation } from '../useDeleteConfirmation';
import { useNotifications } from '../useNotifications';

/** Returns a function that deletes photos and their files after a confirmation. It shows its own failure. */
export function useDeletePhotos(): (photos: Photo[], onDeleted: () => void) => Promise<void> {
  const { t } = useTranslation('photos');
  const { showError } = useNotifications();
  const confirmDelete = useDeleteConfirmation();
  const library = useMediaLibrary();
  const saveChanges = useSaveChanges();
  return async (photos, onDeleted) => {
    const isConfirmed = await confirmDelete({
      title: photos.length === 1 ? t('delete.single') : t('delete.multiple', { total: photos.length }),
      message: t('delete.message'),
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
