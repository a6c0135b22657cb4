import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ClearFilterButton } from '@/components/photos/PhotoFilterButton';
import { PhotoFilterFields } from '@/components/photos/PhotoFilterFields';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { BrowseToolbar, SelectionToolbar } from '@/components/photos/PhotoToolbars';
import { Button, EmptyState } from '@/components/ui';
import { countActiveFilters } from '@/domain/photos/photoList';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useFilteredPhotos, usePhotoFilter } from '@/hooks/photos/usePhotoFilter';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { FLOATING_SHADOW, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { Photo } from '@/types/records/photo';

function NoPhotos(): ReactElement {
  const { t } = useTranslation('photos');
  const { canEditSection } = useOpenSite();
  const [filter] = usePhotoFilter();
  return countActiveFilters(filter) > 0 ? (
    <EmptyState icon="search-off" title={t('empty.noMatches')}>
      <ClearFilterButton />
    </EmptyState>
  ) : (
    <EmptyState
      icon="photo-camera"
      title={t('empty.title')}
      message={t(canEditSection ? 'empty.editor' : 'empty.viewer')}
    />
  );
}

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { canEditSection } = useOpenSite();
  const isDesktop = useLayoutSize() === 'desktop';
  const [filter] = usePhotoFilter();
  const photos = useFilteredPhotos();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();

  function selectPhotos(targets: Photo[], isSelected: boolean): void {
    const ids = new Set(selectedIds);
    targets.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
    setSelectedIds(ids);
  }

  return (
    <View style={styles.screen}>
      {isDesktop && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.filterPanel}
          contentContainerStyle={styles.filterFields}
        >
          <PhotoFilterFields />
          <ClearFilterButton />
        </ScrollView>
      )}
      <View style={styles.content}>
        {selectedIds ? (
          <SelectionToolbar
            photos={photos.filter(({ id }) => selectedIds.has(id))}
            onClose={() => setSelectedIds(undefined)}
          />
        ) : (
          <BrowseToolbar photos={photos} onStartSelection={() => setSelectedIds(new Set())} />
        )}
        {photos.length === 0 ? (
          <NoPhotos />
        ) : (
          <PhotoGrid
            key={JSON.stringify(filter)}
            photos={photos}
            selectedIds={selectedIds}
            onSelect={selectPhotos}
          />
        )}
        {canEditSection && !selectedIds && (
          <Button
            icon="photo-camera"
            label={t('camera.open')}
            style={styles.captureButton}
            onPress={() => navigation.navigate('Camera')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: palette.background },
  content: { flex: 1 },
  filterPanel: {
    flexGrow: 0,
    width: 300,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  filterFields: { gap: spacing.md, padding: spacing.lg },
  captureButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: 56,
    boxShadow: FLOATING_SHADOW,
  },
}));
