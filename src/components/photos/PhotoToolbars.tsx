import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useDeletePhotos } from '@/hooks/photos/useDeletePhotos';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import type { Photo } from '@/types/records/photo';
import { Column, IconButton, Row, Text, Toolbar } from '../ui';
import { AddPhotosButton } from './AddPhotosButton';
import { EditCaptionButton } from './EditCaptionButton';
import { ExportPhotosButton } from './ExportPhotosButton';
import { PhotoFilterButton } from './PhotoFilterButton';
import { ToolbarAction } from './ToolbarAction';

export function BrowseToolbar({
  photos,
  onStartSelection,
}: {
  photos: Photo[];
  onStartSelection: () => void;
}): ReactElement {
  const { t } = useTranslation('photos');
  const { canEditSection } = useOpenSite();
  return (
    <Toolbar>
      <Row isFlexible>
        <PhotoFilterButton matchCount={photos.length} />
      </Row>
      <ToolbarAction
        icon="check-circle-outline"
        label={t('selection.start')}
        isDisabled={photos.length === 0}
        onPress={onStartSelection}
      />
      {canEditSection && <AddPhotosButton />}
      <ExportPhotosButton photos={photos} />
    </Toolbar>
  );
}

export function SelectionToolbar({
  photos,
  onClose,
}: {
  photos: Photo[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { canEditSite } = useOpenSite();
  const deletePhotos = useDeletePhotos();
  const canChangeAll = photos.every(useCanChange());
  return (
    <Toolbar>
      <IconButton icon="close" label={t('selection.end')} onPress={onClose} />
      <Column gap="none" isFlexible>
        <Text variant="label">{t('selection.count', { total: photos.length })}</Text>
        {canEditSite && !canChangeAll && (
          <Text variant="caption" color="mutedText">
            {t('selection.hasColleaguePhotos')}
          </Text>
        )}
      </Column>
      {canEditSite && <EditCaptionButton photos={photos} isDisabled={photos.length === 0 || !canChangeAll} />}
      {canEditSite && (
        <ToolbarAction
          icon="delete-outline"
          label={t('common:actions.delete')}
          isDisabled={photos.length === 0 || !canChangeAll}
          onPress={() => deletePhotos(photos, onClose)}
        />
      )}
      <ExportPhotosButton photos={photos} />
    </Toolbar>
  );
}
