import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ExportPhotosButton } from '@/components/photos/ExportPhotosButton';
import { PhotoDetails } from '@/components/photos/PhotoDetails';
import { PhotoView } from '@/components/photos/PhotoView';
import { ToolbarAction } from '@/components/photos/ToolbarAction';
import { MissingRecordPage } from '@/components/records/MissingRecordPage';
import { Page } from '@/components/ui';
import { useCanChange } from '@/hooks/directory/useDirectory';
import { useAppNavigation, useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useDeletePhotos } from '@/hooks/photos/useDeletePhotos';
import { useViewerPhotos } from '@/hooks/photos/useViewerPhotos';
import { useRecord } from '@/hooks/records/useRecords';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { spacing } from '@/theme/metrics';

export function PhotoScreen(): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useAppNavigation();
  const { photoId, groupIds } = useRouteParams<'Photo'>();
  const isLandscape = useIsLandscape();
  const photo = useRecord('photos', photoId);
  const photos = useViewerPhotos(groupIds);
  const canChange = useCanChange();
  const deletePhotos = useDeletePhotos();
  if (!photo)
    return (
      <MissingRecordPage
        table="photos"
        recordId={photoId}
        title={t('viewer.title')}
        message={t('viewer.missing')}
      />
    );

  const index = photos.findIndex(({ id }) => id === photoId);
  const [showPrevious, showNext] = [-1, 1].map((step) => {
    const target = index < 0 ? undefined : photos[index + step];
    return target && (() => navigation.setParams({ photoId: target.id }));
  });
  return (
    <Page
      title={t('viewer.title')}
      subtitle={index < 0 ? undefined : `${index + 1} / ${photos.length}`}
      width="full"
      isScrollable={false}
      headerActions={
        <>
          {canChange(photo) && (
            <>
              <ToolbarAction
                icon="delete-outline"
                label={t('common:actions.delete')}
                onPress={() => deletePhotos([photo], navigation.goBack)}
              />
              <ToolbarAction
                icon="crop-rotate"
                label={t('editor.title')}
                onPress={() => navigation.navigate('PhotoEditor', { photoId })}
              />
            </>
          )}
          <ExportPhotosButton photos={[photo]} />
        </>
      }
    >
      <View style={[styles.flexible, isLandscape && styles.row]}>
        <View style={styles.picture}>
          <PhotoView photo={photo} onPrevious={showPrevious} onNext={showNext} />
        </View>
        <View style={isLandscape ? styles.sidePanel : styles.flexible}>
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.details}>
            <PhotoDetails photo={photo} />
          </ScrollView>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  picture: { flex: 1.3 },
  sidePanel: { width: 380 },
  details: { padding: spacing.md },
});
