import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useDeletePhotos } from '@/hooks/photos/useDeletePhotos';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Photo } from '@/types/records/photo';
import { Column, IconButton, Row, Text, Toolbar } from '../ui';
import { AddPhotosButton } from './AddPhotosButton';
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
  const isDesktop = useLayoutSize() === 'desktop';
  return (
    <Toolbar>
      <Row isFlexible>
        {isDesktop ? (
          <Text variant="heading">{t('totalCount', { total: photos.length })}</Text>
        ) : (
          <PhotoFilterButton matchCount={photos.length} />
        )}
      </Row>
      <ToolbarAction
        icon="checklist"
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
  const canDelete = photos.every(useCanChange());
  return (
    <Toolbar>
      <IconButton icon="close" label={t('selection.end')} onPress={onClose} />
      <Column gap="none" isFlexible>
        <Text variant="heading">{t('selection.count', { total: photos.length })}</Text>
        {canEditSite && !canDelete && (
          <Text variant="caption" color="mutedText">
            {t('selection.hasColleaguePhotos')}
          </Text>
        )}
      </Column>
      {canEditSite && (
        <ToolbarAction
          icon="delete-outline"
          label={t('common:actions.delete')}
          isDisabled={photos.length === 0 || !canDelete}
          onPress={() => deletePhotos(photos, onClose)}
        />
      )}
      <ExportPhotosButton photos={photos} />
    </Toolbar>
  );
}
