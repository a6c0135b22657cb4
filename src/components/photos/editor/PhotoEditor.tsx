import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitSize } from '@/domain/media/imageGeometry';
import { buildEdits, hasEdits } from '@/domain/photos/photoEdits';
import { getThumbnailPath } from '@/domain/photos/photoFiles';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { ASPECTS, useEditDraft } from '@/hooks/photos/useEditDraft';
import { useSaveChanges } from '@/hooks/records/useSaveChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { spacing } from '@/theme/metrics';
import type { Photo } from '@/types/records/photo';
import { ChoiceChips, Column, ErrorBanner, IconButton, MainButton, Page, Row } from '../../ui';
import { EditedPicture } from '../EditedPicture';
import { PictureLayer } from '../PictureLayer';
import { PictureStage } from '../PictureStage';
import { CROP_MARGIN, CropFrame } from './CropFrame';

export function PhotoEditor({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  const thumbnail = useMediaUri(getThumbnailPath(photo));
  const original = useMediaUri(photo.storage_path);
  const [frame, handleLayout] = useMeasuredSize();
  const draft = useEditDraft(photo);
  const disableGuard = useDiscardGuard(draft.isChanged);
  const edits = buildEdits(draft.rotation, draft.crop);
  const save = useAsyncAction(async () => {
    await saveChanges([buildUpdate('photos', photo, edits)]);
    disableGuard();
    navigation.goBack();
  });
  const size =
    frame &&
    fitSize(draft.rotatedSize, {
      width: frame.width - 2 * CROP_MARGIN,
      height: frame.height - 2 * CROP_MARGIN,
    });
  return (
    <Page
      title={t('editor.title')}
      subtitle={t('editor.hint')}
      tone="navy"
      width="full"
      isScrollable={false}
      actions={
        <>
          <MainButton
            variant="secondary"
            icon="restore"
            label={t('editor.reset')}
            isDisabled={!hasEdits(edits)}
            onPress={draft.resetEdits}
          />
          <MainButton
            icon="check"
            label={t('common:actions.save')}
            isDisabled={!draft.isChanged}
            isBusy={save.isBusy}
            onPress={save.run}
          />
        </>
      }
    >
      <PictureStage isCentered onLayout={handleLayout}>
        {size && (
          <View style={styles.picture}>
            <EditedPicture edits={{ rotation: draft.rotation }} size={size}>
              <PictureLayer uri={thumbnail.uri} />
              <PictureLayer uri={original.uri} />
            </EditedPicture>
            <CropFrame size={size} crop={draft.crop} ratio={draft.cropRatio} onChange={draft.setCrop} />
          </View>
        )}
      </PictureStage>
      <Column style={styles.tools}>
        <ErrorBanner error={save.error ?? (thumbnail.uri ? undefined : original.error)} />
        <Row justify="center" gap="lg" canWrap>
          <Row>
            <IconButton
              isFloating
              icon="rotate-left"
              label={t('editor.rotateLeft')}
              onPress={() => draft.rotateBy(270)}
            />
            <IconButton
              isFloating
              icon="rotate-right"
              label={t('editor.rotateRight')}
              onPress={() => draft.rotateBy(90)}
            />
          </Row>
          <ChoiceChips
            isLabelHidden
            label={t('editor.aspect')}
            options={ASPECTS.map((value) => ({ value, label: value === 'free' ? t('editor.free') : value }))}
            value={draft.aspect}
            onChange={draft.selectAspect}
          />
        </Row>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ picture: { padding: CROP_MARGIN }, tools: { padding: spacing.md } });
